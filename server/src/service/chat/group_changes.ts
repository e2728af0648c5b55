import type { Conversation } from "@chancery/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/database";
import { updateGroup } from "../../repository/chat/conversations";

/** Changes a locked group, and tells its previous and new members after the commit. */
export async function saveGroup(
  { hub, clock }: ServerContext,
  transaction: Transaction,
  previous: Conversation,
  changes: Partial<Pick<Conversation, "name" | "ownerId" | "memberIds">>
): Promise<Conversation> {
  const group = {
    ...previous,
    ...changes,
    lastMessageAt: clock.now().toISOString()
  };
  await updateGroup(transaction, group);
  transaction.afterCommit(() =>
    hub.sendToUsers([...previous.memberIds, ...group.memberIds], {
      type: "conversation.update",
      data: group
    })
  );
  return group;
}
