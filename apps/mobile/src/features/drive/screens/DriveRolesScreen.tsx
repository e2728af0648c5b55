import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { PermissionsScreen } from "../sharing/PermissionsScreen";

export function DriveRolesScreen({
  route
}: StackScreenProps<"DriveRoles">): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery("getUnitDriveRoot", {
    params: { id: route.params.unitId }
  });
  return <PermissionsScreen title={t("drive.roles.title")} query={query} />;
}
