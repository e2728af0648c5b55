import { z } from "zod";
import { auditDetailsSchema } from "../audit";
import { createLineSchema, queryBooleanSchema } from "../core";
import { BYTES_PER_MEGABYTE } from "../files";

export const MAX_STAFF_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_STAFF_FILE_ROWS = 50_000;
/** A result lists at most this many changes, and this many errors. Its counts are always complete. */
export const MAX_LISTED_IMPORT_ROWS = 1000;

/** In the order of the template and the export. */
export const staffFieldSchema = z.enum([
  "workId",
  "name",
  "email",
  "unit",
  "title",
  "phone",
  "role",
  "status"
]);
export type StaffField = z.infer<typeof staffFieldSchema>;

export const staffImportQuerySchema = z.object({
  dryRun: queryBooleanSchema.default(false),
  /** Overrides the detected encoding of a CSV file. */
  encoding: createLineSchema(40).min(1).optional()
});
export type StaffImportQuery = z.infer<typeof staffImportQuerySchema>;

const staffImportErrorSchema = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  field: staffFieldSchema.nullable(),
  /** The cell's text. */
  value: z.string(),
  /** A field error; see `parseFieldError`. */
  code: z.string(),
  message: z.string()
});
export type StaffImportError = z.infer<typeof staffImportErrorSchema>;

const staffImportChangeSchema = z.object({
  row: z.int(),
  workId: z.string(),
  name: z.string(),
  details: auditDetailsSchema
});
export type StaffImportChange = z.infer<typeof staffImportChangeSchema>;

export const staffImportResultSchema = z.object({
  /** False for a dry run, and for a file with errors. */
  isApplied: z.boolean(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  errorCount: z.int(),
  errors: z.array(staffImportErrorSchema),
  additions: z.array(staffImportChangeSchema),
  updates: z.array(staffImportChangeSchema),
  /** Relative to the admin's unit. */
  newUnitPaths: z.array(z.string()),
  /** Null for xlsx. */
  encoding: z.string().nullable(),
  /** The headers of the columns that were not read. */
  ignoredColumns: z.array(z.string())
});
export type StaffImportResult = z.infer<typeof staffImportResultSchema>;
