import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import {
  buildSpan,
  createTestEvent,
  createWeeklySeries,
  expandIcsFile,
  listStartsOf2027
} from "../support/test_calendar";
import {
  expect,
  expectAccessible,
  fillField,
  getVisibleText,
  openTab,
  openTile,
  pressButton,
  test as base
} from "./support";

const NOW = "2027-03-01T08:00:00+08:00";

/** The server and the phone are both at `NOW`, a Monday. */
const test = base.extend({
  openApp: ({ openApp, server }, use) => {
    server.clock.setTime(NOW);
    return use(async (user, options) => {
      const page = await openApp(user, options);
      await page.clock.setSystemTime(NOW);
      return page;
    });
  }
});

async function openCalendar(page: Page, view: string) {
  await openTile(page, "Calendar");
  await openTab(page, view);
}

async function openPersonPage(page: Page, { workId }) {
  await openTab(page, "Directory");
  await page.getByRole("searchbox").fill(workId);
  await pressButton(page, new RegExp(workId));
}

function getEventButton(page: Page, name: string) {
  return page.getByRole("button", { name });
}

test("acceptance 9: changing the time of one event leaves the other weeks unchanged", async ({
  server,
  openApp
}) => {
  const page = await openApp(await server.createUser());
  await openCalendar(page, "Week");
  await pressButton(page, "New event, Tue 2 Mar 10:00");
  await fillField(page, "Title", "Planning");
  await pressButton(page, /^Repeat:/);
  await page.getByRole("radio", { name: "Weekly" }).click();
  await pressButton(page, "Save");

  await pressButton(page, "Next week");
  await pressButton(page, "Planning, Tue 9 Mar 10:00 – 11:00");
  await pressButton(page, "Edit event");
  await pressButton(page, /^Start time:/);
  await page.locator("input[type=time]").fill("14:00");
  await pressButton(page, "Done");
  await pressButton(page, "Save");
  await pressButton(page, "This event only");

  await expect(getEventButton(page, "Tue 9 Mar 14:00 – 15:00")).toBeVisible();
  await expect(getEventButton(page, "Planning")).toHaveCount(1);
  await pressButton(page, "Next week");
  await expect(getEventButton(page, "Tue 16 Mar 10:00 – 11:00")).toBeVisible();
  await pressButton(page, "Today");
  await expect(getEventButton(page, "Tue 2 Mar 10:00 – 11:00")).toBeVisible();
  await expectAccessible(page);
});

test("a meeting scheduled from a person's page takes the next free slot", async ({
  server,
  openApp
}) => {
  const colleague = await server.createUser();
  await createTestEvent(colleague, buildSpan("2027-03-01", "08:00", "10:30"));
  const page = await openApp(await server.createUser());

  await openPersonPage(page, colleague);
  await pressButton(page, "Schedule meeting");
  await fillField(page, "Title", "Handover");
  await pressButton(page, "Use");
  await expect(
    getVisibleText(page, "Everyone is free at this time.")
  ).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, "Save");

  await expect
    .poll(() => listStartsOf2027(colleague))
    .toEqual(["03-01T00:00", "03-01T02:30"]);
});

test("a colleague's calendar shows Busy and omits private events", async ({
  server,
  openApp
}) => {
  const colleague = await server.createUser();
  await createTestEvent(colleague);
  await createTestEvent(colleague, { visibility: "private" });
  const page = await openApp(await server.createUser());

  await openPersonPage(page, colleague);
  await pressButton(page, "Calendar");

  await expect(page.getByLabel("09:00 – 10:00")).toHaveAccessibleName(
    "Busy, 09:00 – 10:00, Mon 1 Mar"
  );
});

test("a group schedules a meeting for its members", async ({
  server,
  openApp
}) => {
  const user = await server.createUser();
  const members = [await server.createUser(), await server.createUser()];
  await user.call("createConversation", {
    body: {
      type: "group",
      name: "Audit team",
      memberIds: members.map(({ id }) => id)
    }
  });
  const page = await openApp(user);

  await pressButton(page, /Audit team/);
  await pressButton(page, "Chat details");
  await pressButton(page, "Schedule meeting");
  await pressButton(page, "Save");

  for (const member of members) {
    await expect.poll(() => listStartsOf2027(member)).toHaveLength(1);
  }
});

test("a shared series lacks the occurrence that was deleted", async ({
  server,
  openApp
}) => {
  const user = await server.createUser();
  await createWeeklySeries(user, { location: "Room 304" });
  const page = await openApp(user);

  await openCalendar(page, "Day");
  await getEventButton(page, "Budget review").waitFor();
  await expectAccessible(page);
  await openTab(page, "Month");
  await expectAccessible(page);
  await pressButton(page, /^Budget review/);
  await pressButton(page, "Delete event");
  await pressButton(page, "This event only");
  await page.getByRole("radio", { name: "Mon 8 Mar, 1 event" }).click();
  await pressButton(page, /^Budget review/);
  const download = page.waitForEvent("download");
  await pressButton(page, "Share as .ics");

  const text = await readFile(await (await download).path(), "utf8");
  expect(
    expandIcsFile(text, "2028").map(({ start }) => start.slice(5, 10))
  ).toEqual(["03-08", "03-15", "03-22"]);
});

test("a reminder appears before the event and opens it", async ({
  server,
  openApp
}) => {
  const user = await server.createUser();
  const page = await openApp(user, { hasNotificationBanners: true });
  const reminders = page.waitForResponse(
    async response =>
      response.url().endsWith("/reminders") &&
      (await response.json()).items.length > 0
  );
  await createTestEvent(user, { location: "Room 304" });
  await reminders;
  await openCalendar(page, "Day");

  await page.clock.setSystemTime("2027-03-01T08:45:00+08:00");
  await pressButton(
    page.getByRole("region", { name: "System notifications" }),
    /Room 304/
  );

  await expect(getVisibleText(page, "15 minutes before")).toBeVisible();
});
