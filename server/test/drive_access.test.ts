import assert from "node:assert/strict";
import { test } from "node:test";
import { generatePdf } from "@chancery/dev/sample/documents/pdf";
import { DRIVE_FLAGS } from "@chancery/shared";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createFolder,
  getFlags,
  getItem,
  getUnitRoot,
  searchNames,
  setGrant,
  setInherits,
  uploadFile
} from "@chancery/test/support/test_drive";

const server = await startSuiteServer();
const { admin } = server;
const finance = await server.createUnit("Finance");
const payroll = await server.createUnit("Payroll", finance.id);
const ann = await server.createUser({ name: "Ann", unitId: finance.id });
const bo = await server.createUser({ name: "Bo", unitId: finance.id });
const cy = await server.createUser({ name: "Cy", unitId: payroll.id });
const outsider = await server.createUser();
const financeRoot = await getUnitRoot(admin, finance);

async function listOperations(user, { id }) {
  const { items } = await user.call("listFileEvents", {
    params: { id },
    query: {}
  });
  return items.map(({ actor, operation }) => `${actor.name} ${operation}`);
}

async function listSharedNames(user) {
  const { items } = await user.call("listSharedDriveItems", { query: {} });
  return items.map(item => item.name);
}

test("members of a unit and of its sub-units start with view, download and upload", async () => {
  assert.deepEqual(await getFlags(ann, financeRoot), [
    "view",
    "download",
    "upload"
  ]);
  assert.deepEqual(await getFlags(cy, financeRoot), [
    "view",
    "download",
    "upload"
  ]);
  assert.deepEqual(await getFlags(outsider, financeRoot), []);
});

test("spaces are listed from the personal one up to the root unit", async () => {
  const { items } = await cy.call("listDriveSpaces");
  assert.deepEqual(
    items.map(space => space.name),
    ["My files", "Payroll", "Finance", "Test Office"]
  );
});

test("a member may edit and delete only their own uploads", async () => {
  const file = await uploadFile(ann, financeRoot);
  assert.deepEqual(await getFlags(ann, file), [
    "view",
    "download",
    "edit",
    "upload",
    "delete"
  ]);
  assert.deepEqual(await getFlags(bo, file), ["view", "download", "upload"]);
});

test("an admin cannot read or find personal files", async () => {
  const file = await uploadFile(ann, undefined, "diary.bin");
  await assert.rejects(admin.call("getDriveContent", { params: file }), {
    status: 404
  });
  assert.deepEqual(await searchNames(admin, { q: "diary" }), []);
});

test("no grant takes flags away from a manager", async () => {
  const manager = await server.createUser();
  await setGrant(admin, financeRoot, manager, DRIVE_FLAGS);
  const folder = await createFolder(admin, financeRoot);
  await setInherits(admin, folder, false);
  await setGrant(admin, folder, manager, []);
  assert.deepEqual(await getFlags(manager, folder), DRIVE_FLAGS);
});

test("a personal grant on an ancestor outranks a nearer grant to the unit", async () => {
  const budget = await createFolder(admin, financeRoot);
  const draft = await createFolder(admin, budget);
  const file = await uploadFile(admin, draft);
  await setGrant(admin, budget, finance, ["view", "download"]);
  await setGrant(admin, budget, ann, ["view", "download"]);
  await setGrant(admin, draft, finance, ["view"]);

  await assert.rejects(bo.call("getDriveContent", { params: file }), {
    status: 403
  });
  assert.equal(
    (await ann.call("getDriveContent", { params: file })).length,
    file.size
  );
});

test("a folder that stops inheriting is hidden from the unit", async () => {
  const folder = await createFolder(admin, financeRoot);
  const file = await uploadFile(ann, folder);
  await setInherits(admin, folder, false);
  assert.deepEqual(await getFlags(ann, file), []);
});

test("a transfer removes access to the old unit's space, own uploads included", async () => {
  const member = await server.createUser({ unitId: finance.id });
  const file = await uploadFile(member, financeRoot);
  await admin.call("updateUser", {
    params: { id: member.id },
    body: { unitId: admin.unitId }
  });
  assert.deepEqual(await getFlags(member, file), []);
});

test("breadcrumbs start below the nearest hidden folder", async () => {
  const hidden = await createFolder(ann, undefined, "Dismissals");
  const shared = await createFolder(ann, hidden, "Forms");
  const file = await uploadFile(ann, shared);
  await setGrant(ann, shared, bo, ["view"]);

  const details = await getItem(bo, file);
  assert.deepEqual(
    details.ancestors.map(({ name }) => name),
    ["Forms"]
  );
  assert.doesNotMatch(JSON.stringify(details), /Dismissals/);
});

test("Shared with me lists grants to the person and their unit, but no denial", async () => {
  const unit = await server.createUnit();
  const member = await server.createUser({ unitId: unit.id });
  const byUnit = await createFolder(ann, undefined, "By unit");
  await setGrant(ann, byUnit, unit, ["view", "download"]);
  await setGrant(ann, await createFolder(ann, byUnit, "Nested"), unit, [
    "view"
  ]);
  await setGrant(ann, await createFolder(ann, byUnit, "Denied"), member, []);
  await setGrant(ann, await createFolder(ann, undefined, "By name"), member, [
    "view"
  ]);
  assert.deepEqual(await listSharedNames(member), ["By name", "By unit"]);
});

test("a page differs from the clean one only without download", async () => {
  const file = await uploadFile(
    ann,
    undefined,
    "plan.pdf",
    await generatePdf(["Plan"])
  );
  await setGrant(ann, file, bo, ["view"]);
  await setGrant(ann, file, cy, ["view", "download"]);
  const getPage = user =>
    user.call("getDrivePage", {
      params: { id: file.id, pageNumber: 1 },
      query: {}
    });

  const cleanPage = await getPage(ann);
  assert.ok(cleanPage.equals(await getPage(cy)));
  assert.ok(!cleanPage.equals(await getPage(bo)));
});

test("loading several pages writes one view event", async () => {
  const file = await uploadFile(
    ann,
    undefined,
    "two.pdf",
    await generatePdf(["One", "Two"])
  );
  for (const pageNumber of [1, 2]) {
    await ann.call("getDrivePage", {
      params: { id: file.id, pageNumber },
      query: {}
    });
  }
  assert.deepEqual(await listOperations(ann, file), [
    "Ann viewed",
    "Ann uploaded"
  ]);
});

test("each opening of a preview writes a view event, and a refresh writes none", async () => {
  const file = await uploadFile(
    ann,
    undefined,
    "one.pdf",
    await generatePdf(["One"])
  );
  for (const isRefresh of [false, true, true, false]) {
    await ann.call("getDrivePreview", { params: file, query: { isRefresh } });
  }
  assert.deepEqual(await listOperations(ann, file), [
    "Ann viewed",
    "Ann viewed",
    "Ann uploaded"
  ]);
});

test("only the owner and those who may share see other readers", async () => {
  const file = await uploadFile(ann, financeRoot);
  await bo.call("getDriveContent", { params: file });
  for (const user of [ann, admin, bo]) {
    assert.deepEqual(await listOperations(user, file), [
      "Bo downloaded",
      "Ann uploaded"
    ]);
  }
  assert.deepEqual(await listOperations(cy, file), ["Ann uploaded"]);
});
