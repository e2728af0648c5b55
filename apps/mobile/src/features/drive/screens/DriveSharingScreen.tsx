import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { PermissionsScreen } from "../sharing/PermissionsScreen";

export function DriveSharingScreen({
  route
}: StackScreenProps<"DriveSharing">): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery("getDriveItem", {
    params: { id: route.params.itemId }
  });
  const isSpace = query.data?.parentId === null;
  return (
    <PermissionsScreen
      title={t(isSpace ? "drive.roles.title" : "drive.sharing.title")}
      query={query}
    />
  );
}
