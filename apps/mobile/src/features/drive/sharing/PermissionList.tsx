import type { DriveItem } from "@chancery/shared";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  IconTile,
  QueryView,
  Row,
  RowGroup,
  SwitchRow
} from "../../../components/ui";
import { useApiQuery } from "../../../hooks";
import { sizes } from "../../../styles";
import { PermissionRow } from "./PermissionRow";
import { useGrantEditor } from "./use-grant-editor";

export function PermissionList({ item }: { item: DriveItem }): ReactNode {
  const { t } = useTranslation();
  const { editGrant, setInherits } = useGrantEditor(item);
  const query = useApiQuery("listDrivePermissions", {
    params: { id: item.id }
  });
  // Neither a root folder nor a direct child of My files has grants above it.
  const hasGrantsAbove =
    item.parentId !== null &&
    !(item.spaceType === "personal" && item.parentId === item.spaceId);

  function getManagersTitle(): string {
    if (item.spaceType === "personal") {
      return t(
        item.isSpaceManager ? "drive.sharing.you" : "drive.sharing.owner"
      );
    }
    return t(
      item.parentId === null ? "drive.sharing.admins" : "drive.sharing.managers"
    );
  }

  return (
    <QueryView query={query}>
      {({ items: permissions, inherits }) => (
        <>
          <RowGroup
            title={t("drive.sharing.whoHasAccess")}
            footnote={t("drive.sharing.precedence")}
          >
            <Row
              title={getManagersTitle()}
              subtitle={t("drive.sharing.alwaysFullAccess")}
              leading={
                <IconTile
                  icon={ShieldCheck}
                  color="green"
                  size={sizes.rowIcon}
                />
              }
            />
            {permissions.map(permission => (
              <PermissionRow
                key={permission.granteeId}
                item={item}
                permission={permission}
                onPress={() => editGrant(permission)}
              />
            ))}
          </RowGroup>
          {(hasGrantsAbove || !inherits) && (
            <RowGroup>
              <SwitchRow
                title={t("drive.sharing.inherit")}
                subtitle={t("drive.sharing.inheritHint")}
                isOn={inherits}
                onChange={setInherits}
              />
            </RowGroup>
          )}
        </>
      )}
    </QueryView>
  );
}
