import { saveWorkLog } from "../support/test_work_logs";
import {
  expect,
  expectAccessible,
  fillField,
  getVisibleText,
  openTab,
  openTile,
  pressButton,
  test
} from "./support";

async function openWorkLogs(page) {
  await openTile(page, /^Work logs/);
}

test("a log written offline reaches the last log's recipient after a reconnect", async ({
  server,
  openApp,
  allowConsoleError
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  const author = await server.createUser();
  const recipient = await server.createUser();
  await saveWorkLog(author, { recipientIds: [recipient.id] });
  const page = await openApp(author);
  await openWorkLogs(page);
  await expect(getVisibleText(page, "Read by 0 of 1")).toBeVisible();

  await page.context().setOffline(true);
  await pressButton(page, "Write a log");
  await openTab(page, "Week");
  await fillField(page, "Done", "Closed six projects");
  await expectAccessible(page);
  await pressButton(page, "Submit");
  await expect(getVisibleText(page, "Waiting to send")).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(
      async () =>
        (await recipient.call("listWorkLogs", { query: { scope: "received" } }))
          .items
    )
    .toContainEqual(
      expect.objectContaining({ period: "week", done: "Closed six projects" })
    );
});

test("a work log draft survives a restart", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());
  await openWorkLogs(page);
  await pressButton(page, "Write a log");
  await fillField(page, "Planned", "Call the auditors");
  await page.reload();
  await openWorkLogs(page);
  await pressButton(page, /Draft$/);
  await expect(page.getByRole("textbox", { name: "Planned" })).toHaveValue(
    "Call the auditors"
  );
});

test("opening a received log clears the badge", async ({ server, openApp }) => {
  const recipient = await server.createUser();
  await saveWorkLog(await server.createUser(), {
    recipientIds: [recipient.id]
  });
  const page = await openApp(recipient);
  await openTile(page, "Work logs, 1 new");
  await pressButton(page, /Checked the ledger/);
  await expect(getVisibleText(page, "Shared with")).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await expect(
    page.getByRole("button", { name: "Work logs", exact: true })
  ).toBeVisible();
});

test("the author edits a log", async ({ server, openApp }) => {
  const author = await server.createUser();
  await saveWorkLog(author);
  const page = await openApp(author);
  await openWorkLogs(page);
  await pressButton(page, /Checked the ledger/);
  await pressButton(page, "Edit");
  await fillField(page, "Issues", "Two invoices are missing");
  await pressButton(page, "Submit");
  await expect(getVisibleText(page, /Edited/)).toBeVisible();
  await expect(getVisibleText(page, "Two invoices are missing")).toBeVisible();
});

test("the author deletes a log", async ({
  server,
  openApp,
  allowConsoleError
}) => {
  allowConsoleError(/404/);
  const author = await server.createUser();
  await saveWorkLog(author, { done: "Sent by mistake" });
  const page = await openApp(author);
  await openWorkLogs(page);
  await pressButton(page, /Sent by mistake/);
  await pressButton(page, "Delete");
  await pressButton(page.getByRole("dialog"), "Delete");
  await expect(getVisibleText(page, /^No logs yet/)).toBeVisible();
});

test("an edit of a log that was deleted elsewhere is sent as a new log", async ({
  server,
  openApp,
  allowConsoleError
}) => {
  allowConsoleError(/404|409/);
  const author = await server.createUser();
  const id = await saveWorkLog(author, { done: "First version" });
  const page = await openApp(author);
  await openWorkLogs(page);
  await pressButton(page, /First version/);
  await pressButton(page, "Edit");
  await fillField(page, "Done", "Second version");
  await author.call("deleteWorkLog", { params: { id } });
  await pressButton(page, "Submit");
  await expect(getVisibleText(page, /have not been sent/)).toBeVisible();

  await pressButton(page, "Back");
  await pressButton(page, /Not sent$/);
  await pressButton(page, "Edit");
  await pressButton(page, "Submit");
  await expect
    .poll(async () => (await author.call("listWorkLogs", { query: {} })).items)
    .toMatchObject([{ done: "Second version" }]);
});
