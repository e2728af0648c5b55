import { z } from "zod";
import { coordinatesSchema } from "../attendance";
import {
  createLineSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema
} from "../core";
import { userSummarySchema } from "../directory";
import { attachmentSchema, attachmentUrlSchema } from "../files";

export const MAX_CHECK_IN_PHOTOS = 9;

export const checkInInputSchema = coordinatesSchema.extend({
  id: idSchema,
  /** When the phone took the location. Defaults to the time of arrival. */
  at: instantSchema.optional(),
  isMocked: z.boolean().default(false),
  address: createLineSchema(200).min(1),
  note: createTextSchema(2000).default(""),
  photoUrls: z.array(attachmentUrlSchema).max(MAX_CHECK_IN_PHOTOS).default([])
});
export type CheckInInput = z.infer<typeof checkInInputSchema>;

export const checkInSchema = coordinatesSchema.extend({
  id: idSchema,
  userId: idSchema,
  user: userSummarySchema,
  /** By the phone's clock, but never later than `receivedAt`. */
  at: instantSchema,
  receivedAt: instantSchema,
  isMocked: z.boolean(),
  address: z.string(),
  note: z.string(),
  photoUrls: z.array(attachmentUrlSchema),
  photos: z.array(attachmentSchema)
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const checkInListQuerySchema = pageQuerySchema.extend({
  /** "team" is everyone else whose locations the caller may see. */
  scope: z.enum(["own", "team"]).default("own")
});
export type CheckInListQuery = z.infer<typeof checkInListQuerySchema>;
