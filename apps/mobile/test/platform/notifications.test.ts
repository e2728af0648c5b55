import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType
} from "@notifee/react-native";
import { Platform } from "react-native";
import { listenForNotificationTaps } from "../../src/platform/native/notification-taps";
import { createNotifications } from "../../src/platform/native/notifications";

jest.mock("@notifee/react-native", () => ({
  cancelNotification: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(async () => ({ android: {} })),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
  AndroidImportance: { HIGH: 4 },
  AndroidNotificationSetting: { DISABLED: 0, ENABLED: 1 },
  AndroidVisibility: { PRIVATE: 0 },
  AuthorizationStatus: { DENIED: 0, AUTHORIZED: 1 },
  EventType: { PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 }
}));

const library = jest.mocked(notifee);
const target = { category: "chat" as const, recordId: "conversation-id" };
const notification = {
  id: "id",
  title: "Title",
  body: "Body",
  target,
  categoryName: "Chats"
};
const tomorrow = new Date(Date.now() + 24 * 60 * 60 * 1000);

function launchApp() {
  return createNotifications(listenForNotificationTaps());
}

function pressNotification(data: object) {
  const [handleEvent] = library.onBackgroundEvent.mock.lastCall;
  return handleEvent({
    type: EventType.PRESS,
    detail: { notification: { data } }
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getInitialNotification.mockResolvedValue(null);
});

test("a refused permission is denied", async () => {
  library.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED
  });
  await expect(launchApp().requestPermission()).rejects.toMatchObject({
    reason: "denied"
  });
});

test("a cancellation does not overtake the notification that it removes", async () => {
  const notifications = launchApp();
  await Promise.all([
    notifications.showNotification(notification),
    notifications.cancelNotification(notification.id)
  ]);
  const [displayOrder] = library.displayNotification.mock.invocationCallOrder;
  const [cancelOrder] = library.cancelNotification.mock.invocationCallOrder;
  expect(cancelOrder).toBeGreaterThan(displayOrder);
});

test("markup in a message stays text", async () => {
  await launchApp().showNotification({ ...notification, body: "<b>R&D" });
  expect(library.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({ android: "&lt;b&gt;R&amp;D", ios: "<b>R&D" })
  );
});

test.each([
  [
    AndroidNotificationSetting.ENABLED,
    AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
  ],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE]
])("the alarm setting %i schedules the alarm type %i", async (alarm, type) => {
  library.getNotificationSettings.mockResolvedValueOnce({ android: { alarm } });
  await launchApp().scheduleNotification(notification, tomorrow);
  expect(library.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: tomorrow.getTime(),
    alarmManager: { type }
  });
});

test("a notification scheduled in the past is shown at once", async () => {
  await launchApp().scheduleNotification(notification, new Date(0));
  expect(library.displayNotification).toHaveBeenCalledTimes(1);
});

test("a tap before the first render reaches only the first subscriber", async () => {
  const notifications = launchApp();
  await notifications.showNotification(notification);
  await pressNotification(library.displayNotification.mock.lastCall[0].data);
  const listener = jest.fn();
  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[target]]);
});

test("a tap without a valid target is ignored", async () => {
  const listener = jest.fn();
  launchApp().subscribeToTaps(listener);
  await pressNotification({ category: "unknown" });
  expect(listener).not.toHaveBeenCalled();
});

test("the tap that launched the app is delivered", async () => {
  library.getInitialNotification.mockResolvedValue({
    notification: { data: target }
  });
  const notifications = launchApp();
  if (Platform.OS === "ios") await pressNotification(target);
  expect(await new Promise(notifications.subscribeToTaps)).toEqual(target);
});
