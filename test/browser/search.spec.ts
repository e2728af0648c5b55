import { createTestChat } from "../support/test_chat";
import { createSearchableRecords } from "../support/test_search";
import {
  expect,
  expectAccessible,
  getVisibleText,
  openTile,
  pressButton,
  test
} from "./support";
import { openChat } from "./support/chat_actions";

async function searchFromMessages(page, text) {
  await pressButton(page, /^Search people/);
  await page.getByRole("searchbox").fill(text);
}

function getGroupRows(page, name) {
  return page.getByRole("group", { name }).getByRole("button");
}

test("a search finds all four kinds, and each result opens its record", async ({
  server,
  openApp
}) => {
  const { word, reader, person, mail } = await createSearchableRecords(server);
  const page = await openApp(reader);
  await searchFromMessages(page, word);
  await expect(getGroupRows(page, "Files")).toContainText("Page 2");
  await expectAccessible(page);

  await getGroupRows(page, "People").click();
  await expect(getVisibleText(page, person.email)).toBeVisible();
  await pressButton(page, "Back");

  await getGroupRows(page, "Messages").click();
  await expect(page.getByTestId("highlighted-message")).toContainText(
    `Meet at ${word}`
  );
  await pressButton(page, "Back");

  await getGroupRows(page, "Mail").click();
  await expect(page.getByRole("heading", { name: mail.subject })).toBeVisible();
  await pressButton(page, "Back");

  await getGroupRows(page, "Files").click();
  await expect(
    page.frameLocator("iframe").getByAltText("Page 2 of 2")
  ).toBeInViewport({ ratio: 0.9 });
});

test("an outsider finds no message, mail or file", async ({
  server,
  openApp
}) => {
  const { word } = await createSearchableRecords(server);
  const page = await openApp(await server.createUser());
  await openTile(page, "Search");
  await page.getByRole("searchbox").fill(word);

  await expect(page.getByRole("group").getByRole("heading")).toHaveText([
    "People"
  ]);
});

test("a search inside a chat opens a message that is pages back", async ({
  server,
  openApp
}) => {
  const [id, reader, author] = await createTestChat(server);
  await author.chat.sendMessage(id, "The culvert is blocked");
  for (let number = 1; number <= 70; number++) {
    await reader.chat.sendMessage(id, `Note ${number}`);
  }
  const page = await openApp(reader);
  await openChat(page, author.name);
  await pressButton(page, "Chat details");
  await pressButton(page, "Search this chat");
  await page.getByRole("searchbox").fill("culverts");
  await pressButton(page, /The culvert is blocked/);

  await expect(page.getByTestId("highlighted-message")).toContainText(
    "The culvert is blocked"
  );
});
