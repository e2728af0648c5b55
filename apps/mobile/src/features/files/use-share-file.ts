import type { FormFile } from "@chancery/client";
import { useCallback } from "react";
import { useSession } from "../../hooks";
import { usePlatform } from "../../platform";

/** Returns a function that downloads a file and opens the system's share sheet, which can also save it. */
export function useShareFile(): (file: FormFile) => Promise<void> {
  const { fileCache } = useSession();
  const { shareSheet } = usePlatform();
  return useCallback(
    async file => shareSheet.shareFile(await fileCache.fetchFile(file)),
    [fileCache, shareSheet]
  );
}
