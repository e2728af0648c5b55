import { createId } from "@chancery/client";
import {
  buildRouteUrl,
  getMimeType,
  routes,
  type RouteInput,
  type RouteName
} from "@chancery/shared";
import { usePlatform } from "../platform";
import { useSession } from "./use-session";

type ShareExport = <Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  fileName: string
) => Promise<void>;

/** Returns a function that downloads a file made by the server and opens the share sheet. The app keeps no copy. */
export function useShareExport(): ShareExport {
  const { api } = useSession();
  const { files, shareSheet } = usePlatform();
  return async (name, input: object, fileName) => {
    // The size is unknown before the download, and only progress reports read it.
    const file = {
      id: createId(),
      name: fileName,
      mime: getMimeType(fileName),
      size: 0
    };
    try {
      await api.downloadFile(buildRouteUrl(routes[name], input), file);
      await shareSheet.shareFile(file);
    } finally {
      await files.deleteFile(file);
    }
  };
}
