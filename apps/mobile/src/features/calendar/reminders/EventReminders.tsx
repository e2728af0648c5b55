import { formatEventRecordId } from "@chancery/shared";
import { useEffect, useState } from "react";
import { useApiQuery, useConnection } from "../../../hooks";
import { useFormatters } from "../../../i18n";
import { usePlatform } from "../../../platform";
import {
  useNotificationBuilder,
  useNotificationPermission
} from "../../notifications";
import { getReminderId, ReminderScheduler } from "./reminder-scheduler";

/** Schedules the user's next reminders on the phone, and advances that window after every fetch. */
export function EventReminders(): null {
  const buildNotification = useNotificationBuilder();
  const { isPermitted } = useNotificationPermission();
  const { formatDateTime } = useFormatters();
  const { notifications, crashReporter } = usePlatform();
  const { sessionManager } = useConnection();
  const [scheduler] = useState(() => new ReminderScheduler(notifications));
  // A failed fetch counts too, so the window also advances when the app is opened offline.
  const { data, dataUpdatedAt, errorUpdatedAt } = useApiQuery(
    "listEventReminders",
    {},
    { isBackground: true }
  );

  useEffect(() => {
    if (!data || isPermitted === undefined) return;
    const reminders = data.items.flatMap(reminder => {
      const recordId = formatEventRecordId(reminder);
      const showAt = new Date(reminder.remindAt);
      const notification = buildNotification({
        id: getReminderId(recordId, showAt),
        title: reminder.title,
        body: [formatDateTime(reminder.start), reminder.location]
          .filter(Boolean)
          .join(" · "),
        target: { category: "calendar", recordId }
      });
      return notification && isPermitted ? [{ notification, showAt }] : [];
    });
    scheduler
      .setReminders(reminders)
      .catch(error => crashReporter.reportError(error));
  }, [
    scheduler,
    data,
    dataUpdatedAt,
    errorUpdatedAt,
    isPermitted,
    buildNotification,
    formatDateTime,
    crashReporter
  ]);

  useEffect(
    () => () => {
      // Android also unmounts the app when its activity closes, and reminders must outlive that.
      if (sessionManager.store.getState().status === "signedOut") {
        scheduler
          .setReminders([])
          .catch(error => crashReporter.reportError(error));
      }
    },
    [scheduler, sessionManager, crashReporter]
  );

  return null;
}
