import { NOTIFICATION_CATEGORIES } from "@chancery/shared";
import notifee, {
  EventType,
  type Event,
  type Notification
} from "@notifee/react-native";
import { Platform } from "react-native";
import { z } from "zod";
import { TapDispatcher } from "../common/tap-dispatcher";

// A scheduled notification can outlive the version of the app that wrote it.
const targetSchema = z.object({
  category: z.enum(NOTIFICATION_CATEGORIES),
  recordId: z.string()
});

/** Call it while the entry point loads: Notifee needs its background handler before the first render. */
export function listenForNotificationTaps(): TapDispatcher {
  const taps = new TapDispatcher();

  function dispatchTap(notification: Notification | undefined): void {
    const { data: target } = targetSchema.safeParse(notification?.data);
    if (target) taps.dispatchTap(target);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) dispatchTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  // iOS reports the tap that launched the app as an ordinary event.
  if (Platform.OS === "android") {
    void notifee
      .getInitialNotification()
      .then(initial => dispatchTap(initial?.notification));
  }
  return taps;
}
