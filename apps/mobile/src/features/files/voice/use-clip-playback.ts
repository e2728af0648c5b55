import type { FormFile } from "@chancery/client";
import { useCallback, useEffect, useRef, useState } from "react";
import { useOnBlurOrLock, useSession } from "../../../hooks";
import { usePlatform } from "../../../platform";

type PlaybackState =
  { status: "stopped" | "loading" } | { status: "playing"; positionMs: number };

interface ClipPlayback {
  state: PlaybackState;
  togglePlayback: () => Promise<void>;
}

export function useClipPlayback(file: FormFile): ClipPlayback {
  const { fileCache } = useSession();
  const { audioPlayer } = usePlatform();
  const [state, setState] = useState<PlaybackState>({ status: "stopped" });
  const controllerRef = useRef<AbortController | null>(null);

  const stopPlayback = useCallback(() => {
    if (!controllerRef.current) return;
    controllerRef.current.abort();
    controllerRef.current = null;
    setState({ status: "stopped" });
  }, []);
  // A list may recycle the component for another file.
  useEffect(() => stopPlayback, [file.id, stopPlayback]);
  useOnBlurOrLock(stopPlayback);

  async function togglePlayback(): Promise<void> {
    if (controllerRef.current) return stopPlayback();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (positionMs: number): void => {
      if (!signal.aborted) setState({ status: "playing", positionMs });
    };
    setState({ status: "loading" });
    try {
      const localFile = await fileCache.fetchFile(file);
      if (signal.aborted) return;
      onProgress(0);
      await audioPlayer.playFile(localFile, { signal, onProgress });
    } finally {
      if (!signal.aborted) stopPlayback();
    }
  }

  return { state, togglePlayback };
}
