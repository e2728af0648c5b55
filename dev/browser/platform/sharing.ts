import type { LocalFile } from "@chancery/client";
import {
  runDeviceCall,
  type CameraRoll,
  type Clipboard,
  type PrivateFiles,
  type ShareSheet
} from "@chancery/mobile/platform";
import { getDomErrorReason } from "./dom-errors";

async function saveToDownloads(
  files: PrivateFiles,
  file: LocalFile
): Promise<void> {
  const link = document.createElement("a");
  link.href = await files.getFileUri(file);
  link.download = file.name;
  link.click();
}

export function createCameraRoll(files: PrivateFiles): CameraRoll {
  return { saveFile: file => saveToDownloads(files, file) };
}

/** Desktop browsers lack a share sheet, so a file is downloaded and text is copied. */
export function createShareSheet(files: PrivateFiles): ShareSheet {
  return {
    shareFile: file => saveToDownloads(files, file),
    shareText: text =>
      runDeviceCall(
        "sharing",
        () => navigator.clipboard.writeText(text),
        getDomErrorReason
      )
  };
}

export const clipboard: Clipboard = {
  copyText: text => void navigator.clipboard.writeText(text).catch(console.warn)
};
