import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createFolder,
  searchNames,
  uploadFile,
  waitUntilIndexed
} from "@chancery/test/support/test_drive";

// Every document on this server contains "budget", which makes it a frequent term.
const server = await startSuiteServer();

async function uploadText(user, name, text) {
  await waitUntilIndexed(
    user,
    await uploadFile(user, undefined, name, Buffer.from(text))
  );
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

test("a frequent term is found behind hundreds of newer items without it", async () => {
  const user = await server.createUser();
  await uploadText(user, "oldest.txt", "The first budget");
  for (let number = 1; number <= 310; number++) {
    await uploadFile(user, undefined, `${number}.bin`);
  }
  assert.deepEqual(await searchNames(user, { q: "budget" }), ["oldest.txt"]);
});
