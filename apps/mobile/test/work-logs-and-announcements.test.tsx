import { createId } from "@chancery/client";
import { ApiError, createNotFoundError } from "@chancery/shared";
import { FakeServer } from "@chancery/test/fake/fake_server";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setAppState } from "./support/app-state";
import {
  fillField,
  openTile,
  pressButton,
  renderSignedInApp,
  restartApp
} from "./support/render-app";

function listRequests(server: FakeServer, routeName: string) {
  return server.requests.filter(({ name }) => name === routeName);
}

function waitForRequestCount(
  server: FakeServer,
  routeName: string,
  expectedCount: number
) {
  return waitFor(() =>
    expect(listRequests(server, routeName)).toHaveLength(expectedCount)
  );
}

async function renderTypedLog() {
  const app = await renderSignedInApp();
  await openTile("Work logs");
  await pressButton("Write a log");
  await fillField("Done", "Inspected the bridge");
  return app;
}

test("an unsubmitted work log survives a restart as a draft", async () => {
  const { platform } = await renderTypedLog();
  restartApp(platform);
  await openTile("Work logs");
  await pressButton(/Inspected the bridge/);
  await screen.findByDisplayValue("Inspected the bridge");
});

test("a work log that is submitted offline is sent on reconnecting", async () => {
  const { server, platform } = await renderTypedLog();
  act(() => platform.network.setOnline(false));
  await pressButton("Submit");
  await screen.findByText("Waiting to send");
  act(() => platform.network.setOnline(true));
  await screen.findByText("Only you");
  expect(listRequests(server, "saveWorkLog")).toMatchObject([
    { body: { done: "Inspected the bridge" } }
  ]);
});

test("the text of a work log that was deleted elsewhere is sent under a new id", async () => {
  const { server } = await renderTypedLog();
  server.setRouteHandlers({
    saveWorkLog: jest
      .fn()
      .mockRejectedValueOnce(
        new ApiError(409, "work_log_deleted", "The work log was deleted")
      )
  });
  await pressButton("Submit");
  await screen.findByText("Not sent");
  await pressButton(/Not sent/);
  await pressButton("Edit");
  await pressButton("Submit");
  await waitForRequestCount(server, "saveWorkLog", 2);
  const [refused, resent] = listRequests(server, "saveWorkLog");
  expect(resent.body).toMatchObject({ done: "Inspected the bridge" });
  expect(resent.params).not.toEqual(refused.params);
});

/** Opens the list of announcements, which holds one that is unread. */
async function renderAnnouncements(role: "staff" | "admin") {
  const server = new FakeServer();
  const author = server.createUser({ role: "admin" });
  const announcement = {
    id: createId(),
    authorId: author.id,
    author,
    title: "Fire drill",
    excerpt: "Leave by",
    body: "Leave by the east stairs.",
    targetUnitIds: [server.rootUnit.id],
    targetUnitNames: [server.rootUnit.name],
    attachments: [],
    files: [],
    hasAttachments: false,
    publishedAt: "2027-03-01T01:00:00.000Z",
    remindedAt: null,
    withdrawnAt: null,
    withdrawnBy: null,
    readBy: [],
    isUnread: true,
    canWithdraw: false
  };
  server.setRouteHandlers({
    listAnnouncements: () => ({ items: [announcement], nextCursor: null }),
    countUnreadAnnouncements: () => ({ count: Number(announcement.isUnread) }),
    getAnnouncement: () => announcement,
    markAnnouncementRead: () => {
      announcement.isUnread = false;
    }
  });
  const app = await renderSignedInApp({
    server,
    user: server.createUser({ role })
  });
  await openTile(/^Announcements/);
  await screen.findByText("Fire drill");
  return { ...app, announcement };
}

test("an open announcement is marked as read only once the app is in the foreground", async () => {
  const { announcement } = await renderAnnouncements("staff");
  await setAppState("inactive");
  await pressButton(/^Fire drill/);
  await screen.findByText(announcement.body);
  expect(announcement.isUnread).toBe(true);
  await setAppState("active");
  await waitFor(() => expect(announcement.isUnread).toBe(false));
});

test("an open announcement disappears when it is withdrawn", async () => {
  const { server, user, announcement } = await renderAnnouncements("staff");
  await pressButton(/^Fire drill/);
  await screen.findByText(announcement.body);
  server.setRouteHandlers({
    getAnnouncement: () =>
      Promise.reject(createNotFoundError("Announcement", announcement.id))
  });
  act(() => server.context.publishChange([user.id], "announcements"));
  await waitFor(() =>
    expect(screen.queryAllByText(announcement.body).length).toBe(0)
  );
});

async function confirmPublication() {
  await pressButton("Publish");
  await screen.findByText("Publish this announcement?");
  fireEvent.press(screen.getAllByRole("button", { name: "Publish" }).at(-1)!);
}

test("a publication whose response was lost is repeated under the same id", async () => {
  const { server, platform, announcement } = await renderAnnouncements("admin");
  server.setRouteHandlers({
    publishAnnouncement: jest
      .fn()
      .mockRejectedValueOnce(new Error("The connection was reset"))
      .mockResolvedValue(announcement)
  });
  await pressButton("New announcement");
  await pressButton(/^To/);
  fireEvent.press(await screen.findByRole("checkbox", { name: /Test Office/ }));
  await pressButton("Done (1)");
  await fillField("Title", "Lift closed");
  await fillField("Text", "Use the stairs.");
  await confirmPublication();
  await waitForRequestCount(server, "publishAnnouncement", 1);

  restartApp(platform);
  await openTile(/^Announcements/);
  await pressButton("Continue draft");
  await confirmPublication();
  await screen.findByText("Announcement published");
  const [first, second] = listRequests(server, "publishAnnouncement");
  expect(second.body).toEqual(first.body);
});
