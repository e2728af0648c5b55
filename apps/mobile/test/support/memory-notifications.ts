import type { NotificationTarget } from "@chancery/shared";
import {
  DeviceError,
  type LocalNotification,
  type Notifications
} from "../../src/platform";
import { TapDispatcher } from "../../src/platform/common/tap-dispatcher";

export class MemoryNotifications implements Notifications {
  readonly shownById = new Map<string, LocalNotification>();
  readonly scheduledById = new Map<
    string,
    LocalNotification & { showAt: Date }
  >();
  readonly taps = new TapDispatcher();
  isPermitted = true;
  badgeCount = 0;

  async hasPermission() {
    return this.isPermitted;
  }

  async requestPermission() {
    if (!this.isPermitted) throw new DeviceError("notifications", "denied");
  }

  async showNotification(notification: LocalNotification) {
    this.shownById.set(notification.id, notification);
  }

  async scheduleNotification(notification: LocalNotification, showAt: Date) {
    this.scheduledById.set(notification.id, { ...notification, showAt });
  }

  async listScheduledIds() {
    return [...this.scheduledById.keys()];
  }

  async cancelNotification(id: string) {
    this.shownById.delete(id);
    this.scheduledById.delete(id);
  }

  async cancelAllNotifications() {
    this.shownById.clear();
    this.scheduledById.clear();
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void) {
    return this.taps.subscribe(listener);
  }

  async setBadgeCount(count: number) {
    this.badgeCount = count;
  }
}
