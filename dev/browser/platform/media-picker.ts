import {
  MAX_PHOTO_EDGE_PIXELS,
  runDeviceCall,
  type LocalImage,
  type LocalMedia,
  type LocalVideo,
  type MediaPicker
} from "@chancery/mobile/platform";
import {
  importSources,
  replaceExtension
} from "@chancery/mobile/platform/common";
import type { BrowserFiles } from "./browser-files";
import { openFileChooser } from "./file-chooser";
import { importBitmap } from "./import-bitmap";

async function createScaledBitmap(
  source: ImageBitmapSource
): Promise<ImageBitmap> {
  const bitmap = await createImageBitmap(source);
  const scale = MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height);
  if (scale >= 1) return bitmap;
  return createImageBitmap(bitmap, {
    resizeWidth: Math.max(1, Math.round(bitmap.width * scale)),
    resizeHeight: Math.max(1, Math.round(bitmap.height * scale)),
    resizeQuality: "high"
  });
}

async function importPhoto(
  files: BrowserFiles,
  blob: File
): Promise<LocalImage> {
  return importBitmap(
    files,
    await createScaledBitmap(blob),
    replaceExtension(blob.name, blob.type === "image/png" ? "png" : "jpg")
  );
}

/** Resolves false if the browser cannot decode `url`. */
function loadFirstFrame(
  video: HTMLVideoElement,
  url: string
): Promise<boolean> {
  return new Promise(resolve => {
    video.onloadeddata = () => (video.currentTime = 0);
    video.onseeked = () => resolve(video.videoWidth > 0);
    video.onerror = () => resolve(false);
    video.preload = "auto";
    video.src = url;
  });
}

async function importVideo(
  files: BrowserFiles,
  blob: File
): Promise<LocalVideo> {
  const file = await files.importBlob(blob, blob.name);
  const video = document.createElement("video");
  const hasFrame = await loadFirstFrame(video, await files.getFileUri(file));
  return {
    kind: "video",
    file,
    width: video.videoWidth,
    height: video.videoHeight,
    durationMs: Number.isFinite(video.duration)
      ? Math.round(video.duration * 1000)
      : 0,
    thumbnail: hasFrame
      ? await importBitmap(
          files,
          await createScaledBitmap(video),
          replaceExtension(blob.name, "jpg")
        )
      : null
  };
}

async function openCamera(accept: string): Promise<File> {
  const [blob] = await openFileChooser("camera", {
    accept,
    capture: "environment"
  });
  return blob;
}

export function createMediaPicker(files: BrowserFiles): MediaPicker {
  return {
    takePhoto: () =>
      runDeviceCall("camera", async () =>
        importPhoto(files, await openCamera("image/*"))
      ),
    recordVideo: () =>
      runDeviceCall("camera", async () =>
        importVideo(files, await openCamera("video/*"))
      ),
    pickFromLibrary: ({ maxCount, includeVideos }) =>
      runDeviceCall("photos", async () => {
        const blobs = await openFileChooser("photos", {
          accept: includeVideos ? "image/*,video/*" : "image/*",
          multiple: maxCount > 1
        });
        return importSources(
          files,
          blobs.slice(0, maxCount),
          (blob): Promise<LocalMedia> =>
            includeVideos && blob.type.startsWith("video/")
              ? importVideo(files, blob)
              : importPhoto(files, blob)
        );
      })
  };
}
