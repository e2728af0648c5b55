import type { CreateUserInput, Member, UserStatus } from "@chancery/shared";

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
