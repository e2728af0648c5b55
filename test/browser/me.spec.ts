import { generatePicture } from "@chancery/dev/sample/documents/picture";
import type { Page } from "@playwright/test";
import { createTestChat } from "../support/test_chat";
import { uploadTestFile } from "../support/test_files";
import {
  chooseFile,
  expect,
  expectAccessible,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  test
} from "./support";

function openMeTab(page: Page) {
  return page.getByRole("tab", { name: /^Me\b/ }).click();
}

function getAvatarImage(page: Page) {
  return page.getByRole("button", { name: "Change photo" }).locator("img");
}

async function chooseAvatar(page: Page, width: number) {
  const buffer = await generatePicture({ width, height: width });
  await pressButton(page, "Change photo");
  await chooseFile(page, "Choose from photos", {
    name: "photo.jpg",
    mimeType: "image/jpeg",
    buffer
  });
  await expect(getAvatarImage(page)).toHaveJSProperty("naturalWidth", width);
}

function countStoredFiles(page: Page) {
  return page.evaluate(async () => {
    let fileCount = 0;
    for (const { name } of await indexedDB.databases()) {
      const opening = indexedDB.open(name!);
      await new Promise(resolve => (opening.onsuccess = resolve));
      for (const storeName of opening.result.objectStoreNames) {
        const transaction = opening.result.transaction(storeName);
        const counting = transaction.objectStore(storeName).count();
        await new Promise(resolve => (counting.onsuccess = resolve));
        fileCount += counting.result;
      }
    }
    return fileCount;
  });
}

test("an avatar is set, replaced and removed", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());
  await openMeTab(page);

  await chooseAvatar(page, 200);
  await chooseAvatar(page, 240);
  await expectAccessible(page);
  await pressButton(page, "Change photo");
  await pressButton(page, "Remove photo");

  await expect(getAvatarImage(page)).toHaveCount(0);
});

test("a colleague's new avatar appears on screens that are already open", async ({
  server,
  openApp
}) => {
  const [id, ann, bo] = await createTestChat(server);
  await bo.chat.sendMessage(id, "Hello");
  const page = await openApp(ann);
  const row = page.getByRole("button", { name: bo.name });
  await row.waitFor();
  await openTab(page, "Directory");
  await page.getByRole("searchbox").fill(bo.workId);
  await expect(row.filter({ hasText: "Test Office" })).toBeVisible();

  const picture = await generatePicture({ width: 80, height: 80 });
  const { url } = await uploadTestFile(bo, "photo.jpg", picture);
  await bo.call("setAvatar", { body: { avatarUrl: url } });

  await expect(
    row.filter({ hasText: "Test Office" }).locator("img")
  ).toHaveCount(1);
  await openTab(page, "Messages");
  await expect(row.filter({ hasText: "Hello" }).locator("img")).toHaveCount(1);
});

test("sign-out warns of a draft, and then clears storage", async ({
  server,
  openApp
}) => {
  const [id, ann, bo] = await createTestChat(server);
  await bo.chat.sendMessage(id, "Budget figures");
  const page = await openApp(ann);
  await pressButton(page, /Budget figures/);
  await fillField(page, "Message", "Half a reply");
  await pressButton(page, "Back");
  await openMeTab(page);
  await chooseAvatar(page, 200);
  expect(await countStoredFiles(page)).toBeGreaterThan(0);

  await pressButton(page, "Sign out");
  await expect(getVisibleText(page, /^1 unsent item or draft/)).toBeVisible();
  await pressButton(page, "Erase and sign out");

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  expect(await page.evaluate(() => Object.keys(sessionStorage))).toEqual([
    "tabId"
  ]);
  expect(await countStoredFiles(page)).toBe(0);
});
