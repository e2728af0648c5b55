import type { ChatEvents, UserSession } from "@chancery/client";
import {
  getConversationTitle,
  type ServerNotification
} from "@chancery/shared";
import type { TFunction } from "i18next";
import type { LocalNotification } from "../../platform";
import { describeMessage } from "../chat";

export type NotificationText = Pick<LocalNotification, "title" | "body">;

export function formatServerNotification(
  t: TFunction,
  { template, params }: ServerNotification
): NotificationText {
  // `replace` keeps a param such as `context` or `ns` from being read as an option.
  return {
    title: t(`notifications.${template}.title`, { replace: params }),
    body: t(`notifications.${template}.body`, { replace: params })
  };
}

export function formatChatNotification(
  t: TFunction,
  { chat, userId }: UserSession,
  { message, conversation }: ChatEvents["messageReceived"]
): NotificationText {
  const peopleById = chat.peopleStore.getState();
  const name =
    peopleById[message.senderId]?.name ?? t("chatScreens.unknownPerson");
  const text = describeMessage(t, message, peopleById, userId);
  if (conversation.type === "direct") return { title: name, body: text };
  const bodyKey = message.mentionIds?.includes(userId)
    ? "profile.notifications.mention"
    : "profile.notifications.groupMessage";
  return {
    title: getConversationTitle(conversation, peopleById),
    body: t(bodyKey, { name, text })
  };
}
