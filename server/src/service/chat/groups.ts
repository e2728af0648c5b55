import {
  assertGroupSizeAllowed,
  assertIsGroup,
  assertIsGroupOwner,
  type Conversation
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import { endMembership, insertMembers } from "../../repository/chat/members";
import { requireActiveUsers } from "../directory/users";
import { requireLockedConversation } from "./access";
import { saveGroup } from "./group_changes";
import { transferGroup } from "./group_ownership";
import { appendSystemLine } from "./system_lines";

async function requireLockedGroup(
  transaction: Transaction,
  actor: Actor,
  id: string
): Promise<Conversation> {
  const conversation = await requireLockedConversation(
    transaction,
    actor.id,
    id
  );
  assertIsGroup(conversation);
  return conversation;
}

export function renameGroup(
  context: ServerContext,
  actor: Actor,
  id: string,
  name: string
): Promise<Conversation> {
  return runInTransaction(context.database, async transaction => {
    const previous = await requireLockedGroup(transaction, actor, id);
    assertIsGroupOwner(previous, actor.id);
    if (previous.name === name) return previous;
    const group = await saveGroup(context, transaction, previous, { name });
    await appendSystemLine(context, transaction, group, actor.id, {
      type: "group_renamed",
      name
    });
    return group;
  });
}

export function addGroupMembers(
  context: ServerContext,
  actor: Actor,
  id: string,
  requestedIds: string[]
): Promise<Conversation> {
  return runInTransaction(context.database, async transaction => {
    const previous = await requireLockedGroup(transaction, actor, id);
    const memberIds = [...new Set([...previous.memberIds, ...requestedIds])];
    const userIds = memberIds.slice(previous.memberIds.length);
    if (userIds.length === 0) return previous;
    assertGroupSizeAllowed(memberIds.length);
    await requireActiveUsers(transaction, userIds, "memberIds");

    await insertMembers(transaction, id, userIds);
    const group = await saveGroup(context, transaction, previous, {
      memberIds
    });
    await appendSystemLine(context, transaction, group, actor.id, {
      type: "members_added",
      userIds
    });
    return group;
  });
}

export function removeGroupMember(
  context: ServerContext,
  actor: Actor,
  id: string,
  userId: string
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    const previous = await requireLockedGroup(transaction, actor, id);
    const isLeaving = userId === actor.id;
    if (!isLeaving) assertIsGroupOwner(previous, actor.id);
    if (!previous.memberIds.includes(userId)) return;

    const memberIds = previous.memberIds.filter(
      memberId => memberId !== userId
    );
    // The line comes first, because its sender must still be a member.
    await appendSystemLine(
      context,
      transaction,
      { ...previous, memberIds },
      actor.id,
      isLeaving ? { type: "member_left" } : { type: "member_removed", userId }
    );
    await endMembership(transaction, id, userId);
    const group = await saveGroup(context, transaction, previous, {
      memberIds
    });
    if (userId === group.ownerId) {
      await transferGroup(context, transaction, group);
    }
  });
}
