import { randomUUID } from "node:crypto";
import type { Conversation, SystemLine } from "@chancery/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/database";
import { markSeenByAllMembers } from "../../repository/chat/members";
import { insertMessages } from "../../repository/chat/message_writes";

/** Appends a line that counts towards no badge, and sends it to `group.memberIds` after the commit. */
export async function appendSystemLine(
  { clock, hub }: ServerContext,
  transaction: Transaction,
  group: Conversation,
  senderId: string,
  system: SystemLine
): Promise<void> {
  const [inserted] = await insertMessages(
    transaction,
    [
      {
        id: randomUUID(),
        conversationId: group.id,
        senderId,
        kind: "system",
        body: "",
        details: { system },
        searchVector: ""
      }
    ],
    clock.now()
  );
  if (!inserted) {
    throw new Error(
      `senderId ${senderId} is not a member of group ${group.id}`
    );
  }
  await markSeenByAllMembers(transaction, inserted.message);
  transaction.afterCommit(() =>
    hub.sendToUsers(group.memberIds, {
      type: "message.send",
      data: inserted.message
    })
  );
}
