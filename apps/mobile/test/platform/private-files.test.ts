import { createPrivateFile } from "./support/native-device";
import { createHash, createHmac, randomBytes } from "node:crypto";
import { HASH_CHUNK_BYTES } from "../../src/platform/native/hash-file";
import { privateFiles } from "../../src/platform/native/private-files";

test("a text file's size is its UTF-8 byte count", async () => {
  expect(await createPrivateFile("会议.ics", "会议")).toMatchObject({
    name: "会议.ics",
    size: 6
  });
});

test("a listed file can be deleted", async () => {
  const file = await createPrivateFile("Annual report.final.PDF");
  const [listedFile] = await privateFiles.listFiles();
  expect(listedFile).toMatchObject({ id: file.id, size: 7 });
  await privateFiles.deleteFile(listedFile);
  expect(await privateFiles.hasFile(file)).toBe(false);
});

test("deleting a missing file succeeds", async () => {
  const file = await createPrivateFile();
  await privateFiles.deleteAllFiles();
  await expect(privateFiles.deleteFile(file)).resolves.toBeUndefined();
});

test("a missing file has no URI", async () => {
  const file = { ...(await createPrivateFile()), id: "missing" };
  await expect(privateFiles.getFileUri(file)).rejects.toMatchObject({
    reason: "unavailable"
  });
});

test("an id cannot address a path outside private storage", async () => {
  const file = { ...(await createPrivateFile()), id: "../mmkv" };
  await expect(privateFiles.deleteFile(file)).rejects.toMatchObject({
    ability: "files"
  });
});

test.each([0, 1, HASH_CHUNK_BYTES, HASH_CHUNK_BYTES + 1])(
  "the digests of %i bytes equal those of a single update",
  async byteCount => {
    const text = randomBytes(byteCount).toString("hex").slice(0, byteCount);
    const file = await createPrivateFile("data.bin", text);
    expect(await privateFiles.hashFile(file, { hmacKey: "key" })).toEqual({
      sha256: createHash("sha256").update(text).digest("hex"),
      hmacSha256: createHmac("sha256", "key").update(text).digest("hex")
    });
  }
);

test("an abort stops hashing at the next chunk", async () => {
  const file = await createPrivateFile(
    "data.bin",
    "x".repeat(2 * HASH_CHUNK_BYTES)
  );
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(
    privateFiles.hashFile(file, {
      hmacKey: "key",
      onProgress,
      signal: controller.signal
    })
  ).rejects.toMatchObject({ reason: "cancelled" });
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});
