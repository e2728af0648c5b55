import { sumAttendanceTotals } from "@chancery/shared";
import { FakeServer } from "@chancery/test/fake/fake_server";
import { EXAMPLE_RULE } from "@chancery/test/support/example_office";
import { screen } from "@testing-library/react-native";
import { Text } from "../src/components/ui";
import { useAttendanceSummary } from "../src/features/attendance";
import { useNextEventSummary } from "../src/features/calendar";
import { useApiQuery } from "../src/hooks";
import { renderScreen } from "./support/render-screen";

/** In the machine's time zone, like the app's own dates. */
function createInstant(dayOfMonth: number, hour: number) {
  return new Date(2027, 2, dayOfMonth, hour).toISOString();
}

const NOW = new Date(createInstant(17, 12));
const CLOCK_IN = { type: "in", localTime: "08:55:10" };
const CLOCK_OUT = { type: "out", localTime: "11:30:00" };

function AttendanceTitle() {
  const isLoaded = useApiQuery("getAttendanceToday", {}).data !== undefined;
  const { title } = useAttendanceSummary(NOW);
  return isLoaded && <Text>{title}</Text>;
}

function NextEventTitle() {
  return <Text>{useNextEventSummary(NOW).title}</Text>;
}

async function renderAttendance(dayFields, responseTime = NOW.toISOString()) {
  const day = {
    isWorkingDay: true,
    shift: { shiftStart: "09:00", shiftEnd: "18:00" },
    absence: { morning: null, afternoon: null },
    figures: sumAttendanceTotals([]),
    punches: [],
    ...dayFields
  };
  const server = new FakeServer();
  server.setRouteHandlers({
    getAttendanceToday: () => ({ now: responseTime, rule: EXAMPLE_RULE, day })
  });
  await renderScreen(AttendanceTitle, server);
}

describe("the attendance summary", () => {
  test.each([
    ["Not clocked in yet", {}],
    ["Clocked in 08:55", { punches: [CLOCK_IN] }],
    ["Clocked out 11:30", { punches: [CLOCK_IN, CLOCK_OUT] }],
    ["No need to clock in", { shift: null, isWorkingDay: false }],
    ["Leave", { absence: { morning: "leave", afternoon: "leave" } }]
  ])("shows %s", async (expectedTitle, dayFields) => {
    await renderAttendance(dayFields);
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test("omits a punch from yesterday's response", async () => {
    await renderAttendance({ punches: [CLOCK_IN] }, createInstant(16, 12));
    expect(await screen.findByText("Today's attendance")).toBeOnTheScreen();
  });
});

describe("the next event summary", () => {
  const ended = {
    id: "1",
    title: "Briefing",
    start: createInstant(17, 9),
    end: createInstant(17, 10)
  };
  const upcoming = {
    id: "2",
    title: "Review",
    start: createInstant(17, 14),
    end: createInstant(17, 15)
  };
  const multiDay = {
    id: "3",
    title: "Course",
    start: createInstant(16, 9),
    end: createInstant(18, 17)
  };

  test.each([
    ["Review", [multiDay, ended, upcoming]],
    ["Course", [multiDay, ended]],
    ["No more events today", [ended]]
  ])("shows %s", async (expectedTitle, items) => {
    const server = new FakeServer();
    server.setRouteHandlers({ listEvents: () => ({ items }) });
    await renderScreen(NextEventTitle, server);
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});
