import type { FormFile, UploadState } from "@chancery/client";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { useIsOnline, useSession } from "../../../hooks";

interface DraftUpload {
  /** "waiting" means that the phone is offline. */
  state:
    | Exclude<UploadState, { status: "uploaded" }>
    | { status: "uploaded" | "waiting" };
  retryUpload: () => void;
}

/** Uploads `file`, if it is local, whenever the phone is online. The upload outlives the component. */
export function useDraftUpload(file: FormFile): DraftUpload {
  const { uploads } = useSession();
  const isOnline = useIsOnline();
  const state = useStore(uploads.store, states => states[file.id]);
  const isLocal = file.url === undefined;

  // A failure is reported through `state`.
  const retryUpload = (): void =>
    void Promise.allSettled([uploads.uploadFiles([file])]);
  const startUpload = useEffectEvent(retryUpload);
  useEffect(() => {
    if (isLocal && isOnline) startUpload();
  }, [file.id, isLocal, isOnline]);

  if (!isLocal || state?.status === "uploaded") {
    return { state: { status: "uploaded" }, retryUpload };
  }
  if (!isOnline) return { state: { status: "waiting" }, retryUpload };
  return { state: state ?? { status: "uploading", progress: 0 }, retryUpload };
}
