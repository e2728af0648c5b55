import { z } from "zod";

export const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;
export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 200;
export const MAX_SEARCH_QUERY_LENGTH = 200;
const MAX_CURSOR_LENGTH = 2000;

// With the u flag, the surrogate range matches unpaired surrogates only.
const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/u;
const LINE_BREAK = /[\r\n\v\f\u0085\u2028\u2029]/;

/** PostgreSQL rejects NUL, and UTF-8 cannot encode an unpaired surrogate. */
export function isStorableText(text: string): boolean {
  return !text.includes("\0") && !UNPAIRED_SURROGATE.test(text);
}

/** Multi-line user text, stored as typed. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength).refine(isStorableText, "invalid_characters");
}

/** Single-line user text, trimmed. Add `.min(1)` to require it. */
export function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength)
    .trim()
    .refine(text => !LINE_BREAK.test(text), "line_break_not_allowed");
}

function isSupportedYear(isoDate: string): boolean {
  return isoDate >= "1900" && isoDate < "2200";
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

function addMissingSeconds(instant: string): string {
  return instant.replace(/(T\d\d:\d\d)(?=[Z+-])/, "$1:00");
}

/** ISO 8601 with any offset. The parsed value is in UTC, because PostgreSQL refuses some valid offsets and fractions. */
export const instantSchema = z
  .string()
  .overwrite(addMissingSeconds)
  .check(z.iso.datetime({ offset: true, abort: true }))
  .overwrite(instant => new Date(instant).toISOString())
  .refine(isSupportedYear, "date_out_of_range");
/** `yyyy-MM-dd` */
export const localDateSchema = z.iso
  .date()
  .refine(isSupportedYear, "date_out_of_range");
/** `HH:mm` */
export const localTimeSchema = z.iso.time({ precision: -1 });

export const searchQuerySchema = createTextSchema(
  MAX_SEARCH_QUERY_LENGTH
).trim();
export const queryBooleanSchema = z.union([z.boolean(), z.stringbool()]);

/** A repeatable query parameter. A single occurrence arrives as a string. */
export function createQueryArraySchema(
  itemSchema: z.ZodType<string, string>,
  maxCount: number
): z.ZodType<string[], string | string[]> {
  return z
    .union([z.string(), z.array(z.string())])
    .transform(value => [value].flat())
    .pipe(z.array(itemSchema).max(maxCount));
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE)
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface List<Item> {
  items: Item[];
}

export interface Page<Item> extends List<Item> {
  /** The `cursor` of the next page, or null on the last page. */
  nextCursor: string | null;
}

export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>
): z.ZodType<List<Item>> {
  return z.object({ items: z.array(itemSchema) });
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>
): z.ZodType<Page<Item>> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable()
  });
}

/** A search excerpt. Each range is a `[start, end)` pair of UTF-16 offsets into `text`. */
export const snippetSchema = z.object({
  text: z.string(),
  ranges: z.array(z.tuple([z.int(), z.int()]))
});
export type Snippet = z.infer<typeof snippetSchema>;

/** The query of a route that returns a spreadsheet. */
export const exportQuerySchema = z.object({
  language: z.enum(["en", "zh-CN"]).default("en")
});
