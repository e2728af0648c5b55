import { SEND_TIMEOUT_MS } from "@chancery/client";
import { MAX_MESSAGE_LENGTH } from "@chancery/shared";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { sessionComponents } from "../src/app/session-extensions";
import { useChatVisibility } from "../src/features/chat";
import { useAppNavigation } from "../src/navigation";
import { setAppState } from "./support/app-state";
import { fillField, pressButton, restartApp } from "./support/render-app";
import {
  findHistoryText,
  renderChatApp,
  renderOpenChat,
  selectMessageAction,
  sendText
} from "./support/render-chat";
import { runAndFlushTimers } from "./support/timers";

/** What other features use to drive chat, captured from the rendered app. */
const app = {};

sessionComponents.push(function CaptureHooks() {
  Object.assign(app, {
    visibility: useChatVisibility(),
    navigation: useAppNavigation()
  });
  return null;
});

describe("the Messages tab", () => {
  it("counts unread messages on its badge", async () => {
    const { bo } = await renderChatApp();
    bo.sendText("Are you in?");
    expect(
      await screen.findByRole("tab", { name: "Messages, 2 new" })
    ).toBeVisible();
  });

  it("leaves a muted chat out of its badge", async () => {
    await renderChatApp();
    fireEvent(
      await screen.findByRole("button", { name: /^Bo Chen/ }),
      "longPress"
    );
    await pressButton("Mute");
    await screen.findByLabelText("Muted");
    expect(screen.getByRole("tab", { selected: true })).toHaveAccessibleName(
      "Messages"
    );
  });

  it("marks a chat that mentions the user", async () => {
    const { bo, user } = await renderChatApp("group");
    bo.chat.sendMessage(bo.id, {
      kind: "text",
      body: "@Ann Lee hello",
      mentionIds: [user.id]
    });
    expect(
      await screen.findByText("@You Bo Chen: @Ann Lee hello")
    ).toBeVisible();
  });
});

describe("read state", () => {
  it.each([
    [
      "in the background",
      () => setAppState("background"),
      () => setAppState("active")
    ],
    [
      "under another screen",
      () => pressButton("Chat details"),
      () => pressButton("Back")
    ],
    ["under a sheet", () => pressButton("Attach"), () => pressButton("Dismiss")]
  ])(
    "keeps a message that arrives %s unread until the chat is visible",
    async (_name, hideChat, showChat) => {
      const { bo, user } = await renderOpenChat();
      await waitFor(() => expect(bo.messages[0].readBy).toEqual([user.id]));
      await hideChat();

      await runAndFlushTimers(() => bo.sendText("Urgent"));
      expect(bo.messages[1].readBy).toEqual([]);

      await showChat();
      await waitFor(() => expect(bo.messages[1].readBy).toEqual([user.id]));
    }
  );

  it("publishes the visible chat only while it is on screen", async () => {
    const { bo } = await renderOpenChat();
    expect(app.visibility.getState().visibleConversationId).toBe(bo.id);
    await pressButton("Back");
    expect(app.visibility.getState().visibleConversationId).toBeNull();
  });

  it("lists who has not read a group message", async () => {
    const { bo } = await renderOpenChat("group");
    await sendText("Please confirm");
    await findHistoryText("2 unread");
    bo.chat.markMessagesRead(bo.id, bo.messages);

    await pressButton("1 unread");

    expect(await screen.findByText("Cy Díaz")).toBeOnTheScreen();
    expect(screen.getByText("Read by 1/2")).toBeOnTheScreen();
    expect(screen.queryByText("Bo Chen")).toBeNull();
  });
});

describe("the Chat route", () => {
  it("highlights the message that it is opened at", async () => {
    const { bo } = await renderChatApp();
    await bo.waitForMessage(bo.sendText("A later message"));
    act(() =>
      app.navigation.navigate("Chat", {
        conversationId: bo.id,
        messageId: bo.messages[0].id
      })
    );
    expect(await screen.findByTestId("highlighted-message")).toHaveTextContent(
      /Good morning/
    );
  });

  it("refuses a chat of other people", async () => {
    const { bo, cy } = await renderChatApp();
    const conversationId = await bo.chat.openDirectChat(cy.id);
    act(() => app.navigation.navigate("Chat", { conversationId }));
    expect(await screen.findByText(/you do not have access/)).toBeVisible();
  });

  it("is read-only with a disabled person", async () => {
    const { server, platform, bo } = await renderOpenChat();
    server.context.requireUser(bo.userId).status = "disabled";
    restartApp(platform);
    await pressButton(/^Bo Chen/);
    expect(
      await screen.findByText(/Bo Chen's account is disabled/)
    ).toBeVisible();
    expect(screen.queryByLabelText("Message")).toBeNull();
  });
});

describe("the composer", () => {
  it("refuses text past the limit and keeps it", async () => {
    await renderOpenChat();
    const text = "x".repeat(MAX_MESSAGE_LENGTH + 1);
    await fillField("Message", text);
    expect(screen.getByText(/has 10,001 characters/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
    expect(screen.getByLabelText("Message")).toHaveDisplayValue(text);
  });

  it("restores a draft and its quote after a restart", async () => {
    const { platform } = await renderOpenChat();
    await selectMessageAction("Good morning", "Reply");
    await fillField("Message", "Half a thought");
    await setAppState("background");
    restartApp(platform);
    await pressButton(/Draft: +Half a thought/);
    expect(await screen.findByLabelText("Message")).toHaveDisplayValue(
      "Half a thought"
    );
    expect(screen.getByRole("button", { name: "Cancel reply" })).toBeVisible();
  });

  it("sends a mention of the suggested member", async () => {
    const { bo, cy } = await renderOpenChat("group");
    await fillField("Message", "Ask @diaz");
    await pressButton(/^Cy Díaz/);
    await pressButton("Send");
    await waitFor(() =>
      expect(bo.messages.at(-1)).toMatchObject({
        body: "Ask @Cy Díaz",
        mentionIds: [cy.id]
      })
    );
  });

  it("queues a recorded video while offline", async () => {
    const { platform } = await renderOpenChat();
    act(() => platform.network.setOnline(false));
    await pressButton("Attach");
    await pressButton("Record video");
    expect(
      await screen.findByRole("button", { name: "Video" })
    ).toHaveTextContent("0:05");
    expect(screen.getByLabelText("Waiting to send")).toBeOnTheScreen();
  });
});

describe("a message that could not be sent within 24 hours", () => {
  async function renderFailedMessage() {
    const fixture = await renderOpenChat();
    const { network } = fixture.platform;
    act(() => network.setOnline(false));
    await sendText("From the tunnel");
    const expiryTime = Date.now() + SEND_TIMEOUT_MS;
    const clock = jest.spyOn(Date, "now").mockReturnValue(expiryTime);
    act(() => network.setOnline(true));
    clock.mockRestore();
    await findHistoryText("Not sent. This could not be sent within 24 hours.");
    return fixture;
  }

  it("can be resent", async () => {
    const { bo } = await renderFailedMessage();
    await pressButton("Resend");
    await waitFor(() =>
      expect(bo.messages.at(-1).body).toBe("From the tunnel")
    );
  });

  it("can be discarded", async () => {
    await renderFailedMessage();
    await pressButton("Discard");
    await pressButton("Discard");
    await findHistoryText("Good morning");
    expect(screen.queryByText("From the tunnel")).toBeNull();
  });

  it("marks its chat in the list", async () => {
    await renderFailedMessage();
    await pressButton("Back");
    expect(await screen.findByText("Not sent: From the tunnel")).toBeVisible();
  });
});

describe("message actions", () => {
  it("copies the text", async () => {
    const { platform } = await renderOpenChat();
    await selectMessageAction("Good morning", "Copy");
    expect(platform.clipboard.copyText).toHaveBeenCalledWith("Good morning");
  });

  it("adds a reaction", async () => {
    await renderOpenChat();
    await selectMessageAction("Good morning", "React with 👍");
    expect(
      await screen.findByLabelText("👍 1, including you")
    ).toBeOnTheScreen();
  });

  it("recalls a new message", async () => {
    await renderOpenChat();
    await sendText("Wrong chat");
    await selectMessageAction("Wrong chat", "Recall");
    expect(await findHistoryText("Message recalled")).toBeOnTheScreen();
  });

  it("closes when the message is recalled", async () => {
    const { bo } = await renderOpenChat();
    fireEvent(await findHistoryText("Good morning"), "longPress");
    await bo.chat.recallMessage(bo.messages[0].id);
    await findHistoryText("Message recalled by Bo Chen");
    expect(
      screen.queryByText("Good morning", { includeHiddenElements: true })
    ).toBeNull();
  });

  it("forwards to a person from the directory", async () => {
    await renderOpenChat();
    await selectMessageAction("Good morning", "Forward");
    await pressButton("Choose from the directory");
    await pressButton(/^Cy Díaz/);
    await pressButton("Send");
    await pressButton("Back");
    await pressButton(/^Cy Díaz/);
    expect(await findHistoryText("Forwarded")).toBeOnTheScreen();
  });

  it("offers the directory when no chat matches the search", async () => {
    await renderOpenChat();
    await selectMessageAction("Good morning", "Forward");
    await fillField("Search chats", "Cy");
    await screen.findByText("Nothing matches “Cy”.");
    await pressButton("Choose from the directory");
    await pressButton(/^Cy Díaz/);
    expect(await screen.findByText("To Cy Díaz")).toBeOnTheScreen();
  });

  it("opens a link in the browser", async () => {
    const { bo, platform } = await renderOpenChat();
    bo.sendText("See https://example.org/agenda.");
    fireEvent.press(await screen.findByRole("link"));
    expect(platform.links.openWebPage).toHaveBeenCalledWith(
      "https://example.org/agenda"
    );
  });
});
