import { generatePdf } from "@chancery/dev/sample/documents/pdf";
import { generatePicture } from "@chancery/dev/sample/documents/picture";
import { uploadToDrive } from "@chancery/dev/server/drive_caller";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { createTestChat } from "../support/test_chat";
import {
  chooseFile,
  expect,
  expectAccessible,
  pressButton,
  test
} from "./support";
import {
  getChatHistory,
  getHistoryText,
  openChat,
  openMessageSheet,
  sendText
} from "./support/chat_actions";

/** Two signed-in users who both have their direct chat open. */
async function openChatPair(server, openApp, senderOptions = {}) {
  const [id, ann, bo] = await createTestChat(server);
  await bo.chat.sendMessage(id, "Send it over");
  const [senderPage, recipientPage] = await Promise.all([
    openApp(ann, senderOptions),
    openApp(bo)
  ]);
  await openChat(senderPage, bo.name);
  await openChat(recipientPage, ann.name);
  return { id, sender: ann, recipient: bo, senderPage, recipientPage };
}

async function attachFile(page: Page, tileLabel: string, file) {
  await pressButton(page, "Attach");
  await chooseFile(page, tileLabel, file);
}

async function attachPicture(page: Page) {
  const buffer = await generatePicture({ width: 800, height: 600 });
  await attachFile(page, "Photos", {
    name: "site.jpg",
    mimeType: "image/jpeg",
    buffer
  });
}

async function attachMinutes(page: Page) {
  const buffer = await generatePdf(["Minutes"]);
  await attachFile(page, "File", {
    name: "minutes.pdf",
    mimeType: "application/pdf",
    buffer
  });
}

/** Opens the chat's only picture in the viewer, and returns the file that Share hands over. */
async function downloadPicture(page: Page) {
  await pressButton(getChatHistory(page), "Photo");
  const download = page.waitForEvent("download");
  await pressButton(page, "Share");
  return sharp(await (await download).path());
}

async function readPixel(image: sharp.Sharp, left: number, top: number) {
  const pixel = image.clone().extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.removeAlpha().raw().toBuffer())];
}

test("a picture that was queued offline survives a reload and opens for its recipient", async ({
  server,
  openApp,
  allowConsoleError
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  const { id, recipient, senderPage, recipientPage } = await openChatPair(
    server,
    openApp
  );
  const appUrl = senderPage.url();
  await senderPage.context().setOffline(true);
  await attachPicture(senderPage);
  await expect(
    getChatHistory(senderPage).getByRole("img", { name: "Waiting to send" })
  ).toBeVisible();

  await senderPage.goto("about:blank");
  await senderPage.context().setOffline(false);
  expect(await recipient.listMessages(id)).toHaveLength(1);
  await senderPage.goto(appUrl);

  const picture = await downloadPicture(recipientPage);
  expect(await picture.metadata()).toMatchObject({ width: 800, height: 600 });
  expect(await recipient.listMessages(id)).toHaveLength(2);
});

test("a sent file opens in its recipient's previewer", async ({
  server,
  openApp
}) => {
  const { senderPage, recipientPage } = await openChatPair(server, openApp);

  await attachMinutes(senderPage);
  await pressButton(getChatHistory(recipientPage), /^minutes\.pdf/);

  await expect(
    recipientPage.frameLocator("iframe").getByAltText("Page 1 of 1")
  ).toBeVisible();
  await expectAccessible(senderPage);
});

test("a file from the drive reaches its recipient", async ({
  server,
  openApp
}) => {
  const { sender, senderPage, recipientPage } = await openChatPair(
    server,
    openApp
  );
  await uploadToDrive(sender, { name: "notes.txt" }, Buffer.from("Notes"));

  await pressButton(senderPage, "Attach");
  await pressButton(senderPage, "From drive");
  await pressButton(senderPage, /^notes\.txt/);

  await expect(getHistoryText(recipientPage, "notes.txt")).toBeVisible();
});

test("a recorded clip plays for its recipient", async ({ server, openApp }) => {
  const { senderPage, recipientPage } = await openChatPair(server, openApp, {
    permissions: ["microphone"]
  });

  await senderPage.getByRole("button", { name: "Hold to talk" }).hover();
  await senderPage.mouse.down();
  await expect(senderPage.getByRole("timer")).toHaveText(/0:(0[3-9]|[1-5]\d)/);
  await senderPage.mouse.up();
  await pressButton(recipientPage, /^Play voice clip/);

  await expect(
    recipientPage.getByRole("button", { name: "Stop voice clip" })
  ).toHaveText(/0:0[12]/);
});

test("a cancelled upload leaves no message", async ({ server, openApp }) => {
  const [id, ann, bo] = await createTestChat(server);
  await bo.chat.sendMessage(id, "Send it over");
  const page = await openApp(ann);
  await openChat(page, bo.name);
  // The handler never responds, so the upload stays in progress.
  await page.route(/\/attachments\?/, () => {});
  await attachFile(page, "File", {
    name: "scans.zip",
    mimeType: "application/zip",
    buffer: Buffer.alloc(500_000)
  });

  await pressButton(page, "Cancel uploading scans.zip");
  await pressButton(page, "Discard");

  await expect(page.getByText("scans.zip")).toHaveCount(0);
  expect(await bo.listMessages(id)).toHaveLength(1);
});

test("a recall removes the attachment and its quote", async ({
  server,
  openApp
}) => {
  const { senderPage, recipientPage } = await openChatPair(server, openApp);
  await attachMinutes(senderPage);
  await pressButton(
    await openMessageSheet(getHistoryText(recipientPage, "minutes.pdf")),
    "Reply"
  );
  await sendText(recipientPage, "Is this the right file?");
  await expect(getHistoryText(senderPage, "File · minutes.pdf")).toBeVisible();

  await pressButton(
    await openMessageSheet(getHistoryText(senderPage, "minutes.pdf")),
    "Recall"
  );

  for (const page of [senderPage, recipientPage]) {
    await expect(
      getHistoryText(page, "The quoted message was recalled.")
    ).toBeVisible();
    await expect(page.getByText("minutes.pdf")).toHaveCount(0);
  }
});

test("a cropped screenshot arrives with exactly the pixels inside the box", async ({
  server,
  openApp
}) => {
  const [id, ann, bo] = await createTestChat(server);
  await bo.chat.sendMessage(id, "Send it over");
  const [senderPage, recipientPage] = await Promise.all([
    openApp(ann),
    openApp(bo)
  ]);
  const rowBox = await senderPage
    .getByRole("button", { name: bo.name })
    .boundingBox();
  const screen = sharp(await senderPage.screenshot());
  // The crop's top left corner is inside the row's avatar, under its initial.
  const crop = {
    left: 36,
    top: Math.round(rowBox.y) + 46,
    width: 200,
    height: 120
  };

  await pressButton(senderPage, "Screenshot");
  const pictureBox = await senderPage
    .getByRole("img", { name: "Captured screen" })
    .boundingBox();
  const scale = pictureBox.width / senderPage.viewportSize().width;
  const moveMouse = (x, y) =>
    senderPage.mouse.move(pictureBox.x + x * scale, pictureBox.y + y * scale, {
      steps: 3
    });
  await moveMouse(crop.left + crop.width, crop.top + crop.height);
  await senderPage.mouse.down();
  await moveMouse(crop.left, crop.top);
  await senderPage.mouse.up();
  await expectAccessible(senderPage);
  await pressButton(senderPage, "Send to chat");
  await senderPage.getByRole("checkbox", { name: bo.name }).click();
  await pressButton(senderPage, "Send");

  await openChat(recipientPage, ann.name);
  const received = await downloadPicture(recipientPage);
  const { width, height } = await received.metadata();
  expect(Math.abs(width - crop.width)).toBeLessThanOrEqual(2);
  expect(Math.abs(height - crop.height)).toBeLessThanOrEqual(2);
  const avatarColor = await readPixel(screen, crop.left + 4, crop.top + 4);
  expect(avatarColor).not.toEqual([255, 255, 255]);
  expect(await readPixel(received, 4, 4)).toEqual(avatarColor);
  expect(await readPixel(received, 4, 16)).toEqual([255, 255, 255]);
  expect(await readPixel(received, 30, 4)).toEqual([255, 255, 255]);
});
