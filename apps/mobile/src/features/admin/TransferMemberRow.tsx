import type { Member } from "@chancery/shared";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, useConfirm } from "../../components/ui";
import { useCurrentUser } from "../../hooks";
import { useDirectoryPicker, useUnitTree } from "../directory";
import { useOrganizationMutation } from "./use-organization-mutation";

export function TransferMemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const withinUnitId = useCurrentUser().unitId;
  const tree = useUnitTree().data;
  const openPicker = useDirectoryPicker();
  const confirm = useConfirm();
  const updateUser = useOrganizationMutation("updateUser");

  function describeEffects(unitId: string): string {
    const vacatedUnits = tree?.units.filter(
      ({ id, headId }) =>
        headId === member.id &&
        tree.isWithin(id, withinUnitId) &&
        !tree.isWithin(id, unitId) &&
        !tree.isWithin(unitId, id)
    );
    return [
      t(
        member.role === "admin"
          ? "admin.transfer.adminMessage"
          : "admin.transfer.message"
      ),
      ...(vacatedUnits ?? []).map(({ name }) =>
        t("admin.transfer.stopsBeingHead", { name })
      )
    ].join("\n\n");
  }

  async function transferMember(): Promise<void> {
    const selection = await openPicker({
      title: t("admin.transfer.action"),
      kind: "units",
      withinUnitId
    });
    const unit = selection?.units[0];
    if (!unit || unit.id === member.unitId) return;
    const isConfirmed = await confirm({
      title: t("admin.transfer.title", { name: member.name, unit: unit.name }),
      message: describeEffects(unit.id),
      confirmLabel: t("admin.transfer.confirm")
    });
    if (isConfirmed) {
      await updateUser.mutateAsync({
        params: { id: member.id },
        body: { unitId: unit.id }
      });
    }
  }

  return (
    <Row
      title={t("admin.transfer.action")}
      icon={ArrowLeftRight}
      iconColor="blue"
      onPress={transferMember}
    />
  );
}
