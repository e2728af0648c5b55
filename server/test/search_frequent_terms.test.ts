import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createFolder,
  searchNames,
  setGrant,
  uploadFile,
  waitUntilIndexed
} from "@chancery/test/support/test_drive";
import { MAX_DEFERRED_CHECK_COUNT } from "../src/repository/drive/search";

// Every document on this server contains "budget", which makes it a frequent term.
const server = await startSuiteServer();

async function uploadText(user, name, text) {
  const file = await uploadFile(user, undefined, name, Buffer.from(text));
  await waitUntilIndexed(user, file);
  return file;
}

test("a frequent term matches only items that contain it", async () => {
  const user = await server.createUser();
  await createFolder(user, undefined, "Budget papers");
  await createFolder(user, undefined, "Minutes");
  await uploadText(user, "notes.txt", "The budget is approved");
  assert.deepEqual(await searchNames(user, { q: "budget" }), [
    "Budget papers",
    "notes.txt"
  ]);
});

/** Inserts newer copies of `file` beside it, because uploading so many is slow. */
function duplicateFile({ id }, copyCount) {
  return server.context.database.none(
    `INSERT INTO drive_items (id, space_id, space_type, parent_id, path_ids, owner_id, sha256, name, updated_at)
     SELECT copy_id, space_id, space_type, parent_id, array_replace(path_ids, id, copy_id), owner_id, sha256,
       copy_id, updated_at + interval '1 day'
     FROM drive_items, (SELECT gen_random_uuid() AS copy_id FROM generate_series(1, $(copyCount))) copy
     WHERE id = $(id)`,
    { id, copyCount }
  );
}

test("a frequent term is found behind many newer items without it", async () => {
  const user = await server.createUser();
  await uploadText(user, "oldest.txt", "The first budget");
  await duplicateFile(await uploadFile(user), MAX_DEFERRED_CHECK_COUNT);
  assert.deepEqual(await searchNames(user, { q: "budget" }), ["oldest.txt"]);
});

for (const hiddenCount of [1, MAX_DEFERRED_CHECK_COUNT]) {
  test(`a frequent term finds only the shared file among ${hiddenCount + 1} hidden matches`, async () => {
    const owner = await server.createUser();
    const reader = await server.createUser();
    const sharedFile = await uploadText(
      owner,
      "shared.txt",
      "The first budget"
    );
    await setGrant(owner, sharedFile, reader, ["view"]);
    await duplicateFile(
      await uploadText(owner, "hidden.txt", "The first budget"),
      hiddenCount
    );
    assert.deepEqual(await searchNames(reader, { q: "budget" }), [
      "shared.txt"
    ]);
  });
}

test("a frequent term pages from name matches to the oldest content match", async () => {
  const user = await server.createUser();
  for (const name of ["budget.txt", "older.txt", "newer.txt"]) {
    server.clock.advanceTime(1000);
    await uploadText(user, name, "The first budget");
  }
  const names = [];
  let cursor;
  do {
    const page = await user.call("searchDrive", {
      query: { q: "budget", limit: 1, cursor }
    });
    names.push(page.items[0].item.name);
    cursor = page.nextCursor;
  } while (cursor);
  assert.deepEqual(names, ["budget.txt", "newer.txt", "older.txt"]);
});
