import { createId } from "@chancery/client";
import { FakeServer } from "@chancery/test/fake/fake_server";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import {
  getReminderId,
  ReminderScheduler
} from "../src/features/calendar/reminders/reminder-scheduler";
import { MemoryNotifications } from "./support/memory-notifications";
import {
  fillField,
  openTab,
  openTile,
  pressButton,
  renderSignedInApp
} from "./support/render-app";

const HOUR_MS = 3_600_000;

function planReminder(hoursAhead: number) {
  const showAt = new Date(Date.now() + hoursAhead * HOUR_MS);
  return {
    showAt,
    notification: {
      id: getReminderId("event", showAt),
      title: `In ${hoursAhead} h`,
      body: "",
      categoryName: "Calendar",
      target: { category: "calendar" as const, recordId: "event" }
    }
  };
}

function listTitles({ scheduledById }: MemoryNotifications) {
  return [...scheduledById.values()].map(({ title }) => title);
}

async function createScheduler(reminders) {
  const notifications = new MemoryNotifications();
  const scheduler = new ReminderScheduler(notifications);
  await scheduler.setReminders(reminders);
  return { notifications, scheduler };
}

async function renderAppWithReminder() {
  AppState.currentState = "active";
  const server = new FakeServer();
  const start = new Date(Date.now() + 24 * HOUR_MS).toISOString();
  const reminder = {
    eventId: createId(),
    date: start.slice(0, 10),
    title: "Budget review",
    location: "",
    start,
    end: start,
    remindAt: start
  };
  server.setRouteHandlers({
    listEventReminders: () => ({ items: [reminder] })
  });
  const { notifications } = (await renderSignedInApp({ server })).platform;
  await waitFor(() => expect(notifications.scheduledById.size).toBe(1));
  return notifications;
}

async function openEditor(handlers = {}) {
  const server = new FakeServer();
  server.setRouteHandlers({ listEvents: () => ({ items: [] }), ...handlers });
  await renderSignedInApp({ server });
  await openTile("Calendar");
  await pressButton("New event");
}

describe("the reminder scheduler", () => {
  afterEach(() => jest.useRealTimers());

  test("schedules only the earliest 50", async () => {
    const { notifications } = await createScheduler(
      Array.from({ length: 60 }, (_, index) => planReminder(index + 1))
    );
    expect(listTitles(notifications)).toHaveLength(50);
    expect(listTitles(notifications).at(-1)).toBe("In 50 h");
  });

  test("replaces the reminder of an event that moved", async () => {
    const { notifications, scheduler } = await createScheduler([
      planReminder(1)
    ]);
    await scheduler.setReminders([planReminder(2)]);
    expect(listTitles(notifications)).toEqual(["In 2 h"]);
  });

  test("updates the reminder of an event that was renamed", async () => {
    const reminder = planReminder(1);
    const { notifications, scheduler } = await createScheduler([reminder]);
    await scheduler.setReminders([
      {
        ...reminder,
        notification: { ...reminder.notification, title: "Renamed" }
      }
    ]);
    expect(listTitles(notifications)).toEqual(["Renamed"]);
  });

  test("does not schedule a reminder whose time has passed", async () => {
    const { notifications } = await createScheduler([planReminder(-1)]);
    expect(listTitles(notifications)).toEqual([]);
  });

  test("keeps a due reminder that the system has not delivered yet", async () => {
    const reminders = [planReminder(1)];
    const { notifications, scheduler } = await createScheduler(reminders);
    jest.useFakeTimers({
      now: Date.now() + 2 * HOUR_MS,
      doNotFake: ["nextTick", "setImmediate"]
    });
    await scheduler.setReminders(reminders);
    expect(listTitles(notifications)).toEqual(["In 1 h"]);
  });
});

test("reminders stay scheduled when the app closes", async () => {
  const notifications = await renderAppWithReminder();
  await act(async () => screen.unmount());
  expect(notifications.scheduledById.size).toBe(1);
});

test("sign-out cancels reminders", async () => {
  const notifications = await renderAppWithReminder();
  await openTab("Me");
  await pressButton("Sign out");
  await screen.findByText("Sign out?");
  await pressButton("Sign out");
  await waitFor(() => expect(notifications.scheduledById.size).toBe(0));
});

test("turning calendar notifications off cancels reminders", async () => {
  const notifications = await renderAppWithReminder();
  await openTab("Me");
  await pressButton(/^Notifications/);
  fireEvent.press(await screen.findByRole("switch", { name: /^Calendar/ }));
  await waitFor(() => expect(notifications.scheduledById.size).toBe(0));
});

test("an event without a title is refused at its field", async () => {
  await openEditor();
  await pressButton("Save");
  expect(await screen.findByText("This is required.")).toBeOnTheScreen();
});

test("a change made after a lost response is saved too", async () => {
  const updateEvent = jest.fn(() => ({}));
  await openEditor({
    createEvent: ({ body }) => ({ ...body, title: "First attempt" }),
    updateEvent
  });
  await fillField("Title", "Second attempt");
  await pressButton("Save");
  await screen.findByText(/^Saved for/);
  expect(updateEvent).toHaveBeenCalledWith(
    expect.objectContaining({ body: { title: "Second attempt" } })
  );
});
