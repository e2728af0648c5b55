import { createLocalPushService } from "@chancery/dev/push/local-push-service";
import { waitForFirstLoad } from "@chancery/test/support/chat_clients";
import { startClient } from "@chancery/test/support/contract_targets";
import {
  fireEvent,
  render,
  screen,
  waitFor
} from "@testing-library/react-native";
import { App } from "../src/app/App";
import { setAppState } from "./support/app-state";
import { openTab, pressButton, restartApp } from "./support/render-app";
import { findHistoryText, renderChatApp } from "./support/render-chat";

const approvalTarget = { category: "approval", recordId: "request-id" };
const cleanupCallbacks = [];

afterEach(() => cleanupCallbacks.splice(0).forEach(cleanUp => cleanUp()));

async function renderPushApp(type?: "direct" | "group") {
  const app = await renderChatApp(type);
  const { platform, server, user } = app;
  await screen.findByText(/Good morning/);
  let session;
  platform.createPushService = newSession =>
    createLocalPushService((session = newSession));
  restartApp(platform);
  await waitFor(() => expect(session).toBeDefined());
  await waitForFirstLoad({ session });

  const listShown = () =>
    [...platform.notifications.shownById.values()].map(
      ({ title, body }) => `${title} | ${body}`
    );
  return {
    ...app,
    session,
    expectShown: (...expected: string[]) =>
      waitFor(() => expect(listShown()).toEqual(expected)),
    sendApprovalNotification: () =>
      server.context.sendToUsers([user.id], {
        type: "notification.show",
        data: {
          target: approvalTarget,
          template: "request_waiting",
          params: { type: "leave", name: "Bo Chen" }
        }
      })
  };
}

async function renderNotifiedApp() {
  const app = await renderPushApp();
  const message = await app.bo.waitForMessage(app.bo.sendText("Urgent"));
  await app.expectShown("Bo Chen | Urgent");
  return { ...app, message };
}

async function toggleSetting(name: string) {
  await openTab("Me");
  await pressButton("Notifications");
  fireEvent.press(await screen.findByRole("switch", { name }));
}

describe("a message", () => {
  it("in the chat on screen shows nothing", async () => {
    const { bo, platform } = await renderPushApp();
    await pressButton(/^Bo Chen/);
    const showNotification = jest.spyOn(
      platform.notifications,
      "showNotification"
    );
    bo.sendText("Urgent");
    await waitFor(() => expect(bo.messages[1].readBy).toHaveLength(1));
    expect(showNotification).not.toHaveBeenCalled();
  });

  it("in the open chat notifies while the app is in the background", async () => {
    const { bo, expectShown } = await renderPushApp();
    await pressButton(/^Bo Chen/);
    await setAppState("background");
    bo.sendText("Urgent");
    await expectShown("Bo Chen | Urgent");
  });

  it("in a muted group notifies only for a mention", async () => {
    const { bo, user, session, expectShown } = await renderPushApp("group");
    await session.chat.updateSettings(bo.id, { isMuted: true });
    bo.chat.sendMessage(bo.id, {
      kind: "text",
      body: "@Ann Lee hello",
      mentionIds: [user.id]
    });
    bo.sendText("Lunch?");
    await screen.findByText(/Lunch\?/);
    await expectShown("Budget | Bo Chen mentioned you: @Ann Lee hello");
  });

  it("that was missed offline alerts once, with the newest of its chat", async () => {
    const { bo, platform, expectShown } = await renderPushApp();
    const showNotification = jest.spyOn(
      platform.notifications,
      "showNotification"
    );
    platform.network.setOnline(false);
    bo.sendText("One");
    await bo.waitForMessage(bo.sendText("Two"));
    platform.network.setOnline(true);
    await expectShown("Bo Chen | Two");
    expect(showNotification).toHaveBeenCalledTimes(1);
  });
});

describe("a notification is removed", () => {
  it("by a read on another device", async () => {
    const { server, user, message, expectShown } = await renderNotifiedApp();
    const tablet = await startClient(
      { after: cleanUp => cleanupCallbacks.push(cleanUp) },
      server,
      user
    );
    await waitForFirstLoad(tablet);
    tablet.session.chat.markMessagesRead(message.conversationId, [message]);
    await expectShown();
  });

  it("by a recall that happened while the app was closed", async () => {
    const { bo, platform, message, expectShown } = await renderNotifiedApp();
    screen.unmount();
    await bo.chat.recallMessage(message.id);
    render(<App platform={platform} />);
    await expectShown();
  });

  it("by the server", async () => {
    const app = await renderPushApp();
    app.sendApprovalNotification();
    await app.expectShown(
      "Leave request | Bo Chen is waiting for your decision."
    );
    app.server.context.sendToUsers([app.user.id], {
      type: "notification.dismiss",
      data: approvalTarget
    });
    await app.expectShown();
  });

  it("by the end of the session", async () => {
    const { server, expectShown } = await renderNotifiedApp();
    server.context.sessions.clear();
    await setAppState("background", "active");
    await expectShown();
  });
});

describe("the settings", () => {
  it("turn off one category", async () => {
    const app = await renderPushApp();
    await toggleSetting("Approvals");
    app.sendApprovalNotification();
    app.bo.sendText("Urgent");
    await app.expectShown("Bo Chen | Urgent");
  });

  it("hide the sender and the text", async () => {
    const { bo, expectShown } = await renderPushApp();
    await toggleSetting("Show previews");
    bo.sendText("Urgent");
    await expectShown("Messages | You have a new message.");
  });

  it("lead to the system settings after a refused permission", async () => {
    const { platform } = await renderChatApp();
    platform.notifications.isPermitted = false;
    await openTab("Me");
    await pressButton("Notifications");
    await pressButton("Allow");
    await pressButton("Open settings");
    expect(platform.links.openSettings).toHaveBeenCalled();
  });
});

describe("without a PushService", () => {
  it("the app's badge counts unread messages", async () => {
    const { bo, platform } = await renderChatApp();
    bo.sendText("Urgent");
    await waitFor(() => expect(platform.notifications.badgeCount).toBe(2));
  });

  it("a tap that launches the app opens its target", async () => {
    const { bo, platform } = await renderChatApp();
    screen.unmount();
    platform.notifications.taps.dispatchTap({
      category: "chat",
      recordId: bo.id
    });
    render(<App platform={platform} />);
    expect(await findHistoryText("Good morning")).toBeOnTheScreen();
  });
});
