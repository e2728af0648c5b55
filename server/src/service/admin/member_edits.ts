import {
  getPreviousValueKey,
  type AuditDetails,
  type CreateUserInput,
  type Member,
  type UserStatus
} from "@chancery/shared";

export interface MemberFields extends CreateUserInput {
  id: string;
  status: UserStatus;
}

export interface MemberUpdate {
  previous: Member;
  next: MemberFields;
}

/** What one request changes. A single edit and an import are checked and applied by the same code. */
export interface MemberEdits {
  additions: MemberFields[];
  updates: MemberUpdate[];
}

const EDITABLE_FIELDS = [
  "workId",
  "name",
  "email",
  "unitId",
  "title",
  "phone",
  "role",
  "status"
] as const;
export type EditableField = (typeof EDITABLE_FIELDS)[number];

export function hasChangedField(
  { previous, next }: MemberUpdate,
  field: EditableField
): boolean {
  return previous[field] !== next[field];
}

export function listChangedFields(update: MemberUpdate): EditableField[] {
  return EDITABLE_FIELDS.filter(field => hasChangedField(update, field));
}

/** The old and the new value of each changed field. */
export function describeMemberUpdate(
  update: MemberUpdate,
  pathsByUnitId: ReadonlyMap<string, string>
): AuditDetails {
  const { previous, next } = update;
  const details: AuditDetails = {};
  for (const field of listChangedFields(update)) {
    if (field === "unitId") {
      details.unit = pathsByUnitId.get(next.unitId) ?? null;
      details.previousUnit = pathsByUnitId.get(previous.unitId) ?? null;
    } else {
      details[field] = next[field];
      details[getPreviousValueKey(field)] = previous[field];
    }
  }
  return details;
}
