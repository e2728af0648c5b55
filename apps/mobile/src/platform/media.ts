import type { LocalFile } from "@chancery/client";

export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const PHOTO_QUALITY = 0.8;

/** `width` and `height` are pixels, as displayed. */
export interface LocalImage {
  kind: "image";
  file: LocalFile;
  width: number;
  height: number;
}

export interface LocalVideo {
  kind: "video";
  file: LocalFile;
  width: number;
  height: number;
  durationMs: number;
  /** Null if the device cannot decode the video. */
  thumbnail: LocalImage | null;
}

export type LocalMedia = LocalImage | LocalVideo;

export interface MediaLibraryOptions {
  maxCount: number;
  includeVideos?: boolean;
}

/**
 * Results are already in private storage; the caller deletes those that it does not use.
 * A photo is upright, has no location data, and its longer edge is at most MAX_PHOTO_EDGE_PIXELS.
 */
export interface MediaPicker {
  takePhoto(): Promise<LocalImage>;
  recordVideo(): Promise<LocalVideo>;
  /** Resolves with 1 to `maxCount` items. */
  pickFromLibrary(options: MediaLibraryOptions): Promise<LocalMedia[]>;
}

/** Every value is a fraction, from 0 to 1, of the image's width or height. */
export interface CropRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Both methods create a new PNG in private storage. */
export interface ScreenCapture {
  /** Call it before opening a sheet or a modal. */
  captureScreen(): Promise<LocalImage>;
  cropImage(image: LocalImage, region: CropRegion): Promise<LocalImage>;
}

export interface CameraRoll {
  /** Accepts an image or a video. */
  saveFile(file: LocalFile): Promise<void>;
}
