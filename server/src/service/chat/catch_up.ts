import {
  MAX_PAGE_SIZE,
  type CatchUpInput,
  type CatchUpResult
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import {
  selectLastMessages,
  selectMessagesWithNewReaders,
  selectMessageWindow,
  selectRevisedMessages
} from "../../repository/chat/messages";
import { requireSummaryRow } from "./conversation_list";
import { loadReferencedPeople } from "./people";

/**
 * The counters are read before the messages, so the messages are at least as new as the counters.
 * A phone may therefore receive a change twice, but never skips one.
 */
export async function catchUpConversation(
  { database }: ServerContext,
  actor: Actor,
  conversationId: string,
  input: CatchUpInput
): Promise<CatchUpResult> {
  const viewer = { userId: actor.id, conversationId };
  const row = await requireSummaryRow(database, viewer);

  const newMessages =
    row.lastSeq > input.lastSeq
      ? await selectMessageWindow(database, viewer, {
          firstSeq: input.lastSeq + 1,
          lastSeq: Math.min(input.lastSeq + MAX_PAGE_SIZE, row.lastSeq)
        })
      : [];
  const revisedMessages =
    row.revision > input.revision
      ? await selectRevisedMessages(database, viewer, input, MAX_PAGE_SIZE)
      : [];
  const readMessages =
    input.readCounts.length > 0
      ? await selectMessagesWithNewReaders(database, viewer, input)
      : [];
  const lastMessage =
    newMessages.find(({ seq }) => seq === row.lastSeq) ??
    (await selectLastMessages(database, actor.id, [row]))[0];

  const conversation = { ...row, lastMessage: lastMessage ?? null };
  return {
    conversation,
    newMessages,
    changedMessages: [...revisedMessages, ...readMessages],
    revision: Math.min(
      revisedMessages[MAX_PAGE_SIZE - 1]?.revision ?? Infinity,
      row.revision
    ),
    people: await loadReferencedPeople(database, newMessages, [conversation])
  };
}
