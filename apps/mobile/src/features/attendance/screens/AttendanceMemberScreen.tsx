import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../../components/ui";
import { toLocalDate } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import { MonthView } from "../month/MonthView";

export function AttendanceMemberScreen({
  route
}: StackScreenProps<"AttendanceMember">): ReactNode {
  const { t } = useTranslation();
  const { month, member } = route.params;
  return (
    <Screen isScrollable title={member.name} subtitle={t("attendance.title")}>
      <MonthView
        today={toLocalDate(new Date())}
        initialMonth={month}
        member={member}
      />
    </Screen>
  );
}
