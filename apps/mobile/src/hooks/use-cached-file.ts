import type { FormFile, LocalFile } from "@chancery/client";
import type { ThumbnailSize } from "@chancery/shared";
import {
  useQuery,
  type QueryKey,
  type UseQueryResult
} from "@tanstack/react-query";
import { useStore } from "zustand";
import { usePlatform } from "../platform";
import { getApiQueryKey } from "../session/query-client";
import { useSession } from "./use-session";

interface CachedFile {
  file: LocalFile;
  /** For `<Image>`. */
  uri: string;
}

/** An API key, so that a reconnect retries a failed download as it does any other query. */
export function getCachedFileQueryKey(fileId: string): QueryKey {
  return getApiQueryKey("getAttachmentContent", { params: { id: fileId } });
}

/** This phone's copy of `file`, or of its thumbnail, downloaded if necessary. */
export function useCachedFile(
  file: FormFile,
  thumbnailSize?: ThumbnailSize
): UseQueryResult<CachedFile> {
  const { fileCache } = useSession();
  const { files } = usePlatform();
  return useQuery({
    queryKey: [...getCachedFileQueryKey(file.id), thumbnailSize],
    staleTime: Infinity,
    queryFn: async () => {
      const localFile = await (thumbnailSize
        ? fileCache.fetchThumbnail(file, thumbnailSize)
        : fileCache.fetchFile(file));
      return { file: localFile, uri: await files.getFileUri(localFile) };
    }
  });
}

/** From 0 to 1, or undefined unless the file is being downloaded. */
export function useDownloadProgress(fileId: string): number | undefined {
  return useStore(
    useSession().fileCache.progressStore,
    progress => progress[fileId]
  );
}
