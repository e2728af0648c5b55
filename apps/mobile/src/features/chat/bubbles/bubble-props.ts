import type { ChatMessage } from "@chancery/client";
import type { ColorName } from "../../../styles";

export interface BubbleProps {
  message: ChatMessage;
  isOwn: boolean;
  /** A control inside a bubble takes the touch, so each one must forward the long press. */
  onLongPress: () => void;
}

export function getSecondaryColor(isOwn: boolean): ColorName {
  return isOwn ? "ownBubbleTextSecondary" : "textSecondary";
}

export function getAccentColor(isOwn: boolean): ColorName {
  return isOwn ? "ownBubbleAccent" : "accent";
}

/** The recipients who have not read one of the user's own messages. */
export function countUnreadRecipients({
  recipientCount,
  readBy = []
}: ChatMessage): number {
  return recipientCount - readBy.length;
}
