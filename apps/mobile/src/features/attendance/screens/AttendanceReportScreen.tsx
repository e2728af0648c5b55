import type { AttendanceFigure, AttendanceReportRow } from "@chancery/shared";
import Download from "lucide-react-native/icons/download";
import Users from "lucide-react-native/icons/users";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  MonthSwitcher,
  PagedList,
  Screen,
  SearchField
} from "../../../components/ui";
import { useApiQuery, useShareExport } from "../../../hooks";
import { toLocalMonth } from "../../../i18n";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { spacing } from "../../../styles";
import { PersonRow, useUnit } from "../../directory";
import { IRREGULAR_FIGURES } from "../day-statuses";
import { FigureGrid } from "../month/FigureGrid";

const SUMMARY_FIGURES: AttendanceFigure[] = [
  "present",
  "leave",
  "trip",
  ...IRREGULAR_FIGURES
];

interface MemberRowProps {
  row: AttendanceReportRow;
  unitId: string;
  month: string;
  /** Shows only this figure, and opens the days behind it. */
  figure: AttendanceFigure | null;
}

function MemberRow({
  row: { user, totals },
  unitId,
  month,
  figure
}: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const member = { unitId, userId: user.id, name: user.name };
  const describeFigure = (name: AttendanceFigure): string =>
    t("attendance.figureValue", {
      label: t(`attendance.figures.${name}`),
      value: totals[name]
    });
  const position = `${user.workId} · ${user.unitName}`;
  const summary = SUMMARY_FIGURES.filter(
    name => name === "present" || totals[name] > 0
  )
    .map(describeFigure)
    .join(" · ");
  return (
    <PersonRow
      person={user}
      hasChevron
      subtitle={figure ? position : `${position}\n${summary}`}
      value={figure ? describeFigure(figure) : undefined}
      onPress={() =>
        figure
          ? navigation.navigate("AttendanceDays", { month, figure, member })
          : navigation.navigate("AttendanceMember", { month, member })
      }
    />
  );
}

function filterRows(
  rows: AttendanceReportRow[],
  searchText: string,
  figure: AttendanceFigure | null
): AttendanceReportRow[] {
  const term = searchText.trim().toLowerCase();
  const matches = rows.filter(({ user }) =>
    `${user.name}\n${user.workId}`.toLowerCase().includes(term)
  );
  if (!figure) return matches;
  return matches
    .filter(row => row.totals[figure] > 0)
    .sort((first, second) => second.totals[figure] - first.totals[figure]);
}

export function AttendanceReportScreen({
  route
}: StackScreenProps<"AttendanceReport">): ReactNode {
  const { t } = useTranslation();
  const shareExport = useShareExport();
  const [month, setMonth] = useState(
    () => route.params.initialMonth ?? toLocalMonth(new Date())
  );
  const [figure, setFigure] = useState<AttendanceFigure | null>(null);
  const [searchText, setSearchText] = useState("");
  const params = { unitId: route.params.unitId, month };
  const unit = useUnit(params.unitId);
  const query = useApiQuery(
    "getAttendanceReport",
    { params },
    { isPersisted: false }
  );
  const report = query.data;
  const rows = useMemo(
    () => filterRows(report?.rows ?? [], searchText, figure),
    [report, searchText, figure]
  );

  function clearFilters(): void {
    setFigure(null);
    setSearchText("");
  }

  const emptyState = report?.rows.length
    ? {
        message: t("attendance.report.noMatches"),
        action: {
          label: t("attendance.report.showEveryone"),
          onPress: clearFilters
        }
      }
    : { message: t("attendance.report.empty") };
  const exportAction = {
    icon: Download,
    label: t("attendance.report.export"),
    onPress: () =>
      shareExport(
        "exportAttendanceReport",
        { params, query: {} },
        `${t("attendance.title")} ${month}.xlsx`
      )
  };

  return (
    <Screen
      title={t("attendance.report.title")}
      subtitle={unit?.name}
      actions={[report && exportAction]}
      toolbar={<MonthSwitcher month={month} onChange={setMonth} />}
    >
      <PagedList
        query={query}
        items={rows}
        keyExtractor={row => row.user.id}
        renderItem={row => <MemberRow row={row} figure={figure} {...params} />}
        empty={{ icon: Users, ...emptyState }}
        header={
          report && (
            <>
              <SearchField
                label={t("attendance.report.search")}
                value={searchText}
                onChangeText={setSearchText}
              />
              {!searchText && (
                <View style={styles.totals}>
                  <FigureGrid
                    totals={report.totals}
                    footnote={t("attendance.report.viewsLogged")}
                    selectedFigure={figure}
                    onPressFigure={pressed =>
                      setFigure(pressed === figure ? null : pressed)
                    }
                  />
                </View>
              )}
            </>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm }
});
