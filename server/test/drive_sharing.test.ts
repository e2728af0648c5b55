import assert from "node:assert/strict";
import { test } from "node:test";
import { createGrant } from "@chancery/dev/server/drive_caller";
import { DRIVE_FLAGS } from "@chancery/shared";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createFolder,
  getFlags,
  getUnitRoot,
  setGrant,
  setInherits,
  uploadFile
} from "@chancery/test/support/test_drive";

const server = await startSuiteServer();
const finance = await server.createUnit("Finance");
const owner = await server.createUser();
const ann = await server.createUser({ name: "Ann", unitId: finance.id });
const bo = await server.createUser({ name: "Bo", unitId: finance.id });
const FLAG_NOT_HELD = { status: 403, code: "drive_flag_not_held" };

async function listPermissions(user, { id }) {
  return (await user.call("listDrivePermissions", { params: { id } })).items;
}

function selectLastAuditEvent() {
  return server.context.database.one(
    "SELECT action, details FROM audit_events ORDER BY id DESC LIMIT 1"
  );
}

test("replacing the grants removes those that are not listed", async () => {
  const folder = await createFolder(owner);
  await setGrant(owner, folder, ann, ["view"]);
  await owner.call("replaceDrivePermissions", {
    params: folder,
    body: { grants: [createGrant("user", bo.id, ["view"])] }
  });
  assert.deepEqual(await getFlags(ann, folder), []);
  assert.deepEqual(await getFlags(bo, folder), ["view"]);
});

test("sharing needs the share flag", async () => {
  const folder = await createFolder(owner);
  await setGrant(owner, folder, ann, ["view", "edit"]);
  await assert.rejects(setGrant(ann, folder, bo, ["view"]), { status: 403 });
});

test("a sharer grants the flags that they hold, and no others", async () => {
  const folder = await createFolder(owner);
  await setGrant(owner, folder, ann, ["view", "share"]);
  await setGrant(ann, folder, bo, ["view"]);
  await assert.rejects(
    setGrant(ann, folder, bo, ["view", "download"]),
    FLAG_NOT_HELD
  );
  assert.deepEqual(await getFlags(bo, folder), ["view"]);
});

test("a sharer cannot revoke a flag that they lack", async () => {
  const folder = await createFolder(owner);
  await setGrant(owner, folder, ann, ["view", "share"]);
  await setGrant(owner, folder, finance, ["view", "download"]);
  await assert.rejects(setGrant(ann, folder, bo, []), FLAG_NOT_HELD);
});

test("a sharer cannot gain a flag by removing their own restriction", async () => {
  const folder = await createFolder(owner);
  await setGrant(owner, folder, finance, ["view", "download"]);
  await setGrant(owner, folder, ann, ["view", "share"]);
  await assert.rejects(
    ann.call("updateDrivePermissions", {
      params: folder,
      body: { removedGranteeIds: [ann.id] }
    }),
    FLAG_NOT_HELD
  );
});

test("a sharer cannot pass on a flag by resuming inheritance", async () => {
  const parent = await createFolder(owner);
  const folder = await createFolder(owner, parent);
  await setGrant(owner, parent, bo, ["view", "download"]);
  await setInherits(owner, folder, false);
  await setGrant(owner, folder, ann, ["view", "share"]);
  await assert.rejects(setInherits(ann, folder, true), FLAG_NOT_HELD);
});

test("a sharer cannot outrank a denial inside the folder with a personal grant", async () => {
  const folder = await createFolder(owner);
  await setGrant(owner, folder, finance, DRIVE_FLAGS);
  await setGrant(owner, await createFolder(owner, folder), finance, []);
  await assert.rejects(setGrant(ann, folder, ann, ["view"]), FLAG_NOT_HELD);
});

test("a folder's creator cannot grant delete on other people's uploads in it", async () => {
  const parent = await createFolder(
    server.admin,
    await getUnitRoot(server.admin, finance)
  );
  await setGrant(server.admin, parent, finance, ["view", "upload", "share"]);
  const folder = await createFolder(ann, parent);
  await uploadFile(bo, folder);
  await assert.rejects(
    setGrant(ann, folder, ann, ["view", "delete"]),
    FLAG_NOT_HELD
  );
});

test("a restricted unit names the people who keep access through their own grant", async () => {
  const budget = await createFolder(owner, undefined, "Budget");
  const draft = await createFolder(owner, budget, "Draft");
  await setGrant(owner, budget, ann, ["view", "download"]);
  await setGrant(owner, budget, bo, ["view"]);
  await setGrant(owner, draft, finance, ["view"]);

  const permissions = await listPermissions(owner, draft);
  assert.deepEqual(
    permissions.map(entry => [
      entry.granteeName,
      entry.itemName,
      entry.exemptGranteeNames
    ]),
    [
      ["Finance", "Draft", ["Ann"]],
      ["Ann", "Budget", []],
      ["Bo", "Budget", []]
    ]
  );
});

test("a manager is marked as such, whatever the nearest grant says", async () => {
  const unit = await server.createUnit("Archive");
  const root = await getUnitRoot(server.admin, unit);
  const folder = await createFolder(server.admin, root);
  await setGrant(server.admin, root, ann, DRIVE_FLAGS);
  await setGrant(server.admin, folder, ann, []);
  const permissions = await listPermissions(server.admin, folder);
  assert.deepEqual(
    permissions.map(entry => [entry.granteeName, entry.isSpaceManager]),
    [
      ["Archive", false],
      ["Ann", true]
    ]
  );
});

test("the source of a grant is not named if the caller cannot view it", async () => {
  const hidden = await createFolder(owner);
  const folder = await createFolder(owner, hidden, "Visible");
  await setGrant(owner, hidden, bo, ["view"]);
  await setGrant(owner, folder, ann, ["view", "share"]);
  const permissions = await listPermissions(ann, folder);
  assert.deepEqual(
    permissions.map(entry => entry.itemName),
    ["Visible", null]
  );
});

test("a grant to an unknown grantee is refused", async () => {
  await assert.rejects(
    owner.call("replaceDrivePermissions", {
      params: await createFolder(owner),
      body: { grants: [createGrant("unit", ann.id, ["view"])] }
    }),
    { status: 400, code: "unknown_unit" }
  );
});

test("My files cannot be shared as a whole", async () => {
  const { parentId } = await createFolder(owner);
  await assert.rejects(setGrant(owner, { id: parentId }, ann, DRIVE_FLAGS), {
    code: "drive_root_is_fixed"
  });
});

test("the audit event of a personal item does not name it", async () => {
  await setGrant(owner, await createFolder(owner), ann, ["view", "edit"]);
  assert.deepEqual(await selectLastAuditEvent(), {
    action: "drive_permissions_changed",
    details: { grantee: "Ann", rights: "view, edit", previousRights: null }
  });
});

test("a grant on a department's root folder is audited as a role change", async () => {
  const unit = await server.createUnit("Records");
  await setGrant(server.admin, await getUnitRoot(server.admin, unit), unit, [
    "view"
  ]);
  assert.deepEqual(await selectLastAuditEvent(), {
    action: "drive_role_changed",
    details: {
      item: "Records",
      grantee: "Records",
      rights: "view",
      previousRights: "view, download, upload"
    }
  });
});

test("an admin cannot reach the space of a unit outside their scope", async () => {
  const unit = await server.createUnit();
  const otherAdmin = await server.createUser({
    role: "admin",
    unitId: unit.id
  });
  await assert.rejects(getUnitRoot(otherAdmin, finance), { status: 403 });
});
