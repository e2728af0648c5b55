import { FakeServer } from "@chancery/test/fake/fake_server";
import {
  openChat,
  waitForFirstLoad
} from "@chancery/test/support/chat_clients";
import { startClient } from "@chancery/test/support/contract_targets";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { AppState } from "react-native";
import { fillField, pressButton, renderSignedInApp } from "./render-app";

const cleanupCallbacks: (() => unknown)[] = [];

beforeEach(() => {
  AppState.currentState = "active";
});
afterEach(() => cleanupCallbacks.splice(0).forEach(cleanUp => cleanUp()));

/**
 * Signs Ann in. She has a direct chat with Bo, or the group "Budget" with Bo and Cy, which Bo owns.
 * `bo` is a client without screens that has that chat open.
 */
export async function renderChatApp(type: "direct" | "group" = "direct") {
  const server = new FakeServer();
  const [user, boUser, cy] = ["Ann Lee", "Bo Chen", "Cy Díaz"].map(name =>
    server.createUser({ name })
  );
  const client = await startClient(
    { after: cleanUp => cleanupCallbacks.push(cleanUp) },
    server,
    boUser
  );
  await waitForFirstLoad(client);
  const { chat } = client.session;
  const id = await (type === "direct"
    ? chat.openDirectChat(user.id)
    : chat.createGroup({ name: "Budget", memberIds: [user.id, cy.id] }));
  const bo = openChat(client, id);
  await bo.waitForMessage(bo.sendText("Good morning"));
  const { platform } = await renderSignedInApp({ server, user });
  return { server, user, platform, bo, cy };
}

/** As `renderChatApp`, with the chat on screen. */
export async function renderOpenChat(type: "direct" | "group" = "direct") {
  const fixture = await renderChatApp(type);
  await pressButton(type === "direct" ? /^Bo Chen/ : /^Budget/);
  await findHistoryText("Good morning");
  return fixture;
}

export async function findHistoryText(text: string | RegExp) {
  return within(await screen.findByLabelText("Chat history")).findByText(text);
}

export async function sendText(text: string) {
  await fillField("Message", text);
  await pressButton("Send");
}

export async function selectMessageAction(
  messageText: string,
  actionLabel: string
) {
  fireEvent(await findHistoryText(messageText), "longPress");
  await pressButton(actionLabel);
}
