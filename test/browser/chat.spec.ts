import { createTestChat } from "../support/test_chat";
import { expect, expectAccessible, pressButton, test } from "./support";
import {
  getChatHistory,
  getHistoryText,
  openChat,
  openMessageSheet,
  sendText,
  startDirectChat
} from "./support/chat_actions";

const MINUTE_MS = 60_000;

async function sendNumberedMessages(sender, conversationId, count) {
  const acks = [];
  for (let number = 1; number <= count; number++) {
    acks.push(await sender.chat.sendMessage(conversationId, `Note ${number}`));
  }
  return acks;
}

test("acceptance 1: a message is unread until its recipient opens the chat", async ({
  server,
  openApp
}) => {
  const [ann, bo] = [await server.createUser(), await server.createUser()];
  const [annPage, boPage] = await Promise.all([openApp(ann), openApp(bo)]);

  await startDirectChat(annPage, bo);
  await sendText(annPage, "hello");
  await expect(
    boPage.getByRole("tab", { name: "Messages, 1 new" })
  ).toBeVisible();
  await expect(getHistoryText(annPage, "unread")).toBeVisible();
  await expectAccessible(boPage);
  await openChat(boPage, ann.name);

  await expect(getHistoryText(boPage, "hello")).toBeVisible();
  await expect(getHistoryText(annPage, "read")).toBeVisible({ timeout: 5000 });
  await expectAccessible(annPage);
});

test("acceptance 2: a message that is one minute old is recalled for both users", async ({
  server,
  openApp
}) => {
  const [id, ann, bo] = await createTestChat(server);
  server.clock.setTime(new Date());
  await ann.chat.sendMessage(id, "wrong figure");
  server.clock.advanceTime(MINUTE_MS);
  const [annPage, boPage] = await Promise.all([openApp(ann), openApp(bo)]);
  await openChat(annPage, bo.name);
  await openChat(boPage, ann.name);

  const sheet = await openMessageSheet(getHistoryText(annPage, "wrong figure"));
  await pressButton(sheet, "Recall");

  for (const page of [annPage, boPage]) {
    await expect(getHistoryText(page, /^Message recalled/)).toBeVisible();
    await expect(page.getByText("wrong figure")).toHaveCount(0);
  }
});

test("acceptance 3: a message that is three minutes old by the server's clock offers no Recall", async ({
  server,
  openApp
}) => {
  const [id, ann, bo] = await createTestChat(server);
  await ann.chat.sendMessage(id, "final figure");
  server.clock.advanceTime(3 * MINUTE_MS);
  const page = await openApp(ann);
  await openChat(page, bo.name);
  await expect(page.getByText("Connecting…")).toHaveCount(0);

  const sheet = await openMessageSheet(getHistoryText(page, "final figure"));

  await expect(sheet.getByRole("button", { name: "Forward" })).toBeVisible();
  await expect(sheet.getByRole("button", { name: "Recall" })).toHaveCount(0);
});

test("acceptance 4: a message sent offline is queued and then delivered once", async ({
  server,
  openApp,
  allowConsoleError
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  const [id, ann, bo] = await createTestChat(server);
  await bo.chat.sendMessage(id, "Where are you?");
  const [annPage, boPage] = await Promise.all([openApp(ann), openApp(bo)]);
  await openChat(annPage, bo.name);
  await openChat(boPage, ann.name);
  const history = getChatHistory(annPage);

  await annPage.context().setOffline(true);
  await sendText(annPage, "In the tunnel");
  await expect(
    history.getByRole("img", { name: "Waiting to send" })
  ).toBeVisible();
  await annPage.context().setOffline(false);

  await expect(
    history.getByRole("img", { name: "Sent", exact: true })
  ).toBeVisible();
  await expect(getHistoryText(annPage, "In the tunnel")).toHaveCount(1);
  await expect(getHistoryText(boPage, "In the tunnel")).toHaveCount(1);
  expect(await bo.listMessages(id)).toHaveLength(2);
});

test("acceptance 5: a contact card leads to a direct chat with its person", async ({
  server,
  openApp
}) => {
  const [ann, bo, cy] = await Promise.all(
    [1, 2, 3].map(() => server.createUser())
  );
  const [annPage, boPage] = await Promise.all([openApp(ann), openApp(bo)]);
  await startDirectChat(annPage, bo);
  await pressButton(annPage, "Attach");
  await pressButton(annPage, "Contact card");
  await annPage.getByRole("searchbox").fill(cy.workId);
  await annPage.getByRole("button", { name: cy.name }).click();

  await openChat(boPage, ann.name);
  await getChatHistory(boPage).getByRole("button", { name: cy.name }).click();
  await pressButton(boPage, "Message");
  await sendText(boPage, "Ann sent me your card");

  await expect(boPage.getByRole("heading", { name: cy.name })).toBeVisible();
  await expect(getHistoryText(boPage, "unread")).toBeVisible();
  const { items } = await cy.call("listConversations", { query: {} });
  expect(items).toMatchObject([{ type: "direct", previewMemberIds: [bo.id] }]);
});

test("Return while composing Chinese sends nothing", async ({
  server,
  openApp
}) => {
  const [id, ann, bo] = await createTestChat(server);
  const page = await openApp(ann);
  await startDirectChat(page, bo);
  await page.getByRole("textbox", { name: "Message" }).focus();
  const devTools = await page.context().newCDPSession(page);

  await devTools.send("Input.imeSetComposition", {
    text: "nihao",
    selectionStart: 5,
    selectionEnd: 5
  });
  await devTools.send("Input.dispatchKeyEvent", {
    type: "rawKeyDown",
    key: "Enter",
    windowsVirtualKeyCode: 13
  });
  await devTools.send("Input.insertText", { text: "你好" });
  await page.keyboard.press("Enter");

  await expect(getHistoryText(page, "你好")).toBeVisible();
  await expect
    .poll(() => bo.listMessages(id))
    .toMatchObject([{ body: "你好" }]);
});

test("messages that were never on screen stay unread", async ({
  server,
  openApp
}) => {
  const [id, ann, bo] = await createTestChat(server);
  const acks = await sendNumberedMessages(ann, id, 80);
  const listReaders = async number =>
    (await ann.getMessage(acks[number - 1])).readBy;
  const page = await openApp(bo);

  await openChat(page, ann.name);
  await expect(getHistoryText(page, "New messages")).toBeInViewport();
  await expect.poll(() => listReaders(1)).toEqual([bo.id]);
  await pressButton(page, "Go to the latest message");
  await expect(getHistoryText(page, "Note 80")).toBeInViewport();
  await expect.poll(() => listReaders(80)).toEqual([bo.id]);

  // These two were rendered just outside the viewport.
  expect([await listReaders(19), await listReaders(59)]).toEqual([[], []]);
});

test("every message of a chat that is shorter than the screen is read", async ({
  server,
  openApp
}) => {
  const [id, ann, bo] = await createTestChat(server);
  await sendNumberedMessages(ann, id, 3);
  // Without a badge, the chat opens at its last message instead of its first.
  await bo.call("updateConversationSettings", {
    params: { id },
    body: { badgeClearedSeq: 3 }
  });

  await openChat(await openApp(bo), ann.name);

  await expect
    .poll(() => ann.listMessages(id))
    .toMatchObject(Array(3).fill({ readBy: [bo.id] }));
});

test("scrolling up pages back to the first message", async ({
  server,
  openApp
}) => {
  const [id, ann, bo] = await createTestChat(server);
  await sendNumberedMessages(ann, id, 130);
  const page = await openApp(ann);
  await openChat(page, bo.name);
  await getHistoryText(page, "Note 130").hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1200);
    await expect(getHistoryText(page, "Note 1")).toBeInViewport({
      timeout: 200
    });
  }).toPass({ intervals: [0] });
});

test("a quote jumps to a source that is not loaded", async ({
  server,
  openApp
}) => {
  const [id, ann, bo] = await createTestChat(server);
  const acks = await sendNumberedMessages(ann, id, 200);
  await ann.chat.sendMessage(id, { body: "As I said", replyToId: acks[39].id });
  const page = await openApp(ann);
  await openChat(page, bo.name);

  await getChatHistory(page).getByRole("button", { name: "Note 40" }).click();

  await expect(
    page.getByTestId("highlighted-message").getByText("Note 40")
  ).toBeInViewport();
});

test("the newest message stays in view when the list shrinks, as it does for a keyboard", async ({
  server,
  openApp
}) => {
  const [id, ann, bo] = await createTestChat(server);
  await sendNumberedMessages(ann, id, 30);
  const page = await openApp(ann);
  await openChat(page, bo.name);
  await expect(getHistoryText(page, "Note 30")).toBeInViewport();
  const ack = await bo.chat.sendMessage(id, "Newest");
  await expect
    .poll(() => bo.getMessage(ack))
    .toMatchObject({ readBy: [ann.id] });

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(getHistoryText(page, "Newest")).toBeInViewport();
});
