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
import { spacing } from "../../../styles";
import { DRIVE_TILE_SIZE } from "../DriveItemRow";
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
  const role = item.parentId === null ? findDriveRole(permission) : undefined;
  const rights = role
    ? t(`drive.roles.${role}.name`)
    : describeFlags(t, permission);
  const source =
    itemName === null
      ? t("drive.sharing.fromHidden")
      : t("drive.sharing.from", { name: itemName });

  return (
    <>
      <Row
        title={granteeName}
        subtitle={
          permission.itemId === item.id ? rights : `${rights}\n${source}`
        }
        leading={
          permission.granteeType === "unit" ? (
            <IconTile icon={Network} color="blue" size={DRIVE_TILE_SIZE} />
          ) : (
            <Avatar name={granteeName} url={permission.granteeAvatarUrl} />
          )
        }
        onPress={onPress}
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
