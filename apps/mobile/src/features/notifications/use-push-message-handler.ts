import type { ChatEvents } from "@chancery/client";
import type { NotificationTarget } from "@chancery/shared";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../hooks";
import { usePlatform, type PushMessage } from "../../platform";
import { useChatVisibility } from "../chat";
import { ChatNotificationTracker } from "./chat-notification-tracker";
import { getNotificationId } from "./notification-id";
import {
  formatChatNotification,
  formatServerNotification,
  type NotificationText
} from "./notification-text";
import { useNotificationBuilder } from "./use-notification-builder";

/** Cancels a chat's notification once its message is no longer unread. */
function useChatNotificationTracker(): ChatNotificationTracker {
  const session = useSession();
  const { notifications, crashReporter } = usePlatform();
  const [tracker] = useState(() => new ChatNotificationTracker(session));
  useEffect(
    () =>
      tracker.subscribeToObsoleteRecords(recordId => {
        notifications
          .cancelNotification(getNotificationId({ category: "chat", recordId }))
          .catch(error => crashReporter.reportError(error));
      }),
    [tracker, notifications, crashReporter]
  );
  return tracker;
}

/** Returns the function that decides what a `PushService` message shows or removes. */
export function usePushMessageHandler(): (
  pushMessage: PushMessage
) => Promise<void> {
  const { t } = useTranslation();
  const session = useSession();
  const { notifications } = usePlatform();
  const visibility = useChatVisibility();
  const buildNotification = useNotificationBuilder();
  const tracker = useChatNotificationTracker();

  async function showNotification(
    target: NotificationTarget,
    text: NotificationText
  ): Promise<void> {
    const id = getNotificationId(target);
    const notification = buildNotification({ id, target, ...text });
    if (notification) await notifications.showNotification(notification);
  }

  async function showChatMessage(
    event: ChatEvents["messageReceived"]
  ): Promise<void> {
    const { message, conversation } = event;
    const isMention = message.mentionIds?.includes(session.userId);
    if (conversation.isMuted && !isMention) return;
    if (conversation.id === visibility.getState().visibleConversationId) return;
    tracker.trackMessage(message);
    // Catch-up delivers a batch in one tick. After yielding, only its newest message is still tracked.
    await Promise.resolve();
    if (!tracker.isTracked(message)) return;
    await showNotification(
      { category: "chat", recordId: conversation.id },
      formatChatNotification(t, session, event)
    );
  }

  return pushMessage => {
    switch (pushMessage.type) {
      case "chatMessage":
        return showChatMessage(pushMessage);
      case "show":
        return showNotification(
          pushMessage.notification.target,
          formatServerNotification(t, pushMessage.notification)
        );
      case "dismiss":
        return notifications.cancelNotification(
          getNotificationId(pushMessage.target)
        );
    }
  };
}
