import {
  MAX_SCHEDULED_NOTIFICATIONS,
  type LocalNotification,
  type Notifications
} from "../../../platform";

const ID_PREFIX = "event-reminder:";

interface PlannedReminder {
  notification: LocalNotification;
  showAt: Date;
}

/** The id includes the time, so that moving an event cancels its old reminder. */
export function getReminderId(recordId: string, showAt: Date): string {
  return `${ID_PREFIX}${recordId}:${showAt.getTime()}`;
}

/** Keeps the phone's scheduled reminders equal to the earliest of a list. Calls run one at a time. */
export class ReminderScheduler {
  private readonly notifications: Notifications;
  /** Avoids a native call for each unchanged reminder. */
  private contentById = new Map<string, string>();
  private lastRun: Promise<unknown> = Promise.resolve();

  constructor(notifications: Notifications) {
    this.notifications = notifications;
  }

  /** `reminders` is sorted by `showAt`. */
  setReminders(reminders: PlannedReminder[]): Promise<void> {
    const run = this.lastRun.then(() => this.reconcileReminders(reminders));
    this.lastRun = run.catch(() => undefined);
    return run;
  }

  private async reconcileReminders(
    reminders: PlannedReminder[]
  ): Promise<void> {
    const allIds = await this.notifications.listScheduledIds();
    const scheduledIds = allIds.filter(id => id.startsWith(ID_PREFIX));
    const capacity =
      MAX_SCHEDULED_NOTIFICATIONS - (allIds.length - scheduledIds.length);
    const now = new Date();
    // A past reminder that is still scheduled keeps its slot: Android delivers inexact alarms late.
    const keptReminders = reminders
      .filter(
        ({ notification, showAt }) =>
          showAt > now || scheduledIds.includes(notification.id)
      )
      .slice(0, capacity);
    const keptIds = new Set(
      keptReminders.map(({ notification }) => notification.id)
    );
    for (const id of scheduledIds) {
      if (!keptIds.has(id)) await this.notifications.cancelNotification(id);
    }

    const contentById = new Map<string, string>();
    for (const { notification, showAt } of keptReminders) {
      if (showAt <= now) continue;
      const { id } = notification;
      const content = JSON.stringify(notification);
      if (!scheduledIds.includes(id) || this.contentById.get(id) !== content) {
        await this.notifications.scheduleNotification(notification, showAt);
      }
      contentById.set(id, content);
    }
    this.contentById = contentById;
  }
}
