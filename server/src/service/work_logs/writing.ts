import { randomUUID } from "node:crypto";
import {
  ApiError,
  createForbiddenError,
  createIdConflictError,
  type NotificationTarget,
  type WorkLogContent,
  type WorkLogInput
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import {
  replaceRecipients,
  resetReadStates
} from "../../repository/work_logs/recipients";
import {
  deleteWorkLogRow,
  insertRevision,
  lockWorkLog,
  selectRevisions,
  selectWorkLog,
  upsertWorkLog
} from "../../repository/work_logs/work_logs";
import { requireActiveUsers } from "../directory/users";
import { requireWorkLog } from "./reading";

const NOTIFICATION_EXCERPT_LENGTH = 100;

interface WorkLogChange {
  id: string;
  content: WorkLogContent;
  previousRecipientIds: string[];
}

async function applyChange(
  { clock, hub }: ServerContext,
  transaction: Transaction,
  actor: Actor,
  { id, content, previousRecipientIds }: WorkLogChange
): Promise<void> {
  const now = clock.now();
  const recipientIds = [...new Set(content.recipientIds)].filter(
    userId => userId !== actor.id
  );
  const addedIds = recipientIds.filter(
    userId => !previousRecipientIds.includes(userId)
  );
  const removedIds = previousRecipientIds.filter(
    userId => !recipientIds.includes(userId)
  );
  await requireActiveUsers(transaction, addedIds, "recipientIds");

  const hasNewContent = await upsertWorkLog(transaction, {
    ...content,
    id,
    authorId: actor.id,
    now
  });
  if (hasNewContent) await resetReadStates(transaction, id, now);
  await replaceRecipients(transaction, id, recipientIds, now);

  transaction.afterCommit(() => {
    const target: NotificationTarget = { category: "workLog", recordId: id };
    const excerpt = [...content.done]
      .slice(0, NOTIFICATION_EXCERPT_LENGTH)
      .join("");
    hub.publishChange([actor.id, ...recipientIds, ...removedIds], "workLogs");
    hub.dismissNotification(removedIds, target);
    hub.showNotification(addedIds, {
      target,
      template: "work_log_received",
      params: { name: actor.name, excerpt }
    });
  });
}

export function saveWorkLog(
  context: ServerContext,
  actor: Actor,
  id: string,
  { revisionId = randomUUID(), ...content }: WorkLogInput
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    await lockWorkLog(transaction, id);
    const revisions = await selectRevisions(transaction, id);
    if (revisions.some(revision => revision.authorId !== actor.id)) {
      throw createIdConflictError(id);
    }
    if (revisions.some(revision => revision.id === revisionId)) return;

    const stored = await selectWorkLog(transaction, actor.id, id);
    if (!stored && revisions.length > 0) {
      throw new ApiError(409, "work_log_deleted", `Work log ${id} was deleted`);
    }

    await insertRevision(transaction, {
      id: revisionId,
      workLogId: id,
      authorId: actor.id
    });
    await applyChange(context, transaction, actor, {
      id,
      content,
      previousRecipientIds: stored?.recipientIds ?? []
    });
  });
}

export function deleteWorkLog(
  { database, hub }: ServerContext,
  actor: Actor,
  id: string
): Promise<void> {
  return runInTransaction(database, async transaction => {
    await lockWorkLog(transaction, id);
    const { authorId, recipientIds } = await requireWorkLog(
      transaction,
      actor,
      id
    );
    if (authorId !== actor.id) {
      throw createForbiddenError(`Only the author may delete work log ${id}`);
    }
    await deleteWorkLogRow(transaction, id);
    transaction.afterCommit(() => {
      hub.publishChange([authorId, ...recipientIds], "workLogs");
      hub.dismissNotification(recipientIds, {
        category: "workLog",
        recordId: id
      });
    });
  });
}
