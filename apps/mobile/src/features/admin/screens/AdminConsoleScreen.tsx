import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../../components/ui";
import { UnitPagesCard } from "../UnitPagesCard";

export function AdminConsoleScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isScrollable title={t("admin.title")}>
      <UnitPagesCard />
    </Screen>
  );
}
