export interface EventReference {
  eventId: string;
  /** The local date of one occurrence. */
  date?: string;
}

/** The `recordId` of a calendar notification. */
export function formatEventRecordId({ eventId, date }: EventReference): string {
  return date ? `${eventId}@${date}` : eventId;
}

export function parseEventRecordId(recordId: string): EventReference {
  const [eventId = "", date] = recordId.split("@");
  return { eventId, date };
}
