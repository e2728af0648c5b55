import type { ChatMessage } from "@chancery/client";
import { isSameDay } from "date-fns/isSameDay";

const MAX_RUN_GAP_MS = 5 * 60_000;

/** A `date` or `unread` row is a divider above its `message`. */
export interface TimelineRow {
  key: string;
  type: "date" | "unread" | "system" | "bubble";
  message: ChatMessage;
  /** The first of one sender's consecutive messages, which carries the name and the avatar. */
  isRunStart?: boolean;
}

interface TimelineRowOptions {
  unreadDividerSeq: number | null;
  /** False while an older page may be prepended: the list anchors on its top row, which must then still exist. */
  hasLeadingDate: boolean;
}

function continuesRun(previous: ChatMessage, message: ChatMessage): boolean {
  return (
    previous.kind !== "system" &&
    previous.senderId === message.senderId &&
    Date.parse(message.sentAt) - Date.parse(previous.sentAt) < MAX_RUN_GAP_MS
  );
}

const rowsByMessage = new WeakMap<ChatMessage, TimelineRow>();

/** An unchanged row keeps its identity, because FlashList re-renders every cell whose item is a new object. */
function getMessageRow(message: ChatMessage, isRunStart: boolean): TimelineRow {
  const cachedRow = rowsByMessage.get(message);
  if (cachedRow?.isRunStart === isRunStart) return cachedRow;
  const type = message.kind === "system" ? "system" : "bubble";
  const row: TimelineRow = { key: message.id, type, message, isRunStart };
  rowsByMessage.set(message, row);
  return row;
}

export function buildTimelineRows(
  messages: ChatMessage[],
  { unreadDividerSeq, hasLeadingDate }: TimelineRowOptions
): TimelineRow[] {
  return messages.flatMap((message, index) => {
    const previous = messages[index - 1];
    const rows: TimelineRow[] = [];
    if (
      previous ? !isSameDay(previous.sentAt, message.sentAt) : hasLeadingDate
    ) {
      rows.push({ key: `date/${message.id}`, type: "date", message });
    }
    if (message.seq === unreadDividerSeq) {
      rows.push({ key: "unread", type: "unread", message });
    }
    const isRunStart =
      !previous || rows.length > 0 || !continuesRun(previous, message);
    rows.push(getMessageRow(message, isRunStart));
    return rows;
  });
}

/** The first row of the message at `seq`, which may be a divider. */
export function findRowIndex(
  rows: readonly TimelineRow[],
  seq: number | null
): number | undefined {
  const index = rows.findIndex(({ message }) => message.seq === seq);
  return index === -1 ? undefined : index;
}
