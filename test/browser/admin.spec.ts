import { readFile } from "node:fs/promises";
import {
  createDepartment,
  importStaff,
  updateUnit
} from "../support/test_admin";
import {
  getRequest,
  listApproverIds,
  submitRequest
} from "../support/test_approvals";
import { generateIdentity } from "../support/test_server";
import {
  expect,
  expectAccessible,
  fillField,
  getVisibleText,
  openTile,
  pressButton,
  test
} from "./support";
import { chooseStaffFile } from "./support/admin_actions";

async function openConsole(openApp, admin) {
  const page = await openApp(admin);
  await openTile(page, "Admin Console");
  return page;
}

test("an admin adds a unit and invites its first member", async ({
  server,
  openApp
}) => {
  const { admin } = await createDepartment(server);
  const { workId, email } = generateIdentity();
  const page = await openConsole(openApp, admin);

  await pressButton(page, "Units and members");
  await pressButton(page, "Add");
  await pressButton(page, "Add a unit");
  await fillField(page, "Unit name", "Archives");
  await pressButton(page, "Save");
  await pressButton(page, /^Archives/);
  await pressButton(page, "Add a member");
  await fillField(page, "Name", "Nadia Rahman");
  await fillField(page, "Work ID", workId);
  await fillField(page, "E-mail", email);
  await pressButton(page, "Add and invite");

  await expect(
    page.getByRole("button", { name: /Nadia Rahman.*Invited/ })
  ).toBeVisible();
  await expectAccessible(page);
});

test("a staff member who is named head becomes an approver", async ({
  server,
  openApp
}) => {
  const { admin, member } = await createDepartment(server);
  const page = await openConsole(openApp, admin);

  await pressButton(page, "Units and members");
  await pressButton(page, /^Unit settings/);
  await pressButton(page, /^Head/);
  await pressButton(page.getByRole("dialog"), /^Team/);
  await pressButton(page, new RegExp(member.name));
  await pressButton(page, "Confirm");

  await expect(
    page.getByRole("button", { name: new RegExp(`^Head.*${member.name}`) })
  ).toBeVisible();
  expect((await member.call("getAccount")).role).toBe("approver");
});

test("a disabled head's request passes to the successor whom the admin picks", async ({
  server,
  openApp
}) => {
  const { admin, unit, team, member, createApprover } =
    await createDepartment(server);
  const head = await createApprover(unit.id);
  const successor = await createApprover(unit.id);
  await updateUnit(admin, team, { headId: head.id });
  const request = await submitRequest(member);
  const page = await openConsole(openApp, admin);

  await pressButton(page, "Units and members");
  await pressButton(page, new RegExp(head.name));
  await pressButton(page, "Disable account");
  await expect(getVisibleText(page, "1 open approval step")).toBeVisible();
  await pressButton(page, /Next in line/);
  await pressButton(page.getByRole("dialog"), new RegExp(successor.name));
  await pressButton(page, `Disable ${head.name}`);

  await expect(getVisibleText(page, "Enable account")).toBeVisible();
  expect(listApproverIds(await getRequest(member, request))).toEqual([
    successor.id
  ]);
});

test("a staff file is imported once its bad row is fixed", async ({
  server,
  openApp
}) => {
  const { admin } = await createDepartment(server);
  const records = [generateIdentity(), generateIdentity()].map(identity => ({
    ...identity,
    unit: "Archives"
  }));
  const page = await openConsole(openApp, admin);

  await pressButton(page, "Import staff");
  await chooseStaffFile(page, "Choose a file", [
    records[0],
    { ...records[1], email: "none" }
  ]);
  await expect(getVisibleText(page, "E-mail: none")).toBeVisible();
  await expect(getVisibleText(page, "Row 3")).toBeVisible();
  await expectAccessible(page);
  await chooseStaffFile(page, "Choose another file", records);
  await pressButton(page, "Import 2 people");
  await pressButton(page, "Import");
  await pressButton(page, "View members");

  await expect(
    page.getByRole("button", { name: /^Archives.*2 people/ })
  ).toBeVisible();
});

test("the shared export is a complete staff file", async ({
  server,
  openApp
}) => {
  const { admin } = await createDepartment(server);
  const page = await openConsole(openApp, admin);

  const download = page.waitForEvent("download");
  await pressButton(page, "Export staff");
  const file = await readFile(await (await download).path());

  expect((await importStaff(admin, file)).unchanged).toBe(2);
});
