import { generatePicture } from "@chancery/dev/sample/documents/picture";
import { createExampleOffice, EXAMPLE_RULE } from "../support/example_office";
import { createAttendanceDriver } from "../support/test_attendance";
import {
  expect,
  expectAccessible,
  fillField,
  getVisibleText,
  openTab,
  openTile,
  pressButton,
  test
} from "./support";

const METERS_PER_DEGREE = 111_195;

function locateNorthOfOffice(distanceM: number) {
  return {
    permissions: ["geolocation"],
    geolocation: {
      latitude: EXAMPLE_RULE.lat + distanceM / METERS_PER_DEGREE,
      longitude: EXAMPLE_RULE.lng
    }
  };
}

async function listTodaysPunches(user) {
  return (await user.call("getAttendanceToday")).day.punches;
}

test("acceptance 6: clocking in 500 m outside a 200 m geofence requires a reason and saves inRange false", async ({
  server,
  openApp
}) => {
  const { user } = await createExampleOffice(server);
  server.clock.setTime("2027-03-01T08:55+08:00");
  const page = await openApp(user, locateNorthOfOffice(700));
  await openTile(page, "Attendance");
  await expect(
    getVisibleText(page, "Out of range, 700 m from the office")
  ).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, "Clock in");
  const dialog = page.getByRole("dialog");
  await pressButton(dialog, "Clock in");
  await expect(dialog.getByText("This is required.")).toBeVisible();
  expect(await listTodaysPunches(user)).toEqual([]);

  await fillField(dialog, "Reason", "Bridge inspection");
  await pressButton(dialog, "Clock in");
  await expect(dialog).toBeHidden();
  await expect(getVisibleText(page, "Bridge inspection")).toBeVisible();
  expect(await listTodaysPunches(user)).toMatchObject([
    {
      type: "in",
      inRange: false,
      reason: "Bridge inspection",
      result: "normal"
    }
  ]);
});

test("a head opens the days behind a figure and exports the report", async ({
  server,
  openApp
}) => {
  const { sendPunch, createHead } = createAttendanceDriver(server);
  const { user, unit } = await createExampleOffice(server);
  await sendPunch(user, "in", "2027-03-01T09:20");
  const page = await openApp(await createHead(unit.id), locateNorthOfOffice(0));
  await openTile(page, "Attendance");
  await expect(getVisibleText(page, /^In range/)).toBeVisible();
  await pressButton(page, "Attendance report");

  const download = page.waitForEvent("download");
  await pressButton(page, "Export to Excel");
  expect((await download).suggestedFilename()).toBe("Attendance 2027-03.xlsx");

  await pressButton(page, "1 Late");
  await expectAccessible(page);
  await pressButton(page, new RegExp(user.name));
  await expect(getVisibleText(page, "Clocked in 09:20:00")).toBeVisible();
});

test("an admin's first rule uses their location and their time zone", async ({
  server,
  openApp
}) => {
  server.clock.setTime("2027-03-01T08:55+08:00");
  const admin = await server.createUser({
    role: "admin",
    unitId: (await server.createUnit()).id
  });
  const page = await openApp(admin, locateNorthOfOffice(0));
  await openTile(page, "Attendance");
  await pressButton(page, "Set an attendance rule");
  await pressButton(page, "Use my location");
  await expect(page.getByRole("textbox", { name: "Latitude" })).toHaveValue(
    String(EXAMPLE_RULE.lat)
  );
  await pressButton(page, "Save");

  await pressButton(page, "Clock in");
  await expect
    .poll(() => listTodaysPunches(admin))
    .toMatchObject([{ inRange: true, localTime: "08:55:00" }]);
});

test("an admin marks a holiday and an extra working day", async ({
  server,
  openApp
}) => {
  const { unit } = await createExampleOffice(server, {
    calendar: { holidays: [], extraWorkdays: [] }
  });
  const admin = await server.createUser({ role: "admin", unitId: unit.id });
  const page = await openApp(admin);
  await openTile(page, "Admin Console");
  await pressButton(page, "Work calendar");
  await page.getByRole("radio", { name: /^Fri 5 Feb/ }).click();
  await page.getByRole("radio", { name: /^Sun 7 Feb/ }).click();
  await pressButton(page, "Save");

  await expect
    .poll(() =>
      admin.call("getUnitAttendanceSettings", { params: { id: unit.id } })
    )
    .toMatchObject({
      calendar: { holidays: ["2027-02-05"], extraWorkdays: ["2027-02-07"] }
    });
});

test("a check-in made offline arrives with its photo", async ({
  server,
  openApp,
  allowConsoleError
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  const user = await server.createUser();
  const page = await openApp(user, locateNorthOfOffice(0));
  await openTile(page, "Check-in");
  await expect(getVisibleText(page, /^No check-ins yet/)).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, "New check-in");
  await fillField(page, "Address", "North Bridge");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Add a photo");
  await pressButton(page, "Choose from photos");
  await (
    await fileChooser
  ).setFiles({
    name: "bridge.jpg",
    mimeType: "image/jpeg",
    buffer: await generatePicture()
  });
  await expect(
    page.getByRole("button", { name: "Photo 1 of 1", exact: true })
  ).toBeVisible();
  await pressButton(page, "Check in");
  await expect(getVisibleText(page, "Waiting to send")).toBeVisible();

  await page.context().setOffline(false);
  await expect(getVisibleText(page, "31.23000, 121.47000")).toBeVisible();
  await expect(
    page.getByRole("button", { name: "Photo 1 of 1" }).locator("img")
  ).toBeAttached();
  const { items } = await user.call("listCheckIns", { query: {} });
  expect(items).toMatchObject([
    { address: "North Bridge", photoUrls: [expect.any(String)] }
  ]);
});

test("a day without a clock-out opens a prefilled correction request", async ({
  server,
  openApp
}) => {
  const { sendPunch, setTime, createHead } = createAttendanceDriver(server);
  const { user, unit } = await createExampleOffice(server);
  await createHead(unit.id);
  await sendPunch(user, "in", "2027-03-01T08:55");
  setTime("2027-03-02T08:00");
  const page = await openApp(user, locateNorthOfOffice(0));
  await openTile(page, "Attendance");
  await openTab(page, "Month");
  await page.getByRole("radio", { name: /^Mon 1 Mar.*No clock-out$/ }).click();
  await expectAccessible(page);
  await pressButton(page, "Request a correction");

  await expect(page.getByRole("button", { name: /: Mon 1 Mar/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /: 18:00$/ })).toBeVisible();
});
