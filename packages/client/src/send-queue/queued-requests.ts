import type { RouteInput, RouteName } from "@chancery/shared";
import type { LocalFile } from "../adapters";
import type { ApiClient } from "../api/api-client";
import type { QueueItem } from "./queue-item";
import type { SendQueue } from "./send-queue";

export interface QueuedRequest<Name extends RouteName = RouteName> {
  route: Name;
  input: RouteInput<Name>;
}

interface NewQueuedRequest<Name extends RouteName> extends QueuedRequest<Name> {
  /** The record's client-generated id. A later request with this id replaces an unsent one. */
  id: string;
  /** `input` refers to each of these by `getAttachmentUrl(file.id)`. */
  files?: LocalFile[];
}

export function registerRequestSender(
  sendQueue: SendQueue,
  api: ApiClient
): void {
  sendQueue.registerSender<QueuedRequest>("request", ({ route, input }) =>
    api.callUntypedRoute(route, input)
  );
}

/** Queues a call to an idempotent route. */
export function enqueueRequest<Name extends RouteName>(
  sendQueue: SendQueue,
  { id, files = [], ...payload }: NewQueuedRequest<Name>
): void {
  sendQueue.enqueueItem({
    id,
    kind: "request",
    orderingKey: id,
    payload,
    files
  });
}

export function isQueuedRequest<Name extends RouteName>(
  item: QueueItem,
  route: Name
): item is QueueItem<QueuedRequest<Name>> {
  return (
    item.kind === "request" && (item.payload as QueuedRequest).route === route
  );
}
