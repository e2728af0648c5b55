import assert from "node:assert/strict";
import { after, test } from "node:test";
import { openS3BlobStore } from "@chancery/server/storage/s3_blob_store";
import { generateRandomHex } from "../support/test_environment";
import { startS3Store } from "./support/service_process";

const s3Store = await startS3Store();
after(() => s3Store.stop());

test("deleting a blob removes all its variants and no other blob", async () => {
  const store = await openS3BlobStore(s3Store.url);
  const sha256 = generateRandomHex(32);
  const keys = [
    { sha256, variant: "original" },
    { sha256, variant: "pdf" },
    { sha256: generateRandomHex(32), variant: "original" }
  ];
  for (const key of keys) await store.putFile(key, import.meta.filename);

  await store.deleteVariants(sha256);
  const sizes = await Promise.all(keys.map(key => store.getSize(key)));
  assert.deepEqual(
    sizes.map(size => size !== null),
    [false, false, true]
  );
});

test("a wrong secret key fails at startup and names the setting", async () => {
  const url = new URL(s3Store.url);
  url.password = generateRandomHex();
  await assert.rejects(openS3BlobStore(url.href), /S3_URL/);
});
