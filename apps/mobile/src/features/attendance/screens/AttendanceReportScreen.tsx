import type { AttendanceFigure, AttendanceReportRow } from "@chancery/shared";
import Download from "lucide-react-native/icons/download";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  MonthSwitcher,
  PagedList,
  QueryView,
  Screen,
  SearchField,
  Skeleton
} from "../../../components/ui";
import {
  useApiPages,
  useApiQuery,
  useDebouncedValue,
  useShareExport,
  type ApiQuery
} from "../../../hooks";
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

interface ReportTotalsProps {
  query: ApiQuery<"getAttendanceReport">;
  figure: AttendanceFigure | null;
  onChangeFigure: (figure: AttendanceFigure | null) => void;
}

function ReportTotals({
  query,
  figure,
  onChangeFigure
}: ReportTotalsProps): ReactNode {
  const { t } = useTranslation();
  // The default skeleton is so tall that it would hide the rows, which load first.
  if (!query.data && !query.error) return <Skeleton rowCount={4} />;
  return (
    <View style={styles.totals}>
      <QueryView query={query}>
        {({ totals }) => (
          <FigureGrid
            totals={totals}
            footnote={t("attendance.report.viewsLogged")}
            selectedFigure={figure}
            onPressFigure={pressed =>
              onChangeFigure(pressed === figure ? null : pressed)
            }
          />
        )}
      </QueryView>
    </View>
  );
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
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const rowsQuery = useApiPages(
    "listAttendanceReportRows",
    { params, query: { q, figure: figure ?? undefined } },
    { isPersisted: false }
  );
  // The totals count the whole unit, which takes longer, so they load after the first page.
  const unfilteredRows = useApiPages(
    "listAttendanceReportRows",
    { params, query: {} },
    { isPersisted: false }
  ).data;
  const totalsQuery = useApiQuery(
    "getAttendanceReport",
    unfilteredRows ? { params } : null,
    { isPersisted: false }
  );

  async function refetchReport(): Promise<void> {
    await rowsQuery.refetch();
    if (unfilteredRows) await totalsQuery.refetch();
  }

  function clearFilters(): void {
    setFigure(null);
    setSearchText("");
  }

  const emptyState =
    q || figure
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
      actions={[rowsQuery.data && exportAction]}
      toolbar={<MonthSwitcher month={month} onChange={setMonth} />}
    >
      <PagedList
        query={{ ...rowsQuery, refetch: refetchReport }}
        keyExtractor={row => row.user.id}
        renderItem={row => <MemberRow row={row} figure={figure} {...params} />}
        empty={{ icon: Users, ...emptyState }}
        header={
          <>
            <SearchField
              label={t("attendance.report.search")}
              value={searchText}
              onChangeText={setSearchText}
            />
            {!searchText && !rowsQuery.error && (
              <ReportTotals
                query={totalsQuery}
                figure={figure}
                onChangeFigure={setFigure}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm }
});
