import Plus from "lucide-react-native/icons/plus";
import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PeriodSwitcher, Screen, SegmentedTabs } from "../../../components/ui";
import { useApiQuery, useSession } from "../../../hooks";
import { toLocalDate, useFormatters } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import { getDefaultStart } from "../editor/event-values";
import { CalendarBody } from "../views/CalendarBody";
import {
  CALENDAR_VIEWS,
  getWeekBounds,
  shiftDate,
  type CalendarView
} from "../views/periods";
import { SwipeArea } from "../views/SwipeArea";

const VIEW_STORAGE_KEY = "calendarView";

function useStoredView(): [CalendarView, (view: CalendarView) => void] {
  const { cache } = useSession().stores;
  const [view, setView] = useState(
    () => cache.readValue<CalendarView>(VIEW_STORAGE_KEY) ?? "day"
  );

  function saveView(newView: CalendarView): void {
    cache.writeValue(VIEW_STORAGE_KEY, newView);
    setView(newView);
  }
  return [view, saveView];
}

export function CalendarScreen({
  navigation,
  route
}: StackScreenProps<"Calendar">): ReactNode {
  const colleagueId = route.params?.userId;
  const { t } = useTranslation();
  const { userId } = useSession();
  const colleague = useApiQuery(
    "getUser",
    colleagueId ? { params: { id: colleagueId } } : null
  ).data;
  const [view, setView] = useStoredView();
  const [date, setDate] = useState(() => toLocalDate(new Date()));

  const openEditorAt = useCallback(
    (start: Date) =>
      navigation.navigate("NewEvent", {
        start: start.toISOString(),
        attendeeIds: colleagueId ? [colleagueId] : []
      }),
    [navigation, colleagueId]
  );
  const openEditor = (): void => openEditorAt(getDefaultStart(date));
  const shiftPeriod = (periodCount: number): void =>
    setDate(currentDate => shiftDate(currentDate, view, periodCount));

  function selectDate(newDate: string): void {
    setDate(newDate);
    if (view === "week") setView("day");
  }

  return (
    <Screen
      title={t("calendar.title")}
      subtitle={colleague?.name}
      actions={[
        {
          label: t("common.today"),
          onPress: () => setDate(toLocalDate(new Date()))
        },
        {
          icon: Plus,
          label: t(
            colleagueId ? "calendar.scheduleMeeting" : "calendar.newEvent"
          ),
          onPress: openEditor
        }
      ]}
      toolbar={
        <CalendarToolbar
          view={view}
          date={date}
          onViewChange={setView}
          onShiftPeriod={shiftPeriod}
        />
      }
    >
      <SwipeArea onSwipe={shiftPeriod}>
        <CalendarBody
          userId={colleagueId ?? userId}
          view={view}
          selectedDate={date}
          onSelectDate={selectDate}
          onSelectSlot={openEditorAt}
          onCreateEvent={openEditor}
        />
      </SwipeArea>
    </Screen>
  );
}

interface CalendarToolbarProps {
  view: CalendarView;
  date: string;
  onViewChange: (view: CalendarView) => void;
  onShiftPeriod: (periodCount: number) => void;
}

function CalendarToolbar({
  view,
  date,
  onViewChange,
  onShiftPeriod
}: CalendarToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatDateWithWeekday, formatMonth } =
    useFormatters();
  const periodTitles = {
    day: formatDateWithWeekday(date),
    week: formatDateRange(...getWeekBounds(date)),
    month: formatMonth(date)
  };
  return (
    <>
      <SegmentedTabs
        tabs={CALENDAR_VIEWS.map(value => ({
          value,
          label: t(`calendar.views.${value}`)
        }))}
        value={view}
        onChange={onViewChange}
      />
      <PeriodSwitcher
        title={periodTitles[view]}
        previous={{
          label: t(`calendar.previous.${view}`),
          onPress: () => onShiftPeriod(-1)
        }}
        next={{
          label: t(`calendar.next.${view}`),
          onPress: () => onShiftPeriod(1)
        }}
      />
    </>
  );
}
