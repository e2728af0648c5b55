import { generatePdf } from "@chancery/dev/sample/documents/pdf";
import { createDepartment } from "../support/test_admin";
import {
  countUnreadAnnouncements,
  publishAnnouncement
} from "../support/test_announcements";
import {
  chooseFile,
  confirmAction,
  expect,
  expectAccessible,
  fillField,
  getVisibleText,
  openTile,
  pressButton,
  signInAndWaitForSocket,
  test
} from "./support";

async function openAnnouncements(page) {
  await openTile(page, /^Announcements/);
}

async function composeForTeam(page) {
  await openAnnouncements(page);
  await pressButton(page, "New announcement");
  await pressButton(page, /^To/);
  await page.getByRole("checkbox", { name: /^Team/ }).click();
  await pressButton(page, "Done (1)");
  await fillField(page, "Title", "Fire drill");
  await fillField(page, "Text", "Leave by the east stairs.");
}

test("a member previews the attachment that an admin published", async ({
  server,
  openApp
}) => {
  const { admin, member } = await createDepartment(server);
  const adminPage = await openApp(admin);
  await composeForTeam(adminPage);
  await pressButton(adminPage, "Attach a file");
  await chooseFile(adminPage, "Choose a file", {
    name: "plan.pdf",
    mimeType: "application/pdf",
    buffer: await generatePdf(["Evacuation plan"])
  });
  await expect(getVisibleText(adminPage, "plan.pdf")).toBeVisible();
  await expectAccessible(adminPage);
  await confirmAction(adminPage, "Publish");
  await expect(getVisibleText(adminPage, "Read by 0 of 1")).toBeVisible();

  const page = await openApp(member);
  await openTile(page, "Announcements, 1 new");
  await pressButton(page, /^Fire drill/);
  await pressButton(page, /^plan\.pdf/);
  await expect(
    page.frameLocator("iframe").getByAltText("Page 1 of 1")
  ).toBeVisible();
});

test("a draft whose response was lost is published once after a restart", async ({
  server,
  openApp,
  allowConsoleError
}) => {
  allowConsoleError(/ERR_FAILED/);
  const { admin, member } = await createDepartment(server);
  const page = await openApp(admin);
  await composeForTeam(page);
  await page.route("**/announcements", async route => {
    await route.fetch();
    await route.abort();
  });
  await confirmAction(page, "Publish");
  await expect(page.getByText(/^Cannot reach the server/)).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  await openAnnouncements(page);
  await pressButton(page, "Continue draft");
  await confirmAction(page, "Publish");
  await expect(getVisibleText(page, "Read by 0 of 1")).toBeVisible();
  expect(await countUnreadAnnouncements(member)).toBe(1);
});

test("a reminder's notification opens the announcement and marks it as read", async ({
  server,
  openApp
}) => {
  const { admin, member } = await createDepartment(server);
  await publishAnnouncement(admin);
  const page = await openApp(null, { hasNotificationBanners: true });
  await signInAndWaitForSocket(page, member);
  const adminPage = await openApp(admin);
  await openAnnouncements(adminPage);
  await pressButton(adminPage, /^Fire drill/);
  await pressButton(adminPage, /^Read by 0 of 1/);
  await expect(getVisibleText(adminPage, member.name)).toBeVisible();
  await expectAccessible(adminPage);
  await pressButton(adminPage, "Remind 1 person");

  await pressButton(
    page.getByRole("region", { name: "System notifications" }),
    /asks you to read this/
  );
  await expect(getVisibleText(page, "Leave by the east stairs.")).toBeVisible();
  await expect.poll(() => countUnreadAnnouncements(member)).toBe(0);
});

test("a withdrawn announcement is corrected and published again", async ({
  server,
  openApp
}) => {
  const { admin, member } = await createDepartment(server);
  await publishAnnouncement(admin);
  const page = await openApp(admin);
  await openAnnouncements(page);
  await pressButton(page, /^Fire drill/);
  await confirmAction(page, "Withdraw");
  await pressButton(page, "Edit and publish again");
  await fillField(page, "Title", "Fire drill postponed");
  await confirmAction(page, "Publish");
  await expect(
    page.getByRole("heading", { name: "Fire drill postponed" })
  ).toBeVisible();
  const { items } = await member.call("listAnnouncements", { query: {} });
  expect(items.map(item => item.title)).toEqual(["Fire drill postponed"]);
});
