import { createId } from "@chancery/client";
import { FakeServer } from "@chancery/test/fake/fake_server";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getItemLabel, getItemText } from "../src/features/me/unsent-items";
import {
  fillField,
  openTab,
  pressButton,
  renderSignedInApp,
  restartApp
} from "./support/render-app";
import { renderChatApp, renderOpenChat, sendText } from "./support/render-chat";

async function renderMeTab() {
  const app = await renderSignedInApp();
  await openTab("Me");
  return app;
}

/** Ann is removed from the group while her message waits offline. */
async function openRefusedMessage() {
  const app = await renderOpenChat("group");
  app.platform.network.setOnline(false);
  await sendText("My long report");
  await pressButton("Back");
  await app.bo.chat.removeGroupMember(app.bo.id, app.user.id);
  app.platform.network.setOnline(true);
  await openTab("Me, 1 new");
  await pressButton(/^Unsent items/);
  await pressButton(/My long report/);
  return app;
}

test.each([
  ["Accept", "new@example.org"],
  ["Decline", "old@example.org"]
])("%s on a pending e-mail change leaves %s", async (decision, expected) => {
  const server = new FakeServer();
  const user = server.createUser({
    email: "old@example.org",
    pendingEmail: "new@example.org"
  });
  await renderSignedInApp({ server, user });
  await openTab("Me, 1 new");
  await pressButton(decision);
  await screen.findByRole("tab", { name: "Me" });
  expect(server.context.requireUser(user.id).email).toBe(expected);
});

test("the chosen language survives a restart", async () => {
  const { platform } = await renderMeTab();
  await pressButton(/^Language/);
  fireEvent.press(await screen.findByRole("radio", { name: "简体中文" }));
  restartApp(platform);
  expect(await screen.findByRole("tab", { name: "工作台" })).toBeOnTheScreen();
});

test("the password is changed", async () => {
  const { server, user } = await renderMeTab();
  const newPassword = createId();
  await pressButton("Change password");
  await fillField("Current password", user.password);
  await fillField("New password", newPassword);
  await pressButton("Save");
  await screen.findByText("Your password is saved.");
  expect(server.context.passwordsByUserId.get(user.id)).toBe(newPassword);
});

test("another device is signed out", async () => {
  const { sessions } = (await renderMeTab()).server.context;
  const [ownSession] = sessions;
  sessions.add({ ...ownSession, id: createId(), deviceName: "Old iPad" });
  await pressButton("Signed-in devices");
  await pressButton("Sign out Old iPad");
  await pressButton("Sign out");
  await screen.findByText("You are not signed in anywhere else.");
  expect([...sessions]).toEqual([ownSession]);
});

describe("a message refused after removal from its group", () => {
  it("can be copied", async () => {
    const { platform } = await openRefusedMessage();
    await pressButton("Copy");
    expect(platform.clipboard.copyText).toHaveBeenCalledWith("My long report");
  });

  it("is sent by a retry after rejoining", async () => {
    const { bo, user } = await openRefusedMessage();
    await bo.chat.addGroupMembers(bo.id, [user.id]);
    await pressButton("Retry");
    await waitFor(() => expect(bo.messages.at(-1).body).toBe("My long report"));
  });

  it("can be discarded", async () => {
    await openRefusedMessage();
    await pressButton("Discard");
    await screen.findByText("Discard this unsent item?");
    await pressButton("Discard");
    expect(
      await screen.findByText("Nothing is waiting to be sent.")
    ).toBeOnTheScreen();
  });
});

test("a queued form's text is what the user typed, without ids or states", () => {
  const body = {
    id: createId(),
    status: "pending",
    formData: { destination: "Lyon", purpose: "Audit" }
  };
  const payload = { route: "saveApprovalRequest", input: { body } };
  expect(getItemText({ kind: "request", payload })).toBe("Lyon\n\nAudit");
});

test.each([
  ["saveApprovalRequest", "approvals.types.leave"],
  ["saveMailDraft", "profile.unsent.kinds.mailDraft"]
])("a queued %s is labelled %s", (route, expectedKey) => {
  const payload = { route, input: { body: { type: "leave" } } };
  const label = getItemLabel(key => key, null, { kind: "request", payload });
  expect(label).toBe(expectedKey);
});

describe("sign-out", () => {
  async function signOut() {
    await openTab("Me");
    await pressButton("Sign out");
    await screen.findByText("Sign out?");
    await pressButton("Sign out");
    await screen.findByLabelText("Work ID or e-mail");
  }

  it("counts queued messages and drafts in its warning", async () => {
    const { platform } = await renderOpenChat();
    platform.network.setOnline(false);
    await sendText("Queued");
    await fillField("Message", "Draft");
    await pressButton("Back");
    await openTab("Me");
    await pressButton("Sign out");
    expect(
      await screen.findByText(/^2 unsent items and drafts/)
    ).toBeOnTheScreen();
  });

  it("cancels scheduled notifications", async () => {
    const { notifications } = (await renderSignedInApp()).platform;
    await notifications.scheduleNotification({ id: "reminder" }, new Date());
    await signOut();
    expect(notifications.scheduledById.size).toBe(0);
  });

  it("clears the app's badge", async () => {
    const { notifications } = (await renderChatApp()).platform;
    await waitFor(() => expect(notifications.badgeCount).toBe(1));
    await signOut();
    expect(notifications.badgeCount).toBe(0);
  });

  it("removes the user id from crash reports", async () => {
    const { crashReporter } = (await renderSignedInApp()).platform;
    await signOut();
    expect(crashReporter.setUserId).toHaveBeenLastCalledWith(null);
  });
});
