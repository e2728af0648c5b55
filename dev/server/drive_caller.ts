import { createHash, createHmac } from "node:crypto";
import { parseResponse } from "@chancery/client";
import {
  createDriveFlags,
  UPLOAD_PROOF_KEY,
  type DriveFlag,
  type DriveGrant,
  type DriveItem,
  type DriveUploadResult,
  type InitDriveUploadInput
} from "@chancery/shared";
import type { RouteCaller } from "./route_caller";

type UploadDigests = Pick<InitDriveUploadInput, "sha256" | "proof" | "size">;

export function computeUploadDigests(bytes: Buffer): UploadDigests {
  return {
    sha256: createHash("sha256").update(bytes).digest("hex"),
    proof: createHmac("sha256", UPLOAD_PROOF_KEY).update(bytes).digest("hex"),
    size: bytes.length
  };
}

/** Uploads as the app does: the bytes are sent only if the server does not have them. */
export async function uploadToDrive(
  caller: RouteCaller,
  target: Omit<InitDriveUploadInput, keyof UploadDigests>,
  bytes: Buffer
): Promise<DriveItem> {
  const result = await caller.call("initDriveUpload", {
    body: { ...target, ...computeUploadDigests(bytes) }
  });
  if ("item" in result) return result.item;
  const response = await caller.sendRequest("PUT", result.uploadUrl, bytes);
  const text = await response.text();
  return (parseResponse({ status: response.status, text }) as DriveUploadResult)
    .item;
}

export function createGrant(
  granteeType: DriveGrant["granteeType"],
  granteeId: string,
  flags: readonly DriveFlag[]
): DriveGrant {
  return { granteeType, granteeId, ...createDriveFlags(flags) };
}
