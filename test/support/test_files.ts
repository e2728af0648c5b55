import { createHash, randomBytes } from "node:crypto";
import type { TestServer, TestUser } from "./test_server";

export function computeSha256(bytes: Buffer) {
  return createHash("sha256").update(bytes).digest("hex");
}

/** Uploads an unattached file. By default its content is unique. */
export async function uploadTestFile(
  user: Pick<TestUser, "call">,
  name = "file.bin",
  bytes: Buffer = randomBytes(64)
) {
  const attachment = await user.call("uploadAttachment", {
    query: { name },
    body: bytes
  });
  return { ...attachment, bytes, sha256: computeSha256(bytes) };
}

export async function isBlobStored(server: TestServer, sha256: string) {
  const size = await server.context.blobStore.getSize({
    sha256,
    variant: "original"
  });
  return size !== null;
}
