import { randomUUID } from "node:crypto";
import { sumAttendanceTotals } from "@chancery/shared";
import { FakeServer } from "@chancery/test/fake/fake_server";
import { EXAMPLE_RULE } from "@chancery/test/support/example_office";
import { act, screen, waitFor } from "@testing-library/react-native";
import { DeviceError } from "../src/platform";
import {
  fillField,
  openTile,
  pressButton,
  renderSignedInApp
} from "./support/render-app";

const OFFICE_FIX = {
  latitude: EXAMPLE_RULE.lat,
  longitude: EXAMPLE_RULE.lng,
  accuracyMeters: 5,
  isMocked: false
};

const TODAY = {
  now: "2027-03-01T00:55:00.000Z",
  timeZone: "Asia/Shanghai",
  utcOffsetMs: 8 * 3_600_000,
  rule: { ...EXAMPLE_RULE, id: randomUUID(), unitId: randomUUID() },
  day: {
    date: "2027-03-01",
    isWorkingDay: true,
    isHoliday: false,
    shift: { shiftStart: "09:00", shiftEnd: "18:00" },
    absence: { morning: null, afternoon: null },
    figures: sumAttendanceTotals([]),
    punches: []
  }
};

async function renderTileScreen(name: string, getCurrentFix) {
  const server = new FakeServer();
  const saveRecord = jest.fn(({ body }) => ({
    ...body,
    localTime: "08:55:00"
  }));
  server.setRouteHandlers({
    getAttendanceToday: () => TODAY,
    listCheckIns: () => ({ items: [], nextCursor: null }),
    createPunch: saveRecord,
    createCheckIn: saveRecord
  });
  const { platform } = await renderSignedInApp({ server });
  platform.location.getCurrentFix.mockImplementation(getCurrentFix);
  await openTile(name);
  return { platform, saveRecord };
}

function rejectWith(reason) {
  return () => Promise.reject(new DeviceError("location", reason));
}

test.each([
  ["denied", /^Allow Chancery to use your location/],
  ["unavailable", /Turn on location and try again/]
])(
  "with location %s, clocking in explains why and saves nothing",
  async (reason, expectedMessage) => {
    const { saveRecord } = await renderTileScreen(
      "Attendance",
      rejectWith(reason)
    );
    await pressButton("Clock in");
    await screen.findByText(expectedMessage);
    expect(saveRecord).not.toHaveBeenCalled();
  }
);

test("a denied permission links to the settings", async () => {
  const { platform } = await renderTileScreen(
    "Attendance",
    rejectWith("denied")
  );
  await pressButton("Open settings");
  expect(platform.links.openSettings).toHaveBeenCalled();
});

test("offline, the screen explains that clocking in is unavailable", async () => {
  const { platform } = await renderTileScreen(
    "Attendance",
    async () => OFFICE_FIX
  );
  await screen.findByText(/^In range/);
  act(() => platform.network.setOnline(false));
  await screen.findByText(/needs a connection/);
  expect(screen.getByRole("button", { name: "Clock in" })).toBeDisabled();
});

test("a punch sends a new fix, not the one on screen", async () => {
  const { platform, saveRecord } = await renderTileScreen(
    "Attendance",
    async () => ({
      ...OFFICE_FIX,
      latitude: 0
    })
  );
  await screen.findByText(/^Out of range/);
  platform.location.getCurrentFix.mockResolvedValue({
    ...OFFICE_FIX,
    isMocked: true
  });
  await pressButton("Clock in");
  await waitFor(() => expect(saveRecord).toHaveBeenCalledTimes(1));
  expect(saveRecord.mock.calls[0][0].body).toMatchObject({
    lat: EXAMPLE_RULE.lat,
    isMocked: true
  });
});

test("a check-in without a fix saves nothing and keeps the text", async () => {
  const { saveRecord } = await renderTileScreen(
    "Check-in",
    rejectWith("unavailable")
  );
  await pressButton("New check-in");
  await fillField("Address", "North Bridge");
  await pressButton("Check in");
  await screen.findByText(/Turn on location and try again/);
  expect(screen.getByDisplayValue("North Bridge")).toBeOnTheScreen();
  expect(saveRecord).not.toHaveBeenCalled();
});
