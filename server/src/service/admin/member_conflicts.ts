import type { ErrorCode } from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable } from "../../db/database";
import { selectActiveRootAdmins } from "../../repository/accounts/accounts";
import {
  selectMembersByLogins,
  selectUserIdsWithPrivateAccess
} from "../../repository/admin/members";
import {
  hasChangedField,
  type EditableField,
  type MemberEdits
} from "./member_edits";

interface MemberConflict {
  userId: string;
  field: EditableField;
  code: ErrorCode;
}

const ROOT_ADMIN_FIELDS = ["status", "role", "unitId"] as const;

async function findEmailConflicts(
  database: Queryable,
  { additions, updates }: MemberEdits,
  now: Date
): Promise<MemberConflict[]> {
  const members = additions.concat(
    updates
      .filter(update => hasChangedField(update, "email"))
      .map(update => update.next)
  );
  const emails = members.map(member => member.email);
  const owners = await selectMembersByLogins(database, "email", emails, now);
  const ownerIdsByEmail = new Map(
    owners.map(owner => [owner.email.toLowerCase(), owner.id])
  );
  return members
    .filter(
      ({ id, email }) => (ownerIdsByEmail.get(email.toLowerCase()) ?? id) !== id
    )
    .map(({ id }) => ({ userId: id, field: "email", code: "email_taken" }));
}

/** Whoever receives the activation code can read what awaits the account, so an admin may redirect it only while nothing does. */
async function findActivationConflicts(
  database: Queryable,
  admin: Actor,
  { updates }: MemberEdits
): Promise<MemberConflict[]> {
  const userIds = await selectUserIdsWithPrivateAccess(
    database,
    updates
      .filter(
        update =>
          !update.previous.isActivated && hasChangedField(update, "email")
      )
      .map(update => update.next.id),
    admin.unitId
  );
  return userIds.map(userId => ({
    userId,
    field: "email",
    code: "email_change_needs_operator"
  }));
}

async function findRootAdminConflicts(
  database: Queryable,
  { updates }: MemberEdits
): Promise<MemberConflict[]> {
  const rootAdmins = await selectActiveRootAdmins(database);
  const rootAdminIds = new Set(rootAdmins.map(admin => admin.id));
  const removals = updates
    .filter(({ previous }) => rootAdminIds.has(previous.id))
    .flatMap((update): MemberConflict[] => {
      const field = ROOT_ADMIN_FIELDS.find(field =>
        hasChangedField(update, field)
      );
      return field
        ? [{ userId: update.previous.id, field, code: "last_root_admin" }]
        : [];
    });
  const hasReplacement = updates.some(
    ({ previous, next }) =>
      previous.isActivated &&
      next.status === "active" &&
      next.role === "admin" &&
      next.unitId === rootAdmins[0]?.unitId
  );
  return removals.length < rootAdmins.length || hasReplacement ? [] : removals;
}

/** The rules that `edits`, taken together, would break. */
export async function findMemberConflicts(
  database: Queryable,
  admin: Actor,
  edits: MemberEdits,
  now: Date
): Promise<MemberConflict[]> {
  return [
    ...(await findEmailConflicts(database, edits, now)),
    ...(await findActivationConflicts(database, admin, edits)),
    ...(await findRootAdminConflicts(database, edits))
  ];
}
