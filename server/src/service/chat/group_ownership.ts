import {
  getConversationTitle,
  GROUP_PREVIEW_MEMBER_COUNT,
  type Conversation,
  type UserSummary
} from "@chancery/shared";
import type { ServerContext } from "../../context";
import type { Queryable, Transaction } from "../../db/database";
import {
  lockOwnedGroups,
  selectOwnedGroups
} from "../../repository/chat/conversations";
import { saveGroup } from "./group_changes";
import { loadPeopleById, type PeopleById } from "./people";
import { appendSystemLine } from "./system_lines";

interface GroupTransfer {
  id: string;
  title: string;
  /** Null if no other active member remains; the group then keeps its owner. */
  successor: UserSummary | null;
}

/** The longest-standing active member other than the owner. */
function findSuccessor(
  { memberIds, ownerId }: Conversation,
  peopleById: PeopleById
): UserSummary | null {
  const successor = memberIds
    .map(id => peopleById[id])
    .find(person => person?.status === "active" && person.id !== ownerId);
  return successor
    ? { id: successor.id, name: successor.name, avatarUrl: successor.avatarUrl }
    : null;
}

/** Passes a locked group on from an owner who has left it or been disabled. */
export async function transferGroup(
  context: ServerContext,
  transaction: Transaction,
  group: Conversation
): Promise<void> {
  const successor = findSuccessor(
    group,
    await loadPeopleById(transaction, group.memberIds)
  );
  // A disabled member inherits from an owner who left, so the group has an owner if they are enabled again.
  const ownerId =
    successor?.id ??
    (group.memberIds.includes(group.ownerId) ? undefined : group.memberIds[0]);
  if (!ownerId) return;
  await saveGroup(context, transaction, group, { ownerId });
  await appendSystemLine(context, transaction, group, ownerId, {
    type: "owner_changed"
  });
}

/** What `transferOwnedGroups` would do. The caller has checked access. */
export async function listGroupTransfers(
  database: Queryable,
  ownerId: string
): Promise<GroupTransfer[]> {
  const groups = (await selectOwnedGroups(database, ownerId)).filter(group =>
    group.memberIds.includes(ownerId)
  );
  const peopleById = await loadPeopleById(
    database,
    groups.flatMap(group => group.memberIds)
  );
  return groups.map(group => ({
    id: group.id,
    title: getConversationTitle(
      {
        name: group.name,
        previewMemberIds: group.memberIds.slice(0, GROUP_PREVIEW_MEMBER_COUNT)
      },
      peopleById
    ),
    successor: findSuccessor(group, peopleById)
  }));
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
