import { SerialTasks } from "@chancery/client";
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings
} from "@notifee/react-native";
import { Platform } from "react-native";
import type { TapDispatcher } from "../common/tap-dispatcher";
import { DeviceError, runDeviceCall } from "../device-error";
import type { LocalNotification, Notifications } from "../notifications";
import { trackSystemActivity } from "./system-activity";

/** Notifee throws if a trigger's time has passed by the time that it validates it. */
const MIN_SCHEDULE_DELAY_MS = 1000;

/** On Android, Notifee renders titles and bodies as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== "android") return text;
  return text
    .replace(/&/g, "&amp;")
    .replace(/</g, "&lt;")
    .replace(/>/g, "&gt;");
}

async function prepareNotification({
  id,
  title,
  body,
  target,
  categoryName
}: LocalNotification): Promise<Notification> {
  // Creating a channel again only renames it, which follows a change of language.
  await notifee.createChannel({
    id: target.category,
    name: categoryName,
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
    sound: "default"
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { ...target },
    android: {
      channelId: target.category,
      smallIcon: "ic_notification",
      pressAction: { id: "default" }
    },
    ios: { sound: "default", threadId: target.category }
  };
}

async function showNotification(content: LocalNotification): Promise<void> {
  await notifee.displayNotification(await prepareNotification(content));
}

/** Android silently drops an exact alarm unless the user has allowed them. */
async function getAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function scheduleNotification(
  content: LocalNotification,
  showAt: Date
): Promise<void> {
  const notification = await prepareNotification(content);
  const alarmManager = { type: await getAlarmType() };
  const timestamp = showAt.getTime();
  if (timestamp < Date.now() + MIN_SCHEDULE_DELAY_MS) {
    await notifee.displayNotification(notification);
  } else {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager
    });
  }
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function requestPermission(): Promise<void> {
  const settings = await trackSystemActivity(() => notifee.requestPermission());
  if (!isAuthorized(settings)) throw new DeviceError("notifications", "denied");
}

function callNotifee<Result>(call: () => Promise<Result>): Promise<Result> {
  return runDeviceCall("notifications", call);
}

export function createNotifications(taps: TapDispatcher): Notifications {
  // Showing takes several native calls, and a later cancellation must not overtake them.
  const changes = new SerialTasks();
  const queueChange = (change: () => Promise<void>): Promise<void> =>
    changes.runTask(() => callNotifee(change));
  return {
    hasPermission: () =>
      callNotifee(() => notifee.getNotificationSettings().then(isAuthorized)),
    requestPermission: () => callNotifee(requestPermission),
    showNotification: content => queueChange(() => showNotification(content)),
    scheduleNotification: (content, showAt) =>
      queueChange(() => scheduleNotification(content, showAt)),
    listScheduledIds: () =>
      callNotifee(() => notifee.getTriggerNotificationIds()),
    cancelNotification: id => queueChange(() => notifee.cancelNotification(id)),
    cancelAllNotifications: () =>
      queueChange(() => notifee.cancelAllNotifications()),
    subscribeToTaps: listener => taps.subscribe(listener),
    setBadgeCount: count => callNotifee(() => notifee.setBadgeCount(count))
  };
}
