import {
  findCountedPunches,
  type AttendanceRule,
  type AttendanceToday
} from "@chancery/shared";
import ClockCheck from "lucide-react-native/icons/clock-check";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Banner,
  Button,
  Card,
  EmptyState,
  StatusPill,
  Text
} from "../../../components/ui";
import { useCurrentUser, useIsOnline } from "../../../hooks";
import { useFormatters } from "../../../i18n";
import { useAppNavigation } from "../../../navigation";
import { spacing } from "../../../styles";
import { describeShift, listAbsenceStatuses } from "../day-statuses";
import { DayCard } from "../DayCard";
import { LocationStatus } from "../location/LocationStatus";
import { useLocationFix } from "../location/use-location-fix";
import { PunchButton } from "./PunchButton";
import { usePunch } from "./use-punch";

interface TodayViewProps {
  today: AttendanceToday;
  /** How far the server's clock is ahead of the phone's. */
  clockSkewMs: number;
}

function PunchCard({
  today,
  clockSkewMs,
  rule
}: TodayViewProps & { rule: AttendanceRule }): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useFormatters();
  const isOnline = useIsOnline();
  const location = useLocationFix();
  const { isPending, recordPunch } = usePunch(rule, location);
  const { day, now, timeZone, utcOffsetMs } = today;
  const isPhoneInOfficeZone =
    -new Date(now).getTimezoneOffset() * 60_000 === utcOffsetMs;
  const mainType = findCountedPunches(day.punches).in ? "out" : "in";
  const otherType = mainType === "in" ? "out" : "in";

  return (
    <Card
      footnote={
        isPhoneInOfficeZone
          ? undefined
          : t("attendance.timesInZone", { timeZone })
      }
    >
      <View style={styles.heading}>
        <Text variant="captionStrong" color="textSecondary">
          {formatDateWithWeekday(day.date)}
        </Text>
        <Text role="heading" variant="sectionTitle" align="center">
          {describeShift(t, day)}
        </Text>
        {listAbsenceStatuses(t, day.absence).map(status => (
          <StatusPill key={status.label} {...status} />
        ))}
      </View>
      {isOnline ? (
        <LocationStatus location={location} rule={rule} />
      ) : (
        <Banner
          tone="warning"
          icon={WifiOff}
          message={t("attendance.offline")}
        />
      )}
      <PunchButton
        label={t(`attendance.actions.${mainType}`)}
        clockOffsetMs={clockSkewMs + utcOffsetMs}
        isPending={isPending}
        isDisabled={!isOnline}
        onPress={() => recordPunch(mainType)}
      />
      <Button
        variant="text"
        label={t(`attendance.otherActions.${otherType}`)}
        isDisabled={!isOnline || isPending}
        onPress={() => recordPunch(otherType)}
      />
    </Card>
  );
}

export function TodayView({ today, clockSkewMs }: TodayViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, unitId } = useCurrentUser();
  const setRuleAction = {
    label: t("attendance.setRule"),
    onPress: () => navigation.navigate("AttendanceRule", { unitId })
  };
  const checkInAction = {
    label: t("checkIns.newTitle"),
    onPress: () => navigation.navigate("CheckInForm")
  };

  if (!today.rule) {
    return (
      <EmptyState
        icon={ClockCheck}
        message={t("attendance.noRule")}
        action={role === "admin" ? setRuleAction : checkInAction}
      />
    );
  }
  return (
    <>
      <PunchCard today={today} clockSkewMs={clockSkewMs} rule={today.rule} />
      {today.day.punches.length > 0 && <DayCard isOwn day={today.day} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: spacing.xs }
});
