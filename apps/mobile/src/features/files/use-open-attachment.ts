import type { FormFile } from "@chancery/client";
import { getFileKind, getMimeType } from "@chancery/shared";
import { useCallback } from "react";
import { Keyboard } from "react-native";
import { useAppNavigation } from "../../navigation";
import { buildAttachmentPreviewParams } from "./preview/preview-source";

/** Returns a function that opens a file in the viewer for its type. */
export function useOpenAttachment(): (file: FormFile) => void {
  const navigation = useAppNavigation();
  return useCallback(
    file => {
      const kind = getFileKind(file.name);
      Keyboard.dismiss();
      // A TIFF is usually a scan of several pages.
      if (kind === "image" && getMimeType(file.name) !== "image/tiff") {
        navigation.navigate("PictureViewer", { files: [file] });
      } else if (kind === "video" || kind === "audio") {
        navigation.navigate("MediaPlayer", { file });
      } else {
        navigation.navigate("FilePreview", buildAttachmentPreviewParams(file));
      }
    },
    [navigation]
  );
}
