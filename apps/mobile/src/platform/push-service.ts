import type { ChatEvents, Unsubscribe } from "@chancery/client";
import type { NotificationTarget, ServerNotification } from "@chancery/shared";

/** The app applies the user's settings and mute, so a service delivers every message. */
export type PushMessage =
  | ({ type: "chatMessage" } & ChatEvents["messageReceived"])
  | { type: "show"; notification: ServerNotification }
  | { type: "dismiss"; target: NotificationTarget };

/** Delivers one signed-in user's notifications. The release entry point injects none. */
export interface PushService {
  register(): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  unregister(): Promise<void>;
}
