import {
  isDriveUpload,
  type DriveUpload,
  type QueueItem
} from "@chancery/client";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useSession } from "../../../hooks";

/** Waiting, running and failed uploads, oldest first. */
export function usePendingUploads(): QueueItem<DriveUpload>[] {
  return useStore(
    useSession().sendQueue.store,
    useShallow(({ items }) => items.filter(isDriveUpload))
  );
}
