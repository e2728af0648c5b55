import {
  getMessageText,
  type Message,
  type MessageKind,
  type MessageQuote
} from "@chancery/shared";
import type { TFunction } from "i18next";
import { collapseWhitespace } from "../../i18n";
import { isVideoMessage } from "./message-attachments";
import type { PeopleById } from "./use-chat-records";

const MAX_LISTED_NAMES = 5;

export function getPersonName(
  t: TFunction,
  peopleById: PeopleById,
  id: string
): string {
  return peopleById[id]?.name ?? t("chatScreens.unknownPerson");
}

function describeSystemLine(
  t: TFunction,
  { senderId, system }: Message,
  peopleById: PeopleById,
  userId: string
): string {
  const perspective = senderId === userId ? "own" : "other";
  const actor = getPersonName(t, peopleById, senderId);

  function formatNames(ids: string[]): string {
    const names = ids
      .slice(0, MAX_LISTED_NAMES)
      .map(id =>
        id === userId
          ? t("chatScreens.system.you")
          : getPersonName(t, peopleById, id)
      )
      .join(t("chatScreens.system.nameSeparator"));
    const count = ids.length - MAX_LISTED_NAMES;
    return count > 0
      ? t("chatScreens.system.namesAndMore", { names, count })
      : names;
  }

  function formatTarget(): string {
    if (system?.type === "group_renamed") return system.name;
    if (system?.type === "members_added") return formatNames(system.userIds);
    if (system?.type === "member_removed") return formatNames([system.userId]);
    return "";
  }

  return t(`chatScreens.system.${perspective}.${system?.type ?? "recalled"}`, {
    actor,
    target: formatTarget()
  });
}

export function describeContent(
  t: TFunction,
  kind: MessageKind | "video",
  text: string
): string {
  if (kind === "text" || kind === "system") return text;
  const label = t(`chatScreens.kinds.${kind}`);
  return text ? t("chatScreens.labeledText", { label, text }) : label;
}

/** A message as one line of text, from the point of view of `userId`. */
export function describeMessage(
  t: TFunction,
  message: Message,
  peopleById: PeopleById,
  userId: string
): string {
  const { kind, cardUserId } = message;
  if (kind === "system") {
    return describeSystemLine(t, message, peopleById, userId);
  }
  if (isVideoMessage(message)) return describeContent(t, "video", "");
  const text = cardUserId
    ? (peopleById[cardUserId]?.name ?? "")
    : getMessageText(message);
  return describeContent(t, kind, collapseWhitespace(text));
}

export function describeQuote(t: TFunction, quote: MessageQuote): string {
  return quote.status === "visible"
    ? describeContent(t, quote.kind, collapseWhitespace(quote.text))
    : t(`chatScreens.quote.${quote.status}`);
}
