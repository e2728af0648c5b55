import { PHOTO_QUALITY, type LocalImage } from "@chancery/mobile/platform";
import type { BrowserFiles } from "./browser-files";

/** Encodes `bitmap` as PNG if `name` ends in .png, and as JPEG otherwise. The result has no metadata. */
export async function importBitmap(
  files: BrowserFiles,
  bitmap: ImageBitmap,
  name: string
): Promise<LocalImage> {
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0);
  bitmap.close();
  const blob = await canvas.convertToBlob({
    type: name.endsWith(".png") ? "image/png" : "image/jpeg",
    quality: PHOTO_QUALITY
  });
  const file = await files.importBlob(blob, name);
  return { kind: "image", file, width, height };
}
