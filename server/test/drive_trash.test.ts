import assert from "node:assert/strict";
import { test } from "node:test";
import { DRIVE_FLAGS } from "@chancery/shared";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createFolder,
  getFlags,
  getUnitRoot,
  listChildNames,
  searchNames,
  setGrant,
  trashItem,
  uploadFile
} from "@chancery/test/support/test_drive";
import { isBlobStored } from "@chancery/test/support/test_files";
import { waitUntil } from "@chancery/test/support/wait_until";
import { runInTransaction } from "../src/db/database";
import { releaseUnitSpace } from "../src/service/drive/spaces";
import { purgeExpiredTrash } from "../src/service/drive/trash";

const DAY_MS = 24 * 60 * 60 * 1000;
const server = await startSuiteServer();
const ann = await server.createUser();
const bo = await server.createUser();

function restoreItem(user, { id }) {
  return user.call("restoreDriveItem", { params: { id } });
}

async function isInTrash(user, { id }) {
  const { items } = await user.call("listDriveTrash", { query: {} });
  return items.some(item => item.id === id);
}

function deleteUnit({ id }) {
  return runInTransaction(server.context.database, async transaction => {
    await releaseUnitSpace(transaction, id);
    await transaction.none("DELETE FROM units WHERE id = $(id)", { id });
  });
}

test("the contents of a trashed folder cannot be read or found", async () => {
  const folder = await createFolder(ann);
  const file = await uploadFile(ann, folder, "obsolete.bin");
  await trashItem(ann, folder);
  await assert.rejects(ann.call("getDriveContent", { params: file }), {
    status: 404
  });
  assert.deepEqual(await searchNames(ann, { q: "obsolete" }), []);
});

test("restoring a folder leaves what was deleted earlier in the trash", async () => {
  const folder = await createFolder(ann);
  await uploadFile(ann, folder, "kept.bin");
  const deletedFile = await uploadFile(ann, folder, "deleted.bin");
  await trashItem(ann, deletedFile);
  await trashItem(ann, folder);
  await restoreItem(ann, folder);
  assert.deepEqual(await listChildNames(ann, folder), ["kept.bin"]);
  assert.ok(await isInTrash(ann, deletedFile));
});

test("a restored file is numbered if its name has been reused", async () => {
  const folder = await createFolder(ann);
  const file = await uploadFile(ann, folder, "a.bin");
  await trashItem(ann, file);
  await uploadFile(ann, folder, "a.bin");
  assert.equal((await restoreItem(ann, file)).name, "a (1).bin");
});

test("a file cannot be restored into a trashed folder", async () => {
  const folder = await createFolder(ann);
  const file = await uploadFile(ann, folder);
  await trashItem(ann, file);
  await trashItem(ann, folder);
  await assert.rejects(restoreItem(ann, file), {
    code: "drive_parent_in_trash"
  });
});

test("a folder cannot be trashed by someone who may not delete a descendant", async () => {
  const folder = await createFolder(ann);
  await setGrant(ann, folder, bo, DRIVE_FLAGS);
  await setGrant(ann, await uploadFile(ann, folder), bo, []);
  await assert.rejects(trashItem(bo, folder), {
    code: "drive_contains_protected_items"
  });
});

test("the trash lists an item only for those who may delete it", async () => {
  const file = await uploadFile(ann);
  await setGrant(ann, file, bo, ["view"]);
  await trashItem(ann, file);
  assert.deepEqual(
    [await isInTrash(ann, file), await isInTrash(bo, file)],
    [true, false]
  );
});

test("only the space's owner may delete permanently", async () => {
  const file = await uploadFile(ann);
  await setGrant(ann, file, bo, DRIVE_FLAGS);
  await trashItem(bo, file);
  await assert.rejects(bo.call("purgeDriveItem", { params: file }), {
    status: 403
  });
});

test("an item stays in the trash for 30 days", async () => {
  const file = await uploadFile(ann);
  server.clock.setTime(new Date());
  await trashItem(ann, file);
  const countItems = async () =>
    (
      await server.context.database.any(
        "SELECT FROM drive_items WHERE id = $(id)",
        file
      )
    ).length;

  server.clock.advanceTime(30 * DAY_MS - 1);
  await purgeExpiredTrash(server.context);
  assert.equal(await countItems(), 1);
  server.clock.advanceTime(1);
  await purgeExpiredTrash(server.context);
  assert.equal(await countItems(), 0);
});

test("purging a folder removes its files' bytes and keeps their events", async () => {
  const folder = await createFolder(ann);
  const file = await uploadFile(ann, folder);
  await trashItem(ann, folder);
  await ann.call("purgeDriveItem", { params: folder });
  await waitUntil(async () => !(await isBlobStored(server, file.sha256)));

  const events = await server.context.database.any(
    "SELECT operation FROM file_events WHERE item_id = $(id) ORDER BY seq",
    file
  );
  assert.deepEqual(
    events.map(event => event.operation),
    ["uploaded", "trashed", "purged"]
  );
});

test("a unit whose space holds a file, even in the trash, cannot be deleted", async () => {
  const unit = await server.createUnit();
  const file = await uploadFile(
    server.admin,
    await getUnitRoot(server.admin, unit)
  );
  await trashItem(server.admin, file);
  await assert.rejects(deleteUnit(unit), {
    status: 409,
    code: "drive_space_not_empty"
  });
});

test("a space with only folders is deleted with its unit", async () => {
  const unit = await server.createUnit();
  const folder = await createFolder(
    server.admin,
    await getUnitRoot(server.admin, unit)
  );
  await deleteUnit(unit);
  assert.deepEqual(await getFlags(server.admin, folder), []);
});
