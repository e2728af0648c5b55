import { z } from "zod";
import {
  createQueryArraySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchQuerySchema,
  snippetSchema
} from "../core";
import { FILE_KINDS } from "../files";
import {
  driveAttributeTextSchema,
  driveItemSchema,
  driveTagSchema
} from "./item-schemas";
import { MAX_DRIVE_TAG_COUNT } from "./limits";

export const DRIVE_ITEM_KINDS = [...FILE_KINDS, "folder"] as const;
export type DriveItemKind = (typeof DRIVE_ITEM_KINDS)[number];

export const driveSearchQuerySchema = pageQuerySchema.extend({
  /** Each word must be in the content, name, tags or attribute values. Without it, only the filters apply. */
  q: searchQuerySchema.optional(),
  /** Restricts the search to this folder's descendants. */
  folderId: idSchema.optional(),
  /** An item must have all of them. */
  tags: createQueryArraySchema(driveTagSchema, MAX_DRIVE_TAG_COUNT).optional(),
  kind: z.enum(DRIVE_ITEM_KINDS).optional(),
  attributeName: driveAttributeTextSchema.optional(),
  /** The value of `attributeName`. Without it, any value matches. */
  attributeValue: driveAttributeTextSchema.optional(),
  /** Inclusive. */
  updatedFrom: instantSchema.optional(),
  /** Exclusive. */
  updatedTo: instantSchema.optional()
});
export type DriveSearchQuery = z.infer<typeof driveSearchQuerySchema>;

export const driveSearchHitSchema = z.object({
  item: driveItemSchema,
  snippet: snippetSchema,
  /** What `snippet` is an excerpt of. `labels` are the tags and attribute values. */
  snippetSource: z.enum(["content", "labels", "name"]),
  /** The page that shows `snippet`, if any does. */
  pageNumber: z.int().nullable()
});
export type DriveSearchHit = z.infer<typeof driveSearchHitSchema>;

/** The labels on items that the caller can view. */
export const driveFilterOptionsSchema = z.object({
  /** Most used first. */
  tags: z.array(z.string()),
  attributes: z.array(z.object({ name: z.string(), value: z.string() }))
});
export type DriveFilterOptions = z.infer<typeof driveFilterOptionsSchema>;
