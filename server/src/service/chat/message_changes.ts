import {
  applyReaction,
  assertMessageHasContent,
  assertRecallAllowed,
  createMessageChange,
  type Message,
  type ReactionInput
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import { incrementRevision } from "../../repository/chat/conversations";
import {
  markSeenByAllMembers,
  selectViewerIds
} from "../../repository/chat/members";
import {
  eraseMessage,
  updateReactions
} from "../../repository/chat/message_writes";
import { deleteAttachments } from "../files/attachment_owners";
import { requireLockedMessage } from "./access";

export function recallMessage(
  context: ServerContext,
  userId: string,
  messageId: string
): Promise<void> {
  const { hub, clock, database } = context;
  return runInTransaction(database, async transaction => {
    const message = await requireLockedMessage(transaction, userId, messageId);
    assertRecallAllowed(message, userId, clock.now());
    if (message.state === "recalled") {
      hub.sendToUsers([userId], {
        type: "message.recall",
        data: createMessageChange(message)
      });
      return;
    }

    const revision = await incrementRevision(
      transaction,
      message.conversationId
    );
    const change = createMessageChange({ ...message, revision });
    await eraseMessage(transaction, change);
    await markSeenByAllMembers(transaction, change);
    if (message.attachmentUrl) {
      await deleteAttachments(context, transaction, "message", [messageId]);
    }
    const viewerIds = await selectViewerIds(transaction, change);
    transaction.afterCommit(() =>
      hub.sendToUsers(viewerIds, { type: "message.recall", data: change })
    );
  });
}

export function setMessageReaction(
  { hub, database }: ServerContext,
  actor: Actor,
  messageId: string,
  input: ReactionInput
): Promise<Message> {
  return runInTransaction(database, async transaction => {
    const message = await requireLockedMessage(
      transaction,
      actor.id,
      messageId
    );
    assertMessageHasContent(message);
    const previousReactions = message.reactions ?? [];
    const reactions = applyReaction(previousReactions, actor.id, input);
    if (reactions === previousReactions) return message;

    const revision = await incrementRevision(
      transaction,
      message.conversationId
    );
    const change = createMessageChange({ ...message, revision });
    await updateReactions(transaction, change, reactions);
    const viewerIds = await selectViewerIds(transaction, change);
    transaction.afterCommit(() =>
      hub.sendToUsers(viewerIds, {
        type: "message.reaction",
        data: { ...change, reactions }
      })
    );
    return { ...message, revision, reactions };
  });
}
