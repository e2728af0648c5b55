import {
  createIdConflictError,
  createNotFoundError,
  type User,
  type WorkLog,
  type WorkLogContent
} from "@chancery/shared";
import type { FakeContext, FakeModule } from "./fake_context";
import { createFakePage } from "./fake_pagination";

/** Read marks, revisions and deletion exist only on the real server. */
export function createFakeWorkLogs(context: FakeContext): FakeModule {
  const logsById = new Map<string, WorkLog>();

  function listOwnLogs(userId: string) {
    return [...logsById.values()]
      .filter(log => log.authorId === userId)
      .reverse();
  }

  function listReceivedLogs(userId: string) {
    return [...logsById.values()]
      .filter(log => log.recipientIds.includes(userId))
      .map(log => ({ ...log, isUnread: true }))
      .reverse();
  }

  function saveLog(author: User, id: string, content: WorkLogContent) {
    const previous = logsById.get(id);
    if (previous && previous.authorId !== author.id) {
      throw createIdConflictError(id);
    }
    const now = context.getTime().toISOString();
    logsById.set(id, {
      ...content,
      id,
      authorId: author.id,
      author,
      recipients: content.recipientIds.map(userId =>
        context.requireUser(userId)
      ),
      readBy: [],
      isUnread: false,
      createdAt: previous?.createdAt ?? now,
      editedAt: previous ? now : null
    });
    context.publishChange([author.id, ...content.recipientIds], "workLogs");
  }

  return {
    routes: {
      saveWorkLog: ({ actor, params, body }) => saveLog(actor, params.id, body),
      listWorkLogs: ({ actor, query }) =>
        createFakePage(
          query.scope === "own"
            ? listOwnLogs(actor.id)
            : listReceivedLogs(actor.id),
          query
        ),
      getWorkLog({ actor, params }) {
        const log = [
          ...listOwnLogs(actor.id),
          ...listReceivedLogs(actor.id)
        ].find(({ id }) => id === params.id);
        if (!log) throw createNotFoundError("Work log", params.id);
        return log;
      },
      getWorkLogOverview: ({ actor }) => ({
        unreadCount: listReceivedLogs(actor.id).length,
        defaultRecipientIds: listOwnLogs(actor.id)[0]?.recipientIds ?? []
      })
    }
  };
}
