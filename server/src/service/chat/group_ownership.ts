import type { Conversation } from "@chancery/shared";
import type { ServerContext } from "../../context";
import type { Queryable, Transaction } from "../../db/database";
import {
  lockOwnedGroups,
  selectOwnedGroups
} from "../../repository/chat/conversations";
import { saveGroup } from "./group_changes";
import { loadPeopleById, type PeopleById } from "./people";
import { appendSystemLine } from "./system_lines";

/** The longest-standing active member other than the owner. */
function findSuccessorId(
  { memberIds, ownerId }: Conversation,
  peopleById: PeopleById
): string | undefined {
  return memberIds.find(
    id => id !== ownerId && peopleById[id]?.status === "active"
  );
}

/** Passes a locked group on from an owner who has left it or been disabled. */
export async function transferGroup(
  context: ServerContext,
  transaction: Transaction,
  group: Conversation
): Promise<void> {
  const successorId = findSuccessorId(
    group,
    await loadPeopleById(transaction, group.memberIds)
  );
  // A disabled member inherits from an owner who left, so the group has an owner if they are enabled again.
  const ownerId =
    successorId ??
    (group.memberIds.includes(group.ownerId) ? undefined : group.memberIds[0]);
  if (!ownerId) return;
  await saveGroup(context, transaction, group, { ownerId });
  await appendSystemLine(context, transaction, group, ownerId, {
    type: "owner_changed"
  });
}

/** Omits a group that everyone has left, which keeps its last owner. */
export async function countOwnedGroups(
  database: Queryable,
  ownerId: string
): Promise<number> {
  const groups = await selectOwnedGroups(database, ownerId);
  return groups.filter(group => group.memberIds.includes(ownerId)).length;
}

/** Passes on every group that a disabled user owns. The user remains a member. */
export async function transferOwnedGroups(
  context: ServerContext,
  transaction: Transaction,
  ownerId: string
): Promise<void> {
  for (const group of await lockOwnedGroups(transaction, ownerId)) {
    await transferGroup(context, transaction, group);
  }
}
