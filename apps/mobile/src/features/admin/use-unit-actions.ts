import {
  createUnitInputSchema,
  type OrgUnit,
  type UpdateUnitInput
} from "@chancery/shared";
import { useTranslation } from "react-i18next";
import { usePrompt } from "../../components/form";
import { useActionSheet, useConfirm } from "../../components/ui";
import { useCurrentUser } from "../../hooks";
import { useAppNavigation } from "../../navigation";
import { useDirectoryPicker } from "../directory";
import { useOrganizationMutation } from "./use-organization-mutation";

type UnitActions = Record<
  "renameUnit" | "moveUnit" | "changeHead" | "deleteUnit",
  () => unknown
>;

function useChangeHead(
  hasHead: boolean,
  saveUnit: (body: UpdateUnitInput) => Promise<unknown>
): () => unknown {
  const { t } = useTranslation();
  const withinUnitId = useCurrentUser().unitId;
  const openPicker = useDirectoryPicker();
  const showActionSheet = useActionSheet();
  const confirm = useConfirm();
  const updateUser = useOrganizationMutation("updateUser");

  async function pickHead(): Promise<void> {
    const selection = await openPicker({
      title: t("admin.unit.chooseHead"),
      withinUnitId
    });
    const head = selection?.people[0];
    if (!head) return;
    if (head.role === "staff") {
      const isConfirmed = await confirm({
        title: t("admin.unit.promoteTitle", { name: head.name }),
        message: t("admin.unit.promoteMessage"),
        confirmLabel: t("common.confirm")
      });
      if (!isConfirmed) return;
      await updateUser.mutateAsync({
        params: { id: head.id },
        body: { role: "approver" }
      });
    }
    await saveUnit({ headId: head.id });
  }

  function showHeadMenu(): void {
    showActionSheet({
      title: t("admin.unit.head"),
      actions: [
        { label: t("admin.unit.chooseHead"), onPress: pickHead },
        {
          label: t("admin.unit.removeHead"),
          isDestructive: true,
          onPress: () => saveUnit({ headId: null })
        }
      ]
    });
  }

  return hasHead ? showHeadMenu : pickHead;
}

/** Each action asks for its input, then saves it. */
export function useUnitActions({
  id,
  name,
  parentId,
  headId
}: OrgUnit): UnitActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const withinUnitId = useCurrentUser().unitId;
  const prompt = usePrompt();
  const confirm = useConfirm();
  const openPicker = useDirectoryPicker();
  const update = useOrganizationMutation("updateUnit");
  const deletion = useOrganizationMutation("deleteUnit");

  function saveUnit(body: UpdateUnitInput): Promise<unknown> {
    return update.mutateAsync({ params: { id }, body });
  }

  function renameUnit(): Promise<unknown> {
    return prompt({
      title: t("admin.unit.rename"),
      label: t("admin.unit.name"),
      initialValue: name,
      schema: createUnitInputSchema.shape.name,
      confirmLabel: t("common.save"),
      onSubmit: newName => saveUnit({ name: newName })
    });
  }

  async function moveUnit(): Promise<void> {
    const selection = await openPicker({
      title: t("admin.unit.moveTo"),
      kind: "units",
      withinUnitId,
      excludedIds: [id]
    });
    const parent = selection?.units[0];
    if (!parent || parent.id === parentId) return;
    const isConfirmed = await confirm({
      title: t("admin.unit.moveTitle", { name, parent: parent.name }),
      message: t("admin.unit.moveMessage"),
      confirmLabel: t("admin.unit.move")
    });
    if (isConfirmed) await saveUnit({ parentId: parent.id });
  }

  async function deleteUnit(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("admin.unit.deleteTitle", { name }),
      message: t("admin.unit.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync({ params: { id } });
    // Closes the settings and the deleted unit's own page below them.
    if (navigation.isFocused()) navigation.pop(2);
  }

  return {
    renameUnit,
    moveUnit,
    changeHead: useChangeHead(headId !== null, saveUnit),
    deleteUnit
  };
}
