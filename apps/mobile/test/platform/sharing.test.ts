import {
  createPrivateFile,
  setPermissionStatus
} from "./support/native-device";
import { readdirSync } from "node:fs";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";
import { CameraRoll } from "@react-native-camera-roll/camera-roll";
import { Platform } from "react-native";
import Share from "react-native-share";
import { cameraRoll } from "../../src/platform/native/camera-roll";
import { shareSheet } from "../../src/platform/native/share-sheet";

jest.mock("@react-native-camera-roll/camera-roll", () => ({
  CameraRoll: { saveAsset: jest.fn(async () => ({})) }
}));
jest.mock("react-native-share", () => ({
  open: jest.fn(async () => ({ success: true }))
}));

test.each([
  ["预算 #2 100%.xlsx", "预算 #2 100%.xlsx"],
  ["../../tokens.txt", ".._.._tokens.txt"],
  ["..", "_"],
  [`${"文".repeat(200)}.pdf`, `${"文".repeat(59)}.pdf`]
])(
  "a shared file keeps a safe form of its name (%#)",
  async (name, expectedName) => {
    await shareSheet.shareFile(await createPrivateFile(name));
    const [{ url }] = jest.mocked(Share.open).mock.calls[0];
    expect(readdirSync(dirname(fileURLToPath(url)))).toEqual([expectedName]);
  }
);

test("closing the share sheet is a cancellation", async () => {
  jest.mocked(Share.open).mockResolvedValueOnce({ success: false });
  await expect(shareSheet.shareText("text")).rejects.toMatchObject({
    reason: "cancelled"
  });
});

test("a video is saved as a video", async () => {
  await cameraRoll.saveFile({
    ...(await createPrivateFile("a.mp4")),
    mime: "video/mp4"
  });
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\.mp4$/),
    { type: "video" }
  );
});

test("a save that iOS cannot read back has succeeded", async () => {
  jest.mocked(CameraRoll.saveAsset).mockRejectedValueOnce({
    code: "E_UNABLE_TO_SAVE",
    domain: "RCTErrorDomain"
  });
  await expect(
    cameraRoll.saveFile(await createPrivateFile())
  ).resolves.toBeUndefined();
});

test("a save that the photo library refuses has failed", async () => {
  jest.mocked(CameraRoll.saveAsset).mockRejectedValueOnce({
    code: "E_UNABLE_TO_SAVE",
    domain: "PHPhotosErrorDomain"
  });
  await expect(
    cameraRoll.saveFile(await createPrivateFile())
  ).rejects.toMatchObject({ reason: "unavailable" });
});

test("saving needs permission on iOS and on Android 9", async () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValueOnce(28);
  setPermissionStatus("blocked");
  await expect(
    cameraRoll.saveFile(await createPrivateFile())
  ).rejects.toMatchObject({ ability: "photos", reason: "denied" });
});
