import {
  splitIntoBatches,
  type AuditAction,
  type User
} from "@chancery/shared";
import { deleteCodes } from "../../repository/accounts/codes";
import { selectUnitsByIds } from "../../repository/admin/units";
import { recordMembershipChanges } from "../../repository/attendance/memberships";
import { insertAuditEvents } from "../../repository/audit/events";
import {
  insertUsers,
  updateUsers,
  type UserRow
} from "../../repository/directory/users";
import { enqueueAccountCodes } from "../accounts/codes";
import { requestEmailChanges } from "../accounts/email_change";
import { rethrowLoginConflict } from "../accounts/login_conflicts";
import { endSessions } from "../accounts/sessions";
import { transferOwnedGroups } from "../chat/group_ownership";
import { buildUserIndexFields } from "../directory/user_index";
import { transferDuties } from "./handover";
import {
  describeMemberUpdate,
  hasChangedField,
  type MemberEdits,
  type MemberFields,
  type MemberUpdate
} from "./member_edits";
import {
  publishAccessChange,
  type OrganizationChange
} from "./organization_change";

/** Small enough that preparing one batch does not delay other requests. */
const BATCH_SIZE = 250;

function buildUserRow(member: MemberFields): UserRow {
  return { ...member, ...buildUserIndexFields(member) };
}

async function insertMembers(
  { context, transaction, admin, now }: OrganizationChange,
  members: MemberFields[]
): Promise<void> {
  await insertUsers(transaction, members.map(buildUserRow), now).catch(
    rethrowLoginConflict
  );
  const activeIds = members
    .filter(member => member.status === "active")
    .map(member => member.id);
  await enqueueAccountCodes(context, transaction, activeIds, "activation");
  await insertAuditEvents(
    transaction,
    now,
    members.map(({ id, role, email }) => ({
      action: "user_created",
      actorId: admin.id,
      subjectUserId: id,
      details: { role, email }
    }))
  );
}

function getAuditAction(update: MemberUpdate): AuditAction {
  if (!hasChangedField(update, "status")) return "user_updated";
  return update.next.status === "disabled" ? "user_disabled" : "user_enabled";
}

async function auditUpdates(
  { transaction, admin, now }: OrganizationChange,
  updates: MemberUpdate[]
): Promise<void> {
  const units = await selectUnitsByIds(
    transaction,
    updates.flatMap(({ previous, next }) => [previous.unitId, next.unitId])
  );
  const pathsByUnitId = new Map(units.map(unit => [unit.id, unit.path]));
  // A change of the e-mail address is an event of its own.
  const events = updates.map(({ previous, next }) => ({
    action: getAuditAction({ previous, next }),
    actorId: admin.id,
    subjectUserId: next.id,
    details: describeMemberUpdate(
      { previous, next: { ...next, email: previous.email } },
      pathsByUnitId
    )
  }));
  await insertAuditEvents(
    transaction,
    now,
    events.filter(event => Object.keys(event.details).length > 0)
  );
}

async function updateMembers(
  change: OrganizationChange,
  updates: MemberUpdate[]
): Promise<void> {
  const { context, transaction, admin, now } = change;
  const rows = updates.map(update => buildUserRow(update.next));
  const userIds = rows.map(row => row.id);
  await updateUsers(transaction, rows).catch(rethrowLoginConflict);
  await recordMembershipChanges(transaction, now, { userIds });
  await auditUpdates(change, updates);
  await requestEmailChanges(
    context,
    transaction,
    admin.id,
    updates
      .filter(update => hasChangedField(update, "email"))
      .map(({ next }) => ({ userId: next.id, email: next.email }))
  );
  publishAccessChange(change, userIds);
}

async function applyStatusChange(
  { context, transaction }: OrganizationChange,
  { previous, next }: MemberUpdate
): Promise<void> {
  if (next.status === "disabled") {
    await endSessions(context, transaction, { userId: next.id });
    await deleteCodes(transaction, [next.id]);
    await transferOwnedGroups(context, transaction, next.id);
  } else if (!previous.isActivated) {
    await enqueueAccountCodes(context, transaction, [next.id], "activation");
  }
}

/** The caller has checked the admin's scope and `findMemberConflicts`. */
export async function applyMemberEdits(
  change: OrganizationChange,
  { additions, updates }: MemberEdits,
  successor: User | null = null
): Promise<void> {
  for (const batch of splitIntoBatches(additions, BATCH_SIZE)) {
    await insertMembers(change, batch);
  }
  for (const batch of splitIntoBatches(updates, BATCH_SIZE)) {
    await updateMembers(change, batch);
  }

  // Successors are chosen after every row is written, so nothing passes to someone who is leaving too.
  await transferDuties(change, updates, successor);
  for (const update of updates) {
    if (hasChangedField(update, "status")) {
      await applyStatusChange(change, update);
    }
  }
}
