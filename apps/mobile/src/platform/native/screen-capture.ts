import ImageEditor from "@react-native-community/image-editor";
import { captureScreen } from "react-native-view-shot";
import { convertRegionToPixels } from "../common/crop-region";
import { runDeviceCall } from "../device-error";
import type { LocalImage, ScreenCapture } from "../media";
import { importImage } from "./import-media";
import { privateFiles } from "./private-files";

function importScreenshot(uri: string): Promise<LocalImage> {
  return importImage(uri, "screenshot", "png");
}

export const screenCapture: ScreenCapture = {
  captureScreen: () =>
    runDeviceCall("screenshot", () =>
      captureScreen({ format: "png", result: "tmpfile" }).then(importScreenshot)
    ),
  cropImage: (image, region) =>
    runDeviceCall("screenshot", async () => {
      const { x, y, width, height } = convertRegionToPixels(region, image);
      const { uri } = await ImageEditor.cropImage(
        await privateFiles.getFileUri(image.file),
        { offset: { x, y }, size: { width, height }, format: "png" }
      );
      return importScreenshot(uri);
    })
};
