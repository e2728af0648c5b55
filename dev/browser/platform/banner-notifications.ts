import type { Unsubscribe } from "@chancery/client";
import type {
  LocalNotification,
  Notifications
} from "@chancery/mobile/platform";
import { TapDispatcher } from "@chancery/mobile/platform/common";
import type { NotificationTarget } from "@chancery/shared";

const BANNER_DURATION_MS = 8000;
const SCHEDULE_POLL_INTERVAL_MS = 1000;

function createTextElement(tagName: string, text: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent: text });
}

/** Shows notifications inside the tab, since system notifications would not tell two signed-in tabs apart. */
export class BannerNotifications implements Notifications {
  private readonly appTitle = document.title;
  private readonly tray = document.createElement("section");
  private readonly taps = new TapDispatcher();
  private readonly scheduledById = new Map<
    string,
    { notification: LocalNotification; showAt: Date }
  >();

  constructor() {
    this.tray.className = "notification-tray";
    this.tray.ariaLabel = "System notifications";
    this.tray.ariaLive = "polite";
    document.body.append(this.tray);
    setInterval(() => this.showDueNotifications(), SCHEDULE_POLL_INTERVAL_MS);
  }

  hasPermission(): Promise<boolean> {
    return Promise.resolve(true);
  }

  requestPermission(): Promise<void> {
    return Promise.resolve();
  }

  showNotification({
    id,
    title,
    body,
    target
  }: LocalNotification): Promise<void> {
    this.removeNotification(id);
    const banner = document.createElement("button");
    banner.name = id;
    banner.append(
      createTextElement("strong", title),
      createTextElement("span", body)
    );
    banner.onclick = () => {
      banner.remove();
      this.taps.dispatchTap(target);
    };
    this.tray.prepend(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    return Promise.resolve();
  }

  scheduleNotification(
    notification: LocalNotification,
    showAt: Date
  ): Promise<void> {
    this.scheduledById.set(notification.id, { notification, showAt });
    return Promise.resolve(this.showDueNotifications());
  }

  listScheduledIds(): Promise<string[]> {
    return Promise.resolve([...this.scheduledById.keys()]);
  }

  cancelNotification(id: string): Promise<void> {
    return Promise.resolve(this.removeNotification(id));
  }

  cancelAllNotifications(): Promise<void> {
    this.scheduledById.clear();
    return Promise.resolve(this.tray.replaceChildren());
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe {
    return this.taps.subscribe(listener);
  }

  setBadgeCount(count: number): Promise<void> {
    document.title = count > 0 ? `(${count}) ${this.appTitle}` : this.appTitle;
    return Promise.resolve();
  }

  private removeNotification(id: string): void {
    this.scheduledById.delete(id);
    this.tray.children.namedItem(id)?.remove();
  }

  private showDueNotifications(): void {
    for (const { notification, showAt } of this.scheduledById.values()) {
      if (showAt.getTime() <= Date.now()) {
        void this.showNotification(notification);
      }
    }
  }
}
