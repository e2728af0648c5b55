import { z } from "zod";
import {
  createQueryArraySchema,
  idSchema,
  MAX_PAGE_SIZE,
  pageQuerySchema,
  queryBooleanSchema,
  searchQuerySchema
} from "../core";

export const roleSchema = z.enum(["staff", "approver", "admin"]);
export type Role = z.infer<typeof roleSchema>;

export const userStatusSchema = z.enum(["active", "disabled"]);
export type UserStatus = z.infer<typeof userStatusSchema>;

export const userSchema = z.object({
  id: idSchema,
  workId: z.string(),
  name: z.string(),
  unitId: idSchema,
  unitName: z.string(),
  title: z.string(),
  phone: z.string(),
  email: z.string(),
  role: roleSchema,
  status: userStatusSchema,
  avatarUrl: z.string().nullable()
});
export type User = z.infer<typeof userSchema>;

/** The part of a user that other records embed. */
export const userSummarySchema = userSchema.pick({
  id: true,
  name: true,
  avatarUrl: true
});
export type UserSummary = z.infer<typeof userSummarySchema>;

export const orgUnitSchema = z.object({
  id: idSchema,
  name: z.string(),
  parentId: idSchema.nullable(),
  order: z.int(),
  /** Unit names from the root down to this unit, joined by `/`. */
  path: z.string(),
  headId: idSchema.nullable()
});
export type OrgUnit = z.infer<typeof orgUnitSchema>;

export const directoryUnitSchema = orgUnitSchema.extend({
  /** Active users in this unit and its descendants. */
  memberCount: z.int()
});
export type DirectoryUnit = z.infer<typeof directoryUnitSchema>;

export const userListQuerySchema = pageQuerySchema.extend({
  /** Matches name, pinyin, work ID and title. */
  q: searchQuerySchema.optional(),
  ids: createQueryArraySchema(idSchema, MAX_PAGE_SIZE).optional(),
  /** Direct members of this unit. */
  unitId: idSchema.optional(),
  /** Members of this unit and its descendants. */
  withinUnitId: idSchema.optional(),
  minimumRole: roleSchema.optional(),
  includeDisabled: queryBooleanSchema.default(false)
});
export type UserListQuery = z.infer<typeof userListQuerySchema>;
