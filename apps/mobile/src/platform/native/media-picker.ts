import { Platform } from "react-native";
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse
} from "react-native-image-picker";
import { importSources } from "../common/import-sources";
import { DeviceError, runDeviceCall } from "../device-error";
import {
  MAX_PHOTO_EDGE_PIXELS,
  type LocalMedia,
  type MediaLibraryOptions,
  type MediaPicker
} from "../media";
import { importPhoto, importVideo } from "./import-media";
import { requirePermission } from "./permissions";
import { privateFiles } from "./private-files";
import { trackSystemActivity } from "./system-activity";

// On iOS a photo passes through JavaScript, so the picker shrinks it first. "compatible" converts HEIC and HEVC.
const PLATFORM_OPTIONS = Platform.select({
  ios: {
    maxWidth: MAX_PHOTO_EDGE_PIXELS,
    maxHeight: MAX_PHOTO_EDGE_PIXELS,
    assetRepresentationMode: "compatible"
  } as const
});

function getAssets(
  ability: "camera" | "photos",
  { errorCode, assets = [] }: ImagePickerResponse
): [Asset, ...Asset[]] {
  if (errorCode === "permission") throw new DeviceError(ability, "denied");
  if (errorCode) throw new DeviceError(ability, "unavailable", errorCode);
  const [firstAsset, ...otherAssets] = assets;
  if (!firstAsset) throw new DeviceError(ability, "cancelled");
  return [firstAsset, ...otherAssets];
}

async function openCamera(mediaType: "photo" | "video"): Promise<Asset> {
  await requirePermission("camera");
  const response = await trackSystemActivity(() =>
    launchCamera({ ...PLATFORM_OPTIONS, mediaType })
  );
  return getAssets("camera", response)[0];
}

async function pickFromLibrary({
  maxCount,
  includeVideos,
  ...videoOptions
}: MediaLibraryOptions): Promise<LocalMedia[]> {
  const response = await trackSystemActivity(() =>
    launchImageLibrary({
      ...PLATFORM_OPTIONS,
      mediaType: includeVideos ? "mixed" : "photo",
      selectionLimit: maxCount
    })
  );
  // Android's picker ignores `selectionLimit` before Android 13.
  const assets = getAssets("photos", response).slice(0, maxCount);
  return importSources(privateFiles, assets, (asset): Promise<LocalMedia> =>
    asset.type?.startsWith("video/")
      ? importVideo(asset, videoOptions)
      : importPhoto(asset)
  );
}

export const mediaPicker: MediaPicker = {
  takePhoto: () =>
    runDeviceCall("camera", () => openCamera("photo").then(importPhoto)),
  recordVideo: options =>
    runDeviceCall("camera", async () =>
      importVideo(await openCamera("video"), options)
    ),
  pickFromLibrary: options =>
    runDeviceCall("photos", () => pickFromLibrary(options))
};
