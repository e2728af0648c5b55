import { z } from "zod";
import { MAX_EMAIL_LENGTH } from "../accounts";
import { createLineSchema, idSchema } from "../core";
import { roleSchema, userStatusSchema } from "../directory";

export const UNIT_PATH_SEPARATOR = "/";
export const MAX_UNIT_DEPTH = 20;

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

const userFieldsSchema = z.object({
  // Without `@`, a login matches either a work ID or an e-mail address, never both.
  workId: createLineSchema(50)
    .min(1)
    .refine(workId => !workId.includes("@"), "work_id_has_at_sign"),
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
  .extend({ status: userStatusSchema })
  .partial();
export type UpdateUserInput = z.infer<typeof updateUserInputSchema>;

/** The query of a route that answers with a spreadsheet. */
export const exportQuerySchema = z.object({
  language: z.enum(["en", "zh-CN"]).default("en")
});
