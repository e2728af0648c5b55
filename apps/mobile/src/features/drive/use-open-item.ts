import { createId, type RemoteFile } from "@chancery/client";
import {
  buildRouteUrl,
  driveRoutes,
  getFileKind,
  type DriveItem
} from "@chancery/shared";
import { Keyboard } from "react-native";
import { useAppNavigation } from "../../navigation";

/** The id is new each time, so a download always reaches the server, which checks and records it. */
export function createRemoteFile({
  id,
  name,
  size,
  mime
}: DriveItem): RemoteFile {
  const url = buildRouteUrl(driveRoutes.getDriveContent, { params: { id } });
  return { id: `drive-${createId()}`, url, name, size, mime };
}

/** Returns a function that opens a folder, or a file in the viewer for its type. */
export function useOpenItem(): (
  item: DriveItem,
  initialPageNumber?: number
) => void {
  const navigation = useAppNavigation();
  return (item, initialPageNumber) => {
    const canDownload = item.permissions.download;
    const isPlayable = ["video", "audio"].includes(getFileKind(item.name));
    Keyboard.dismiss();
    if (item.isFolder) {
      navigation.push("DriveFolder", { folderId: item.id });
    } else if (isPlayable && canDownload) {
      navigation.navigate("MediaPlayer", { file: createRemoteFile(item) });
    } else {
      navigation.navigate("FilePreview", {
        file: createRemoteFile(item),
        source: { route: "getDrivePreview", id: item.id },
        canDownload,
        initialPageNumber
      });
    }
  };
}
