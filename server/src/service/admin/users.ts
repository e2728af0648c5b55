import { randomUUID } from "node:crypto";
import {
  createFieldError,
  type CreateUserInput,
  type Member,
  type UpdateUserInput
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { selectMember } from "../../repository/admin/members";
import { findMemberConflicts } from "./member_conflicts";
import type { MemberEdits } from "./member_edits";
import { applyMemberEdits } from "./member_writes";
import {
  runOrganizationChange,
  type OrganizationChange
} from "./organization_change";
import { requireAdministeredUnit, requireAdministeredUser } from "./scope";
import { requireAdministeredApprover } from "./unit_heads";

async function assertNoConflict(
  { transaction, admin, now }: OrganizationChange,
  edits: MemberEdits
): Promise<void> {
  const [conflict] = await findMemberConflicts(transaction, admin, edits, now);
  if (conflict) throw createFieldError(conflict.field, conflict.code, 409);
}

export function createUser(
  context: ServerContext,
  actor: Actor,
  input: CreateUserInput
): Promise<Member> {
  const id = randomUUID();
  const edits: MemberEdits = {
    additions: [{ ...input, id, status: "active" }],
    updates: []
  };
  return runOrganizationChange(context, actor, async change => {
    await requireAdministeredUnit(change.transaction, actor, input.unitId);
    await assertNoConflict(change, edits);
    await applyMemberEdits(change, edits);
    return selectMember(change.transaction, id, change.now);
  });
}

export function updateUser(
  context: ServerContext,
  actor: Actor,
  userId: string,
  { successorId, ...fields }: UpdateUserInput
): Promise<Member> {
  return runOrganizationChange(context, actor, async change => {
    const { transaction, now } = change;
    await requireAdministeredUser(transaction, actor, userId);
    if (fields.unitId) {
      await requireAdministeredUnit(transaction, actor, fields.unitId);
    }
    if (successorId === userId) {
      throw createFieldError("successorId", "successor_is_same_member");
    }
    const successor = successorId
      ? await requireAdministeredApprover(change, successorId, "successorId")
      : null;

    const previous = await selectMember(transaction, userId, now);
    const edits = {
      additions: [],
      updates: [{ previous, next: { ...previous, ...fields } }]
    };
    await assertNoConflict(change, edits);
    await applyMemberEdits(change, edits, successor);
    return selectMember(transaction, userId, now);
  });
}
