import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/ui";
import { useCurrentUser } from "../../hooks";
import { useAppNavigation } from "../../navigation";
import { useUnit } from "../directory";

/** Leads the first admin of an organization to the console, until it has a second member. */
export function SetupBanner(): ReactNode {
  const { role, unitId } = useCurrentUser();
  return role === "admin" && <EmptyOrganizationBanner unitId={unitId} />;
}

function EmptyOrganizationBanner({ unitId }: { unitId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unit = useUnit(unitId);
  if (unit?.parentId !== null || unit.memberCount > 1) return null;
  return (
    <Banner
      isInset
      message={t("admin.setup.onlyMember")}
      action={{
        label: t("admin.setup.start"),
        onPress: () => navigation.navigate("AdminConsole")
      }}
    />
  );
}
