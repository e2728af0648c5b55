import { runDeviceCall, type ScreenCapture } from "@chancery/mobile/platform";
import {
  convertRegionToPixels,
  createTimestampedName,
  replaceExtension
} from "@chancery/mobile/platform/common";
import { toCanvas } from "html-to-image";
import { getRootElement } from "../root-element";
import type { BrowserFiles } from "./browser-files";
import { importBitmap } from "./import-bitmap";

export function createScreenCapture(files: BrowserFiles): ScreenCapture {
  return {
    captureScreen: () =>
      runDeviceCall("screenshot", async () => {
        const canvas = await toCanvas(getRootElement(), { skipFonts: true });
        return importBitmap(
          files,
          await createImageBitmap(canvas),
          createTimestampedName("screenshot", "png")
        );
      }),
    cropImage: (image, region) =>
      runDeviceCall("screenshot", async () => {
        const { x, y, width, height } = convertRegionToPixels(region, image);
        const blob = await files.readBlob(image.file);
        return importBitmap(
          files,
          await createImageBitmap(blob, x, y, width, height),
          replaceExtension(image.file.name, "png")
        );
      })
  };
}
