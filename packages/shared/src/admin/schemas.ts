import { z } from "zod";
import { accountSchema, MAX_EMAIL_LENGTH } from "../accounts";
import { approvalHandoverSchema } from "../approvals";
import {
  createLineSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchQuerySchema
} from "../core";
import { orgUnitSchema, roleSchema, userStatusSchema } from "../directory";

export const UNIT_PATH_SEPARATOR = "/";
export const MAX_UNIT_DEPTH = 20;
export const MAX_UNIT_COUNT = 10_000;

// Would let a work ID look like someone else's: a control or format character, or unusual spacing.
const INVISIBLE_DIFFERENCE = /[\p{Cc}\p{Cf}]|[^\S ]| {2}/u;

export const createUnitInputSchema = z.object({
  name: createLineSchema(100)
    .min(1)
    .refine(
      name => !name.includes(UNIT_PATH_SEPARATOR),
      "unit_name_has_separator"
    ),
  parentId: idSchema
});
export type CreateUnitInput = z.infer<typeof createUnitInputSchema>;

export const updateUnitInputSchema = createUnitInputSchema
  .extend({ headId: idSchema.nullable() })
  .partial();
export type UpdateUnitInput = z.infer<typeof updateUnitInputSchema>;

export const unitOrderInputSchema = z.object({
  /** Every child of the unit, in the new order. */
  unitIds: z.array(idSchema).max(MAX_UNIT_COUNT)
});

const userFieldsSchema = z.object({
  // Without `@`, a login matches either a work ID or an e-mail address, never both.
  workId: createLineSchema(50)
    .normalize("NFKC")
    .min(1)
    .refine(workId => !workId.includes("@"), "work_id_has_at_sign")
    .refine(workId => !INVISIBLE_DIFFERENCE.test(workId), "invalid_characters"),
  name: createLineSchema(100).min(1),
  email: createLineSchema(MAX_EMAIL_LENGTH).pipe(z.email()),
  unitId: idSchema,
  title: createLineSchema(100),
  phone: createLineSchema(50),
  role: roleSchema
});

export const createUserInputSchema = userFieldsSchema.extend({
  title: userFieldsSchema.shape.title.default(""),
  phone: userFieldsSchema.shape.phone.default(""),
  role: roleSchema.default("staff")
});
export type CreateUserInput = z.infer<typeof createUserInputSchema>;

export const updateUserInputSchema = userFieldsSchema
  .extend({
    status: userStatusSchema,
    /** Takes over the duties of a member who is disabled or loses the approver role. Defaults to the next head up. */
    successorId: idSchema.nullable()
  })
  .partial();
export type UpdateUserInput = z.infer<typeof updateUserInputSchema>;

export const memberStateSchema = z.enum([
  "active",
  "invited",
  "locked",
  "disabled"
]);
export type MemberState = z.infer<typeof memberStateSchema>;

export const memberSchema = accountSchema.extend({
  state: memberStateSchema,
  isActivated: z.boolean(),
  /** Null unless the account is locked now. */
  lockedUntil: instantSchema.nullable()
});
export type Member = z.infer<typeof memberSchema>;

export const memberCountsSchema = z.record(memberStateSchema, z.int());
export type MemberCounts = z.infer<typeof memberCountsSchema>;

export const memberListQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema.optional(),
  /** Direct members of this unit. */
  unitId: idSchema.optional(),
  /** Members of this unit and its descendants. Defaults to the admin's unit. */
  withinUnitId: idSchema.optional(),
  state: memberStateSchema.optional()
});
export type MemberListQuery = z.infer<typeof memberListQuerySchema>;

export const memberHandoverSchema = z.object({
  approvals: approvalHandoverSchema,
  headedUnits: z.array(
    orgUnitSchema.pick({ id: true, name: true }).extend({
      /** A unit outside the admin's scope never passes to the successor whom they name. */
      isInScope: z.boolean()
    })
  ),
  /** Only a count, because a group's name and members are private. */
  ownedGroupCount: z.int()
});
export type MemberHandover = z.infer<typeof memberHandoverSchema>;
