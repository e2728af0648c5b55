import type { Page } from "@playwright/test";
import { disableUser } from "../support/test_admin";
import {
  createMailUsers,
  listFolder,
  sendTestMail
} from "../support/test_mail";
import { uploadTestFile } from "../support/test_files";
import {
  chooseFile,
  expect,
  expectAccessible,
  fillField,
  getVisibleText,
  openTab,
  openTile,
  pressButton,
  signInAndWaitForSocket,
  test
} from "./support";

const OFFLINE_ERROR = /ERR_INTERNET_DISCONNECTED/;

async function openMail(page: Page, folder = "Inbox") {
  await openTile(page, /^Mail/);
  await openTab(page, folder);
}

async function composeFromPersonPage(page: Page, name: string) {
  await openTab(page, "Directory");
  await page.getByRole("searchbox").fill(name);
  await pressButton(page, new RegExp(name));
  await pressButton(page, "Mail");
}

async function attachFile(page: Page, name: string) {
  await pressButton(page, "Attach a file");
  await chooseFile(page, "Choose a file", {
    name,
    mimeType: "text/plain",
    buffer: Buffer.from(name)
  });
}

async function listAttachmentNames(user, folder) {
  const [mail] = await listFolder(user, folder);
  return mail?.attachments.map(({ name }) => name);
}

test("a draft keeps a failed upload over a restart, and Retry completes it", async ({
  server,
  openApp,
  allowConsoleError
}) => {
  allowConsoleError(/ERR_FAILED/);
  const [ann, bo] = await createMailUsers(server, 2);
  const page = await openApp(ann);
  await page.route(/\/attachments\?.*second/, route => route.abort());
  await composeFromPersonPage(page, bo.name);
  await fillField(page, "Subject", "Two files");
  await attachFile(page, "first.txt");
  await attachFile(page, "second.txt");
  const retryButton = page.getByRole("button", { name: /Retry.*second\.txt/ });
  await expect(retryButton).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await openMail(page, "Drafts");
  await pressButton(page, /Two files/);
  await expect(getVisibleText(page, "first.txt")).toBeVisible();
  await expect(retryButton).toBeVisible();
  await page.unrouteAll();
  await retryButton.click();
  const expectedNames = ["first.txt", "second.txt"];
  await expect
    .poll(() => listAttachmentNames(ann, "drafts"))
    .toEqual(expectedNames);

  await pressButton(page, "Send");
  await expect
    .poll(() => listAttachmentNames(bo, "inbox"))
    .toEqual(expectedNames);
});

test("a quick reply and a free reply reach only the author", async ({
  server,
  openApp
}) => {
  const [ann, bo, cy] = await createMailUsers(server);
  const page = await openApp(bo);
  await openTab(page, "Workbench");
  const { threadId } = await sendTestMail(ann, [bo, cy]);
  await pressButton(page, "Mail, 1 new");
  await pressButton(page, /Budget review/);
  await pressButton(page, "Will handle");
  await expect.poll(() => listFolder(ann, "inbox")).toHaveLength(1);
  await fillField(page, "Write a reply", "By Friday.");
  await pressButton(page, "Send reply");

  await expect
    .poll(() => listFolder(ann, "inbox"))
    .toMatchObject([
      { threadId, body: "By Friday." },
      { threadId, body: "Will handle", subject: "Re: Budget review" }
    ]);
  expect(await listFolder(cy, "inbox")).toHaveLength(1);
  await expectAccessible(page);
});

test("a draft written offline reaches another device and is not sent", async ({
  server,
  openApp,
  allowConsoleError
}) => {
  allowConsoleError(OFFLINE_ERROR);
  const [ann, bo] = await createMailUsers(server, 2);
  const phone = await openApp(ann);
  const tablet = await openApp(ann);
  await openMail(tablet, "Drafts");
  await composeFromPersonPage(phone, bo.name);
  await phone.context().setOffline(true);
  await fillField(phone, "Subject", "Site notes");
  await fillField(phone, "Message", "Written in the tunnel");
  await expect(getVisibleText(phone, "Saved on this phone")).toBeVisible();
  await pressButton(phone, "Back");
  await expect(
    phone.getByRole("button", { name: "Mail", exact: true })
  ).toBeVisible();

  await phone.context().setOffline(false);
  await pressButton(tablet, /Site notes/);
  await expect(tablet.getByRole("textbox", { name: "Message" })).toHaveValue(
    "Written in the tunnel"
  );
  expect(await listFolder(bo, "inbox")).toEqual([]);
});

test("a refused mail returns to its draft, and can be corrected and sent", async ({
  server,
  openApp,
  allowConsoleError
}) => {
  allowConsoleError(/status of 400/);
  const [ann, bo, cy] = await createMailUsers(server);
  await sendTestMail(ann, [bo], { ccIds: [cy.id] });
  await disableUser(server, cy);
  const page = await openApp(bo);
  await openMail(page);
  await pressButton(page, /Budget review/);
  await pressButton(page, "Reply all");
  await fillField(page, "Message", "Figures follow");
  await pressButton(page, "Send");

  await pressButton(page, /Figures follow.*Not sent/);
  await expect(
    getVisibleText(page, "This person's account is disabled.")
  ).toBeVisible();
  await pressButton(page, "Remove");
  await pressButton(page, "Send");
  await expect
    .poll(() => listFolder(ann, "inbox"))
    .toMatchObject([{ body: "Figures follow", ccIds: [] }]);
});

test("a mail found by search is forwarded with its attachment", async ({
  server,
  openApp
}) => {
  const [ann, bo, cy] = await createMailUsers(server);
  const { id: fileId } = await uploadTestFile(ann, "预算.bin");
  await sendTestMail(ann, [bo], {
    body: "请于周五前提交预算报告",
    attachments: [{ fileId }]
  });
  const page = await openApp(bo);
  await openMail(page, "Sent");
  await page.getByRole("searchbox", { name: "Search mail" }).fill("预算");
  await pressButton(page, /Budget review/);
  await pressButton(page, "Forward");
  await pressButton(page, /^To:/);
  await page.getByRole("searchbox").fill(cy.name);
  await page.getByRole("checkbox", { name: cy.name }).click();
  await pressButton(page, /^Done/);
  await pressButton(page, "Send");
  await expect
    .poll(() => listAttachmentNames(cy, "inbox"))
    .toEqual(["预算.bin"]);
});

test("a notification opens its mail, which becomes read", async ({
  server,
  openApp
}) => {
  const [ann, bo] = await createMailUsers(server, 2);
  const page = await openApp(null, { hasNotificationBanners: true });
  await signInAndWaitForSocket(page, bo);
  const { body } = await sendTestMail(ann, [bo]);
  await pressButton(page, new RegExp(`Mail from ${ann.name}`));
  await expect(getVisibleText(page, body)).toBeVisible();
  await expect.poll(() => bo.call("countUnreadMail")).toEqual({ count: 0 });
});
