import {
  createLibraryOutput,
  isAndroid,
  readPrivateFile,
  setPermissionStatus
} from "./support/native-device";
import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import ImageEditor from "@react-native-community/image-editor";
import { Image } from "react-native";
import {
  Image as ImageCompressor,
  Video as VideoCompressor
} from "react-native-compressor";
import { createThumbnail } from "react-native-create-thumbnail";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { captureScreen } from "react-native-view-shot";
import { mediaPicker } from "../../src/platform/native/media-picker";
import { screenCapture } from "../../src/platform/native/screen-capture";

jest.mock("@react-native-community/image-editor", () => ({
  cropImage: jest.fn()
}));
jest.mock("react-native-compressor", () => ({
  Image: { compress: jest.fn(async () => btoa("compressed")) },
  Video: { compress: jest.fn() }
}));
jest.mock("react-native-create-thumbnail", () => ({
  createThumbnail: jest.fn()
}));
jest.mock("react-native-image-picker", () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn()
}));
jest.mock("react-native-view-shot", () => ({ captureScreen: jest.fn() }));

const portraitSize = { width: 600, height: 800 };

function createPhotoAsset() {
  return { uri: createLibraryOutput("photo.jpg"), type: "image/jpg" };
}

function recordLandscapeVideo(uri = createLibraryOutput("clip.MOV")) {
  jest.mocked(launchCamera).mockResolvedValue({
    assets: [
      { uri, type: "video/quicktime", duration: 2.5, width: 1920, height: 1080 }
    ]
  });
  return mediaPicker.recordVideo();
}

beforeEach(() => {
  jest
    .mocked(VideoCompressor.compress)
    .mockResolvedValue(createLibraryOutput("encoded.mp4"));
  jest
    .mocked(createThumbnail)
    .mockResolvedValue({ path: createLibraryOutput("frame.jpg") });
  jest.spyOn(Image, "getSize").mockResolvedValue(portraitSize);
  jest.mocked(launchCamera).mockResolvedValue({ assets: [createPhotoAsset()] });
});

test("a photo is stored as the compressor's JPEG", async () => {
  const photo = await mediaPicker.takePhoto();
  expect(photo).toMatchObject({
    ...portraitSize,
    file: { mime: "image/jpeg" }
  });
  expect(readPrivateFile(photo.file)).toBe("compressed");
});

test("the compressor runs in the mode that copies no EXIF data", async () => {
  await mediaPicker.takePhoto();
  expect(jest.mocked(ImageCompressor.compress).mock.calls[0][1]).toMatchObject({
    input: isAndroid ? "uri" : "base64",
    returnableOutputType: "base64"
  });
});

test("the picker's copy of a photo is deleted", async () => {
  const asset = createPhotoAsset();
  jest.mocked(launchCamera).mockResolvedValue({ assets: [asset] });
  await mediaPicker.takePhoto();
  expect(existsSync(fileURLToPath(asset.uri))).toBe(false);
});

test("a selection is limited to maxCount", async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [1, 2, 3].map(createPhotoAsset) });
  expect(await mediaPicker.pickFromLibrary({ maxCount: 2 })).toHaveLength(2);
});

test.each([
  [{ didCancel: true }, "cancelled"],
  [{ errorCode: "permission" }, "denied"],
  [{ errorCode: "camera_unavailable" }, "unavailable"]
])("the camera's response %j is %s", async (response, reason) => {
  jest.mocked(launchCamera).mockResolvedValue(response);
  await expect(mediaPicker.takePhoto()).rejects.toMatchObject({
    ability: "camera",
    reason
  });
});

test("only iOS needs the camera permission", async () => {
  setPermissionStatus("blocked");
  const outcome = await mediaPicker.takePhoto().catch(error => error);
  expect(outcome).toMatchObject(
    isAndroid ? { kind: "image" } : { reason: "denied" }
  );
});

test("a video is stored as the compressor's MP4", async () => {
  const { file } = await recordLandscapeVideo();
  expect(file.mime).toBe("video/mp4");
  expect(readPrivateFile(file)).toBe("encoded.mp4");
});

test("the picker's copy of a video is deleted", async () => {
  const uri = createLibraryOutput("clip.MOV");
  await recordLandscapeVideo(uri);
  expect(existsSync(fileURLToPath(uri))).toBe(false);
});

test("a video that the compressor returns unchanged is refused", async () => {
  jest.mocked(VideoCompressor.compress).mockImplementation(async uri => uri);
  await expect(recordLandscapeVideo()).rejects.toMatchObject({
    reason: "unavailable"
  });
});

test("a video's size follows its thumbnail's orientation", async () => {
  expect(await recordLandscapeVideo()).toMatchObject({
    width: 1080,
    height: 1920,
    thumbnail: portraitSize
  });
});

test("a video is kept if its thumbnail fails", async () => {
  jest.mocked(createThumbnail).mockRejectedValue(new Error());
  expect(await recordLandscapeVideo()).toMatchObject({
    durationMs: 2500,
    thumbnail: null
  });
});

test("a screenshot is cropped in pixels", async () => {
  jest
    .mocked(captureScreen)
    .mockResolvedValue(fileURLToPath(createLibraryOutput("screen.png")));
  jest
    .mocked(ImageEditor.cropImage)
    .mockResolvedValue({ uri: createLibraryOutput("crop.png") });
  const screenshot = await screenCapture.captureScreen();
  const crop = await screenCapture.cropImage(screenshot, {
    x: 0.5,
    y: 0.25,
    width: 0.5,
    height: 0.5
  });
  expect(jest.mocked(ImageEditor.cropImage).mock.calls[0][1]).toMatchObject({
    offset: { x: 300, y: 200 },
    size: { width: 300, height: 400 }
  });
  expect(readPrivateFile(crop.file)).toBe("crop.png");
});

test("a failed capture is unavailable", async () => {
  jest.mocked(captureScreen).mockRejectedValue(new Error());
  await expect(screenCapture.captureScreen()).rejects.toMatchObject({
    reason: "unavailable"
  });
});
