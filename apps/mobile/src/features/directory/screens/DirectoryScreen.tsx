import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../../components/ui";
import { SetupBanner } from "../../admin";
import { StaffDirectory } from "../StaffDirectory";

export function DirectoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen variant="tab" title={t("common.tabs.Directory")}>
      <SetupBanner />
      <StaffDirectory />
    </Screen>
  );
}
