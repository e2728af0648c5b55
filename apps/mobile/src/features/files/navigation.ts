import type { FormFile } from "@chancery/client";
import type { ScreenMap } from "../../navigation";
import type { FilePreviewParams } from "./preview/preview-source";
import { FilePreviewScreen } from "./screens/FilePreviewScreen";
import { MediaPlayerScreen } from "./screens/MediaPlayerScreen";
import { PictureViewerScreen } from "./screens/PictureViewerScreen";

export type FilesParamList = {
  FilePreview: FilePreviewParams;
  MediaPlayer: { file: FormFile };
  PictureViewer: { files: FormFile[]; initialIndex?: number };
};

export const filesScreens: ScreenMap<FilesParamList> = {
  FilePreview: FilePreviewScreen,
  MediaPlayer: MediaPlayerScreen,
  PictureViewer: PictureViewerScreen
};
