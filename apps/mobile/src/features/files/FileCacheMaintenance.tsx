import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import {
  getApiQueryKey,
  getCachedFileQueryKey,
  subscribeToAppState,
  useSession
} from "../../hooks";
import { usePlatform } from "../../platform";
import { pruneFiles } from "./prune-files";

/** Bounds the cache at launch and on each return to the app, and takes recalled files off the screen. */
export function FileCacheMaintenance(): null {
  const { fileCache, stores } = useSession();
  const { files, crashReporter } = usePlatform();
  const queryClient = useQueryClient();

  useEffect(() => {
    function startPruning(): void {
      pruneFiles(files, stores.unsent).catch(error =>
        crashReporter.reportError(error)
      );
    }
    startPruning();
    return subscribeToAppState(state => {
      if (state === "active") startPruning();
    });
  }, [files, stores, crashReporter]);

  useEffect(
    () =>
      fileCache.events.subscribe("evicted", ({ fileId }) => {
        const previewKey = getApiQueryKey("getAttachmentPreview", {
          params: { id: fileId }
        });
        for (const queryKey of [getCachedFileQueryKey(fileId), previewKey]) {
          void queryClient.resetQueries({ queryKey });
        }
      }),
    [fileCache, queryClient]
  );

  return null;
}
