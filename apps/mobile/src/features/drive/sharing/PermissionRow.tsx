import {
  findDriveRole,
  type DriveItem,
  type DrivePermission
} from "@chancery/shared";
import Network from "lucide-react-native/icons/network";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Avatar,
  Banner,
  IconTile,
  Row,
  type PressHandler
} from "../../../components/ui";
import { sizes, spacing } from "../../../styles";
import { describeFlags } from "../item-text";

interface PermissionRowProps {
  item: DriveItem;
  permission: DrivePermission;
  onPress: PressHandler;
}

export function PermissionRow({
  item,
  permission,
  onPress
}: PermissionRowProps): ReactNode {
  const { t } = useTranslation();
  const { granteeName, itemName, exemptGranteeNames } = permission;
  const isOwnGrant = permission.itemId === item.id;

  function describeRights(): string {
    if (item.parentId === null) {
      const role = permission.isSpaceManager
        ? "manager"
        : findDriveRole(permission);
      return role
        ? t(`drive.roles.${role}.name`)
        : describeFlags(t, permission);
    }
    if (permission.isSpaceManager) return t("drive.sharing.alwaysFullAccess");
    if (isOwnGrant) return describeFlags(t, permission);
    const source =
      itemName === null
        ? t("drive.sharing.fromHidden")
        : t("drive.sharing.from", { name: itemName });
    return `${describeFlags(t, permission)}\n${source}`;
  }

  return (
    <>
      <Row
        title={granteeName}
        subtitle={describeRights()}
        leading={
          permission.granteeType === "unit" ? (
            <IconTile icon={Network} color="blue" size={sizes.rowIcon} />
          ) : (
            <Avatar name={granteeName} url={permission.granteeAvatarUrl} />
          )
        }
        onPress={isOwnGrant || !permission.isSpaceManager ? onPress : undefined}
      />
      {exemptGranteeNames.length > 0 && (
        <Banner
          tone="warning"
          message={t("drive.sharing.exempt", {
            unit: granteeName,
            names: exemptGranteeNames.join(t("drive.listSeparator"))
          })}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.md, marginVertical: spacing.sm }
});
