import {
  createDriveFlags,
  driveFlagsSchema,
  type DriveFlags,
  type DriveGrant,
  type DriveItem,
  type DrivePermission,
  type UpdateDrivePermissionsInput
} from "@chancery/shared";
import { useTranslation } from "react-i18next";
import { useConfirm, useOverlay } from "../../../components/ui";
import { useApiMutation } from "../../../hooks";
import { useDirectoryPicker } from "../../directory";
import { FlagsSheet } from "./FlagsSheet";
import { RoleSheet } from "./RoleSheet";

type Grantee = Pick<DriveGrant, "granteeType" | "granteeId">;

interface GrantSheetOptions {
  title: string;
  grantees: Grantee[];
  initialFlags: DriveFlags;
  isRemovable: boolean;
}

interface GrantEditor {
  addGrantees: () => Promise<void>;
  editGrant: (permission: DrivePermission) => Promise<void>;
  setInherits: (inherits: boolean) => Promise<void>;
}

export function useGrantEditor(item: DriveItem): GrantEditor {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const openOverlay = useOverlay();
  const pickFromDirectory = useDirectoryPicker();
  const mutation = useApiMutation("updateDrivePermissions");
  const GrantSheet = item.parentId === null ? RoleSheet : FlagsSheet;
  const updatePermissions = (
    body: Partial<UpdateDrivePermissionsInput>
  ): Promise<void> => mutation.mutateAsync({ params: { id: item.id }, body });

  /** The sheet stays open if the server refuses the change. */
  async function showGrantSheet({
    grantees,
    isRemovable,
    ...sheetProps
  }: GrantSheetOptions): Promise<void> {
    await openOverlay<void>(close => {
      const removeAction = {
        label: t("common.remove"),
        onPress: () =>
          updatePermissions({
            removedGranteeIds: grantees.map(grantee => grantee.granteeId)
          }).then(close)
      };
      return (
        <GrantSheet
          {...sheetProps}
          heldFlags={item.permissions}
          removeAction={isRemovable ? removeAction : undefined}
          onSave={flags =>
            updatePermissions({
              grants: grantees.map(grantee => ({ ...grantee, ...flags }))
            }).then(close)
          }
        />
      );
    });
  }

  return {
    async addGrantees() {
      const selection = await pickFromDirectory({
        title: t("drive.sharing.add"),
        kind: "both",
        isMultiple: true
      });
      if (!selection) return;
      const selected = [...selection.units, ...selection.people];
      await showGrantSheet({
        title: selected.map(({ name }) => name).join(t("drive.listSeparator")),
        grantees: selected.map(entry => ({
          granteeType: "workId" in entry ? "user" : "unit",
          granteeId: entry.id
        })),
        initialFlags: createDriveFlags(["view"]),
        isRemovable: false
      });
    },

    editGrant: ({ granteeType, granteeId, granteeName, ...permission }) =>
      showGrantSheet({
        title: granteeName,
        grantees: [{ granteeType, granteeId }],
        initialFlags: driveFlagsSchema.parse(permission),
        isRemovable: permission.itemId === item.id
      }),

    async setInherits(inherits) {
      const action = inherits ? "resumeInheriting" : "stopInheriting";
      const isConfirmed = await confirm({
        title: t(`drive.sharing.${action}.title`),
        message: t(`drive.sharing.${action}.message`),
        confirmLabel: t(`drive.sharing.${action}.confirm`),
        isDestructive: !inherits
      });
      if (isConfirmed) await updatePermissions({ inherits });
    }
  };
}
