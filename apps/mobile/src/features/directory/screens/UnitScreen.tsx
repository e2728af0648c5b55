import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../../components/ui";
import type { StackScreenProps } from "../../../navigation";
import { StaffDirectory } from "../StaffDirectory";

export function UnitScreen({ route }: StackScreenProps<"Unit">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.tabs.Directory")}>
      <StaffDirectory initialUnitId={route.params.unitId} />
    </Screen>
  );
}
