import { generatePdf } from "@chancery/dev/sample/documents/pdf";
import { uploadToDrive } from "@chancery/dev/server/drive_caller";
import type { Page } from "@playwright/test";
import {
  createApprovalOffice,
  decideRequest,
  EXAMPLE_TRIP,
  listInboxIds,
  submitLeave,
  submitRequest
} from "../support/test_approvals";
import {
  chooseFile,
  confirmAction,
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

async function openForm(page: Page, tileName: string) {
  await openTile(page, tileName);
  await pressButton(page, "New request");
}

async function pickDate(page: Page, label: string, date: string) {
  await pressButton(page, new RegExp(`^${label}`));
  const sheet = page.getByRole("dialog", { name: label });
  await sheet.locator("input").fill(date);
  await pressButton(sheet, "Done");
}

async function pickOption(page: Page, label: string, option: string) {
  await pressButton(page, new RegExp(`^${label}`));
  await page.getByRole("dialog", { name: label }).getByText(option).click();
}

test("acceptance 7: step 2 rejects 1.5 days of leave with a voice opinion that plays in the history", async ({
  server,
  openApp
}) => {
  const { applicant, first, second } = await createApprovalOffice(
    server,
    "leave"
  );
  const applicantPage = await openApp(applicant);
  await openForm(applicantPage, "Leave");
  await pickDate(applicantPage, "First day", "2027-03-05");
  await pickOption(applicantPage, "From", "Afternoon");
  await pickDate(applicantPage, "Last day", "2027-03-10");
  await expect(getVisibleText(applicantPage, "1.5 days")).toBeVisible();
  await expect(getVisibleText(applicantPage, second.name)).toBeVisible();
  await pressButton(applicantPage, "Submit");

  const firstPage = await openApp(first);
  await openTile(firstPage, "Approvals, 1 new");
  await pressButton(firstPage, /Annual leave · 1.5 days/);
  await confirmAction(firstPage, "Approve");

  const secondPage = await openApp(second, { permissions: ["microphone"] });
  await openTile(secondPage, "Approvals, 1 new");
  await pressButton(secondPage, /Annual leave · 1.5 days/);
  await secondPage.getByRole("button", { name: "Hold to talk" }).hover();
  await secondPage.mouse.down();
  await expect(secondPage.getByRole("timer")).toHaveText(/^0:(0[2-9]|[1-4]\d)/);
  await secondPage.mouse.up();
  await expect(
    secondPage.getByRole("button", { name: /^Play voice clip/ })
  ).toBeVisible();
  await expectAccessible(secondPage);
  await confirmAction(secondPage, "Reject");

  await expect(getVisibleText(applicantPage, "Rejected")).toHaveCount(2);
  await applicantPage.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener("ended", () => {
        document.body.dataset.playedSeconds = String(this.currentTime);
      });
      return play.call(this);
    };
  });
  await pressButton(applicantPage, /^Play voice clip/);
  await expect(applicantPage.locator("body")).toHaveAttribute(
    "data-played-seconds",
    /^[1-9]/
  );
});

test("acceptance 8: an expense item of amount 0 blocks Submit and shows an error at the amount", async ({
  server,
  openApp
}) => {
  const { applicant } = await createApprovalOffice(server, "expense");
  const page = await openApp(applicant);
  await openForm(page, "Expenses");
  await pickOption(page, "Category", "Meals");
  await fillField(page, "Amount", "0");
  await page.getByRole("button", { name: "Attach a file" }).first().click();
  await chooseFile(page, "Choose a file", {
    name: "lunch.pdf",
    mimeType: "application/pdf",
    buffer: await generatePdf(["Lunch"])
  });
  await expect(getVisibleText(page, "lunch.pdf")).toBeVisible();
  await pressButton(page, "Submit");

  await expect(page.getByRole("alert")).toHaveText("Enter an amount above 0.");
  await expect(page.getByRole("textbox", { name: "Amount" })).toBeFocused();
  await expectAccessible(page);
  expect(await listInboxIds(applicant, "submitted")).toEqual([]);

  await fillField(page, "Amount", "58.5");
  await pressButton(page, "Submit");
  await expect(getVisibleText(page, "Claim for 58.50")).toBeVisible();
});

test("leave is counted offline, and submitted once on reconnecting", async ({
  server,
  openApp,
  allowConsoleError
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  const { applicant, first } = await createApprovalOffice(server, "leave");
  await server.admin.call("setLeaveAllowance", {
    params: { id: applicant.id },
    body: { kind: "annual", fromYear: 2027, days: 12 }
  });
  const page = await openApp(applicant);
  await openTile(page, "Leave");
  await expect(getVisibleText(page, "12 days left")).toBeVisible();

  await page.context().setOffline(true);
  await pressButton(page, "New request");
  await pickDate(page, "First day", "2027-03-12");
  await pickDate(page, "Last day", "2027-03-15");
  await pickOption(page, "Through", "Morning");
  await expect(getVisibleText(page, "2.5 days")).toBeVisible();
  await pressButton(page, "Submit");
  await expect(getVisibleText(page, "Waiting to send")).toBeVisible();

  await page.context().setOffline(false);
  await expect(getVisibleText(page, "9.5 days left")).toBeVisible();
  await expect(getVisibleText(page, "Waiting to send")).toBeHidden();
  expect(await listInboxIds(first, "pending")).toHaveLength(1);
});

test("a decision opens the next waiting request", async ({
  server,
  openApp
}) => {
  const { applicant, first } = await createApprovalOffice(server);
  await submitRequest(applicant);
  await submitRequest(applicant, "trip", {
    ...EXAMPLE_TRIP,
    destination: "Suzhou"
  });
  const page = await openApp(first);
  await openTile(page, "Approvals, 2 new");
  await pressButton(page, /Hangzhou/);
  await fillField(page, "Comment", "Agreed");
  await confirmAction(page, "Approve");

  await expect(getVisibleText(page, "Suzhou · 3 days")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Comment" })).toBeEmpty();
});

test("a document from the drive opens in its approver's previewer", async ({
  server,
  openApp
}) => {
  const { applicant, first } = await createApprovalOffice(server, "document");
  await uploadToDrive(
    applicant,
    { name: "Budget notice.pdf" },
    await generatePdf(["Budget notice"])
  );
  const applicantPage = await openApp(applicant);
  await openForm(applicantPage, "Documents");
  await pressButton(applicantPage, /^Document/);
  await pressButton(applicantPage, /Budget notice\.pdf/);
  await pressButton(applicantPage, "Submit");

  const approverPage = await openApp(first);
  await openTile(approverPage, "Approvals, 1 new");
  await pressButton(approverPage, /Budget notice/);
  await pressButton(approverPage, /Version 1, as submitted/);
  await expect(
    approverPage.frameLocator("iframe").getByAltText("Page 1 of 1")
  ).toBeVisible();
});

test("an admin reorders a chain and gives a step a threshold", async ({
  server,
  openApp
}) => {
  const { unit, first, second } = await createApprovalOffice(server, "expense");
  const admin = await server.createUser({ unitId: unit.id, role: "admin" });
  const page = await openApp(admin);
  await openTile(page, /^Admin/);
  await pressButton(page, "Approval chains");
  await pressButton(page, /^Expense claim/);
  await page
    .getByRole("textbox", { name: "Only above amount" })
    .first()
    .fill("5,000");
  await pressButton(page, "Move Step 2 up");
  await pressButton(page, "Add a step");
  await pressButton(page, "Save");
  await expect(
    getVisibleText(page, "Choose who approves this step.")
  ).toBeVisible();
  await pressButton(page, "Remove Step 3");
  await pressButton(page, "Save");

  await expect(
    getVisibleText(page, `${second.name} → ${first.name} (above 5,000)`)
  ).toBeVisible();
});

test("a tap on the notification of a new request opens it", async ({
  server,
  openApp
}) => {
  const { applicant, first } = await createApprovalOffice(server);
  const page = await openApp(null, { hasNotificationBanners: true });
  await signInAndWaitForSocket(page, first);
  await openTab(page, "Workbench");
  await submitRequest(applicant);

  await pressButton(
    page.getByRole("region", { name: "System notifications" }),
    /Business trip.*is waiting for your decision/
  );
  await expect(getVisibleText(page, "Hangzhou · 3 days")).toBeVisible();
});

test("the applicant cancels an approved trip, and its history keeps the approvals", async ({
  server,
  openApp
}) => {
  const { applicant, first, second } = await createApprovalOffice(server);
  const request = await submitRequest(applicant, "trip", {
    ...EXAMPLE_TRIP,
    start: "2127-03-17",
    end: "2127-03-18"
  });
  await decideRequest(first, request);
  await decideRequest(second, request);
  const page = await openApp(applicant);
  await openTile(page, "Trips");
  await pressButton(page, /Hangzhou/);
  await confirmAction(page, "Cancel request");
  await expect(getVisibleText(page, /^Cancelled /)).toBeVisible();
  await expect(getVisibleText(page, "Approved")).toHaveCount(2);
});

test("the applicant ends leave early, and its history keeps what was approved", async ({
  server,
  openApp
}) => {
  const { applicant, first, second } = await createApprovalOffice(
    server,
    "leave"
  );
  const request = await submitLeave(
    applicant,
    "2027-03-15T09:00",
    "2027-03-19T18:00"
  );
  await decideRequest(first, request);
  await decideRequest(second, request);
  const now = "2027-03-16T10:00:00+08:00";
  server.clock.setTime(now);
  const page = await openApp(applicant);
  await page.clock.setSystemTime(now);
  await openTile(page, "Leave");
  await pressButton(page, /Annual leave · 5 days/);
  await pressButton(page, "End early");
  await pickDate(page, "Back at work on", "2027-03-17");
  await pickOption(page, "From", "Afternoon");
  await pressButton(page, "Confirm return");
  await expect(getVisibleText(page, "Annual leave · 2.5 days")).toBeVisible();
  await expect(
    getVisibleText(page, /^Approved as: Annual leave · 5 days/)
  ).toBeVisible();
});
