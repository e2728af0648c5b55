import type { LocalFile } from "@chancery/client";
import { CameraRoll as PhotoLibrary } from "@react-native-camera-roll/camera-roll";
import { runDeviceCall } from "../device-error";
import type { CameraRoll } from "../media";
import { getErrorField } from "./native-errors";
import { requirePermission } from "./permissions";
import { privateFiles } from "./private-files";

/** After saving, iOS reads the asset back, which add-only access forbids. A failed save has a PhotoKit domain instead. */
function isReadBackError(error: unknown): boolean {
  return (
    getErrorField(error, "code") === "E_UNABLE_TO_SAVE" &&
    getErrorField(error, "domain") === "RCTErrorDomain"
  );
}

async function saveFile(file: LocalFile): Promise<void> {
  await requirePermission("photos");
  const uri = await privateFiles.getFileUri(file);
  const type = file.mime.startsWith("video/") ? "video" : "photo";
  await PhotoLibrary.saveAsset(uri, { type }).catch((error: unknown) => {
    if (!isReadBackError(error)) throw error;
  });
}

export const cameraRoll: CameraRoll = {
  saveFile: file => runDeviceCall("photos", () => saveFile(file))
};
