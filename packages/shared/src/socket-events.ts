import { z } from "zod";
import { chatClientEventSchemas, type ChatServerEvents } from "./chat";
import type {
  ErrorCode,
  ErrorDetails,
  NotificationTarget,
  ServerNotification
} from "./core";
import type { User } from "./directory";
import type { Topic } from "./route-table";

export const SOCKET_PATH = "/ws";
export const MAX_FRAME_BYTES = 256 * 1024;
export const HEARTBEAT_INTERVAL_MS = 25_000;

export const SocketCloseCode = {
  serverShutdown: 1001,
  serverError: 1011,
  /** The token was refused or the session ended. Refresh the token before reconnecting. */
  unauthorized: 4401,
  authenticationTimeout: 4408
} as const;

export const clientEventSchemas = {
  "session.open": z.object({ token: z.string().max(2000) }),
  "session.ping": z.object({}),
  ...chatClientEventSchemas
};

export type ClientEventType = keyof typeof clientEventSchemas;
export type ClientEvents = {
  [Type in ClientEventType]: z.input<(typeof clientEventSchemas)[Type]>;
};

export interface ServerEvents extends ChatServerEvents {
  "session.ready": { serverTime: string };
  "session.pong": { serverTime: string };
  /** Live events may have been lost; the client catches up as it does after a reconnect. */
  "session.resync": Record<string, never>;
  /** Cached responses of this topic's routes are stale. */
  "topic.change": { topic: Topic };
  /** A user has changed their avatar. */
  "user.update": Pick<User, "id" | "avatarUrl">;
  "notification.show": ServerNotification;
  "notification.dismiss": NotificationTarget;
  /** `status` is the HTTP equivalent: 429 and 5xx may be retried, other values are final. */
  error: {
    status: number;
    code: ErrorCode;
    message: string;
    id?: string;
  } & ErrorDetails;
}

type Frame<Events> = {
  [Type in keyof Events]: { type: Type; data: Events[Type] };
}[keyof Events];
export type ClientFrame = Frame<ClientEvents>;
export type ServerFrame = Frame<ServerEvents>;
