import {
  createDriveFlags,
  DRIVE_ROLE_FLAGS,
  DRIVE_ROLES,
  findDriveRole
} from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheetRow, SheetPanel } from "../../../components/ui";
import type { GrantSheetProps } from "./FlagsSheet";

export function RoleSheet({
  title,
  initialFlags,
  heldFlags,
  onSave,
  removeAction
}: GrantSheetProps): ReactNode {
  const { t } = useTranslation();
  const grantableRoles = DRIVE_ROLES.filter(role =>
    DRIVE_ROLE_FLAGS[role].every(flag => heldFlags[flag])
  );
  return (
    <SheetPanel title={title}>
      {grantableRoles.map(role => (
        <ActionSheetRow
          key={role}
          label={t(`drive.roles.${role}.name`)}
          description={t(`drive.roles.${role}.description`)}
          isSelected={role === findDriveRole(initialFlags)}
          onPress={() => onSave(createDriveFlags(DRIVE_ROLE_FLAGS[role]))}
        />
      ))}
      <ActionSheetRow
        label={t("drive.sharing.noAccess")}
        description={t("drive.roles.noAccessDescription")}
        isSelected={!initialFlags.view}
        onPress={() => onSave(createDriveFlags([]))}
      />
      {removeAction && <ActionSheetRow isDestructive {...removeAction} />}
    </SheetPanel>
  );
}
