import type { DirectoryUnit } from "@chancery/shared";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import FileUp from "lucide-react-native/icons/file-up";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, RowGroup } from "../../components/ui";
import { useApiQuery } from "../../hooks";
import { useAppNavigation } from "../../navigation";
import { useUnitActions } from "./use-unit-actions";

/** What the organization still lacks before its staff can use it. Each row disappears once it is done. */
export function SetupSteps({
  rootUnit
}: {
  rootUnit: DirectoryUnit;
}): ReactNode {
  const { id, headId, memberCount } = rootUnit;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { changeHead } = useUnitActions(rootUnit);
  const settings = useApiQuery("getUnitAttendanceSettings", {
    params: { id }
  }).data;
  const needsCalendar = settings?.calendarUnit === null;
  const needsStaff = memberCount === 1;
  const needsHead = headId === null;
  if (!needsCalendar && !needsStaff && !needsHead) return null;
  return (
    <RowGroup title={t("admin.setup.title")}>
      {needsCalendar && (
        <Row
          title={t("admin.setup.calendar")}
          subtitle={t("admin.setup.calendarHint")}
          icon={CalendarDays}
          iconColor="coral"
          onPress={() => navigation.navigate("WorkCalendar", { unitId: id })}
        />
      )}
      {needsStaff && (
        <Row
          title={t("admin.setup.staff")}
          subtitle={t("admin.setup.staffHint")}
          icon={FileUp}
          iconColor="amber"
          onPress={() => navigation.navigate("StaffImport")}
        />
      )}
      {needsHead && (
        <Row
          title={t("admin.setup.head")}
          subtitle={t("admin.setup.headHint")}
          icon={UserCheck}
          onPress={changeHead}
        />
      )}
    </RowGroup>
  );
}
