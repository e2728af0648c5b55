import type { LocalFile } from "@chancery/client";
import BlobUtil from "react-native-blob-util";
import Share, { type ShareOptions } from "react-native-share";
import { DeviceError, runDeviceCall } from "../device-error";
import type { ShareSheet } from "../system";
import {
  convertPathToUri,
  createDirectory,
  createTemporaryPath,
  getFilePath
} from "./file-system";

/** A file name holds 255 bytes, and a character takes up to 4. */
const MAX_NAME_CHARACTERS = 63;

/** `name` comes from its sender. A long one loses its start, so that the extension survives. */
function sanitizeFileName(name: string): string {
  return [...name.replace(/[/\\:]|^\.*$/g, "_")]
    .slice(-MAX_NAME_CHARACTERS)
    .join("");
}

/** The receiving app may read the copy after the sheet has closed, so it stays until the next launch. */
async function createNamedCopy(file: LocalFile): Promise<string> {
  const directory = await createTemporaryPath();
  const path = `${directory}/${sanitizeFileName(file.name)}`;
  await createDirectory(directory);
  await BlobUtil.fs.cp(getFilePath(file), path);
  return convertPathToUri(path);
}

async function openShareSheet(options: ShareOptions): Promise<void> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  if (!success) throw new DeviceError("sharing", "cancelled");
}

export const shareSheet: ShareSheet = {
  shareFile: file =>
    runDeviceCall("sharing", async () =>
      openShareSheet({ url: await createNamedCopy(file), type: file.mime })
    ),
  shareText: text =>
    runDeviceCall("sharing", () => openShareSheet({ message: text }))
};
