import { Image, Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import {
  Image as ImageCompressor,
  Video as VideoCompressor
} from "react-native-compressor";
import { createThumbnail } from "react-native-create-thumbnail";
import type { Asset } from "react-native-image-picker";
import { createTimestampedName } from "../common/file-names";
import {
  MAX_PHOTO_EDGE_PIXELS,
  MAX_VIDEO_EDGE_PIXELS,
  PHOTO_QUALITY,
  type LocalImage,
  type LocalVideo,
  type VideoOptions
} from "../media";
import {
  convertPathToUri,
  convertUriToPath,
  deletePath,
  getFilePath,
  importFile,
  runWithTemporaryPath
} from "./file-system";

type ImageFormat = "jpg" | "png";

const VIDEO_PROGRESS_STEP_PERCENT = 5;

const { fs } = BlobUtil;

/** Moves the image at `uri` into private storage, unchanged. */
export async function importImage(
  uri: string,
  namePrefix: string,
  format: ImageFormat
): Promise<LocalImage> {
  const file = await importFile(uri, {
    name: createTimestampedName(namePrefix, format),
    mime: format === "png" ? "image/png" : "image/jpeg"
  });
  const size = await Image.getSize(convertPathToUri(getFilePath(file)));
  return { kind: "image", file, ...size };
}

function getAssetPath({ uri }: Asset): string {
  if (!uri) throw new Error("The picked asset has no uri");
  return convertUriToPath(uri);
}

/**
 * Returns base64. From file to file the compressor copies EXIF data, GPS included. It copies
 * none when the output is base64 on Android, or the input is base64 on iOS.
 */
async function compressPhoto(
  path: string,
  format: ImageFormat
): Promise<string> {
  const input = Platform.OS === "ios" ? "base64" : "uri";
  const source =
    input === "base64"
      ? String(await fs.readFile(path, "base64"))
      : convertPathToUri(path);
  return ImageCompressor.compress(source, {
    input,
    output: format,
    returnableOutputType: "base64",
    compressionMethod: "auto",
    maxWidth: MAX_PHOTO_EDGE_PIXELS,
    maxHeight: MAX_PHOTO_EDGE_PIXELS,
    quality: PHOTO_QUALITY
  });
}

export function importPhoto(asset: Asset): Promise<LocalImage> {
  const originalPath = getAssetPath(asset);
  const format = asset.type === "image/png" ? "png" : "jpg";
  return runWithTemporaryPath(async path => {
    await fs.writeFile(
      path,
      await compressPhoto(originalPath, format),
      "base64"
    );
    return importImage(path, "photo", format);
  }).finally(() => deletePath(originalPath));
}

/** Returns the URI of an MP4 copy. The encoder copies no metadata, so the copy has no location. */
async function compressVideo(
  path: string,
  { onVideoProgress }: VideoOptions
): Promise<string> {
  onVideoProgress?.(0);
  const uri = await VideoCompressor.compress(
    convertPathToUri(path),
    {
      maxSize: MAX_VIDEO_EDGE_PIXELS,
      progressDivider: VIDEO_PROGRESS_STEP_PERCENT
    },
    onVideoProgress
  );
  // On iOS a failed export resolves with the original.
  if (convertUriToPath(uri) === path) {
    throw new Error("The video could not be re-encoded");
  }
  return uri;
}

export async function importVideo(
  asset: Asset,
  options: VideoOptions = {}
): Promise<LocalVideo> {
  const { duration = 0, width = 0, height = 0 } = asset;
  const originalPath = getAssetPath(asset);
  const uri = await compressVideo(originalPath, options).finally(() =>
    deletePath(originalPath)
  );
  const file = await importFile(uri, {
    name: createTimestampedName("video", "mp4"),
    mime: "video/mp4"
  });
  const thumbnail = await createThumbnail({
    url: convertPathToUri(getFilePath(file))
  })
    .then(({ path }) => importImage(path, "video", "jpg"))
    .catch(() => null);
  // The picker may report a video's size before rotation; the thumbnail is upright.
  const isRotated =
    thumbnail !== null && thumbnail.width > thumbnail.height !== width > height;
  return {
    kind: "video",
    file,
    width: isRotated ? height : width,
    height: isRotated ? width : height,
    durationMs: Math.round(duration * 1000),
    thumbnail
  };
}
