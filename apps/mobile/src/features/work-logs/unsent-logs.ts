import type { QueueItem } from "@chancery/client";
import { workLogContentSchema, type WorkLogContent } from "@chancery/shared";
import { useDrafts, useQueuedRequests } from "../../hooks";

const DRAFT_KEY_PREFIX = "workLog/";

interface UnsentLog {
  workLogId: string;
  content: WorkLogContent;
}

export interface QueuedLog extends UnsentLog {
  item: QueueItem;
}

export function getDraftKey(workLogId: string): string {
  return DRAFT_KEY_PREFIX + workLogId;
}

export function useDraftLogs(): UnsentLog[] {
  const drafts = useDrafts<WorkLogContent>(DRAFT_KEY_PREFIX);
  return Object.entries(drafts).map(([key, content]) => ({
    workLogId: key.slice(DRAFT_KEY_PREFIX.length),
    content
  }));
}

/** Oldest first. */
export function useQueuedLogs(): QueuedLog[] {
  return useQueuedRequests("saveWorkLog").map(item => ({
    item,
    workLogId: item.id,
    content: workLogContentSchema.parse(item.payload.input.body)
  }));
}
