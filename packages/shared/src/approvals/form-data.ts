import { z } from "zod";
import { createTextSchema } from "../core";
import { attachmentUrlSchema } from "../files";
import { MAX_EXPENSE_ITEMS, MAX_REQUEST_TEXT_LENGTH } from "./limits";

// A draft may hold text that is still too long to submit.
const MAX_DRAFT_TEXT_LENGTH = 10 * MAX_REQUEST_TEXT_LENGTH;
const MAX_FIELD_COUNT = 30;
const FILE_FIELD_SUFFIX = "Url";

export type RequestFormData = Record<string, unknown>;

function createFieldsSchema(
  valueSchema: z.ZodType
): z.ZodType<RequestFormData, RequestFormData> {
  return z
    .record(z.string().regex(/^[a-zA-Z]\w{0,49}$/), valueSchema)
    .refine(
      fields => Object.keys(fields).length <= MAX_FIELD_COUNT,
      "payload_too_large"
    );
}

const scalarSchema = z.union([
  createTextSchema(MAX_DRAFT_TEXT_LENGTH),
  z.number(),
  z.boolean(),
  z.null()
]);

/** The outline of any form, which is all that a draft must satisfy: values, and lists of values or rows. */
export const requestFormDataSchema = createFieldsSchema(
  z.union([
    scalarSchema,
    z
      .array(z.union([scalarSchema, createFieldsSchema(scalarSchema)]))
      .max(MAX_EXPENSE_ITEMS)
  ])
);

/** A file field is one whose name ends in `Url` and that holds an attachment's URL. */
export function mapFormFileUrls(
  formData: RequestFormData,
  mapUrl: (url: string) => unknown
): RequestFormData {
  const json = JSON.stringify(formData, (key, value: unknown) => {
    if (!key.endsWith(FILE_FIELD_SUFFIX)) return value;
    const result = attachmentUrlSchema.safeParse(value);
    return result.success ? mapUrl(result.data) : value;
  });
  return JSON.parse(json) as RequestFormData;
}

export function listFormFileUrls(formData: RequestFormData): string[] {
  const urls: string[] = [];
  mapFormFileUrls(formData, url => {
    urls.push(url);
    return url;
  });
  return urls;
}
