import {
  findCountedPunches,
  type AttendanceDay,
  type AttendanceRecord,
  type PunchType
} from "@chancery/shared";
import type { TFunction } from "i18next";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Divider,
  IconTile,
  Row,
  RowGroup,
  StatusPill,
  Text
} from "../../components/ui";
import { useFormatters } from "../../i18n";
import { useAppNavigation } from "../../navigation";
import { spacing } from "../../styles";
import { describeShift, listDayStatuses } from "./day-statuses";
import { formatCoordinates, formatDistance } from "./location/location-text";

function listPunchDetails(
  t: TFunction,
  punch: AttendanceRecord,
  isCounted: boolean
): string[] {
  const { lat, lng, distanceM } = punch;
  const details = [
    !isCounted && t("attendance.notCounted"),
    isCounted &&
      punch.result !== "normal" &&
      t(`attendance.figures.${punch.result}`),
    punch.requestId !== null && t("attendance.corrected"),
    !punch.inRange && t("attendance.figures.outOfRange"),
    punch.isMocked && t("attendance.figures.mocked"),
    distanceM !== null &&
      t("attendance.location.fromOffice", {
        distance: formatDistance(t, distanceM)
      }),
    !punch.inRange &&
      lat !== null &&
      lng !== null &&
      formatCoordinates({ lat, lng })
  ];
  return details.filter(detail => detail !== false);
}

function PunchRow({
  punch,
  isCounted
}: {
  punch: AttendanceRecord;
  isCounted: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { type, date, localDate, localTime, reason } = punch;
  const time =
    localDate === date ? localTime : `${formatDate(localDate)} ${localTime}`;
  const details = listPunchDetails(t, punch, isCounted).join(" · ");
  return (
    <>
      <View style={styles.punch}>
        <IconTile
          icon={type === "in" ? LogIn : LogOut}
          color={type === "in" ? "green" : "blue"}
        />
        <View style={styles.punchTexts}>
          <Text
            variant="bodyStrong"
            color={isCounted ? "text" : "textSecondary"}
          >
            {t(`attendance.punchTypes.${type}`, { time })}
          </Text>
          {details ? (
            <Text selectable variant="caption" color="textSecondary">
              {details}
            </Text>
          ) : null}
          {reason ? (
            <Text selectable variant="subhead">
              {reason}
            </Text>
          ) : null}
        </View>
      </View>
      <Divider inset={64} />
    </>
  );
}

function findCorrectableType({ figures }: AttendanceDay): PunchType | null {
  if (figures.missing || figures.late) return "in";
  return figures.noClockOut || figures.early ? "out" : null;
}

interface DayCardProps {
  day: AttendanceDay;
  /** Offers a correction where one would help. */
  isOwn: boolean;
}

export function DayCard({ day, isOwn }: DayCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useFormatters();
  const navigation = useAppNavigation();
  const countedPunches = findCountedPunches(day.punches);
  const correctableType = isOwn ? findCorrectableType(day) : null;

  function requestCorrection(type: PunchType): void {
    const time = type === "in" ? day.shift?.shiftStart : day.shift?.shiftEnd;
    navigation.navigate("RequestForm", {
      type: "correction",
      initialValues: { date: day.date, type, time }
    });
  }

  return (
    <RowGroup>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="rowTitle">
            {formatDateWithWeekday(day.date)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeShift(t, day)}
          </Text>
        </View>
        {listDayStatuses(t, day).map(status => (
          <StatusPill key={status.label} {...status} />
        ))}
      </View>
      <Divider />
      {day.punches.map(punch => (
        <PunchRow
          key={punch.id}
          punch={punch}
          isCounted={punch === countedPunches[punch.type]}
        />
      ))}
      {correctableType && (
        <Row
          icon={FilePenLine}
          iconColor="amber"
          title={t("attendance.requestCorrection")}
          onPress={() => requestCorrection(correctableType)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.lg
  },
  title: { flexGrow: 1, gap: spacing.xxs },
  punch: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  punchTexts: { flex: 1, justifyContent: "center", gap: spacing.xxs }
});
