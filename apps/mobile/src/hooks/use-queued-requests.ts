import {
  isQueuedRequest,
  type QueuedRequest,
  type QueueItem
} from "@chancery/client";
import type { RouteName } from "@chancery/shared";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useSession } from "./use-session";

/** The queued and failed calls to `route`, oldest first. */
export function useQueuedRequests<Name extends RouteName>(
  route: Name
): QueueItem<QueuedRequest<Name>>[] {
  return useStore(
    useSession().sendQueue.store,
    useShallow(({ items }) =>
      items.filter(item => isQueuedRequest(item, route))
    )
  );
}
