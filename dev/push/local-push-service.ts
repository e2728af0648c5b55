import {
  EventEmitter,
  type Unsubscribe,
  type UserSession
} from "@chancery/client";
import type { PushMessage, PushService } from "@chancery/mobile/platform";

/** Delivers the events of the session's open socket, so it cannot reach a suspended or closed app. */
export function createLocalPushService({
  chat,
  realtime
}: UserSession): PushService {
  const events = new EventEmitter<{ message: PushMessage }>();
  let subscriptions: Unsubscribe[] = [];

  return {
    register() {
      subscriptions = [
        chat.events.subscribe("messageReceived", event =>
          events.emit("message", { type: "chatMessage", ...event })
        ),
        realtime.events.subscribe("notification.show", notification =>
          events.emit("message", { type: "show", notification })
        ),
        realtime.events.subscribe("notification.dismiss", target =>
          events.emit("message", { type: "dismiss", target })
        )
      ];
      return Promise.resolve();
    },
    onMessage: handler => events.subscribe("message", handler),
    unregister() {
      for (const unsubscribe of subscriptions) unsubscribe();
      return Promise.resolve();
    }
  };
}
