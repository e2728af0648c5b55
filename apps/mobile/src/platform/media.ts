import type { LocalFile } from "@chancery/client";

export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const PHOTO_QUALITY = 0.8;
export const MAX_VIDEO_EDGE_PIXELS = 1280;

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

export interface VideoOptions {
  /** Receives a fraction from 0 to 1 while a video is re-encoded, which takes seconds. */
  onVideoProgress?: (progress: number) => void;
}

export interface MediaLibraryOptions extends VideoOptions {
  maxCount: number;
  includeVideos?: boolean;
}

/**
 * Results are already in private storage; the caller deletes those that it does not use.
 * A photo is upright, has no location data, and its longer edge is at most MAX_PHOTO_EDGE_PIXELS.
 * On a phone, a video is also re-encoded without location data.
 */
export interface MediaPicker {
  takePhoto(): Promise<LocalImage>;
  recordVideo(options?: VideoOptions): Promise<LocalVideo>;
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
