import type { LocalFile } from "@chancery/client";
import { useEffect, useEffectEvent, useState } from "react";
import { usePlatform } from "../PlatformProvider";

/** Returns undefined until the URI of `file` is known. */
export function useFileUri(
  { id, name, size, mime }: LocalFile,
  onError: () => void
): string | undefined {
  const { files } = usePlatform();
  const [resolved, setResolved] = useState<{ id: string; uri: string }>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    files.getFileUri({ id, name, size, mime }).then(
      uri => isCurrent && setResolved({ id, uri }),
      () => isCurrent && reportError()
    );
    return () => {
      isCurrent = false;
    };
  }, [files, id, name, size, mime]);

  return resolved?.id === id ? resolved.uri : undefined;
}
