import { z } from "zod";
import { punchCorrectionSchema } from "../attendance";
import { parseInput } from "../core";
import type { RequestFormData } from "./form-data";
import {
  documentFormSchema,
  expenseFormSchema,
  leaveFormSchema,
  tripFormSchema
} from "./forms";
import type { LeaveSpan } from "./leave-days";

/** The figures on which a chain step can have a threshold. */
export interface RequestMeasures {
  amount?: number;
  days?: number;
}

interface RequestTypeDefinition {
  schema: z.ZodType<RequestFormData>;
  /** The field of the submitted form that holds each measure. */
  measureFields?: Partial<Record<keyof RequestMeasures, string>>;
  isHiddenFromAdmins?: boolean;
}

const DEFINITIONS = {
  leave: { schema: leaveFormSchema, measureFields: { days: "days" } },
  expense: { schema: expenseFormSchema, measureFields: { amount: "total" } },
  trip: {
    schema: tripFormSchema,
    measureFields: { amount: "estCost", days: "days" }
  },
  document: { schema: documentFormSchema, isHiddenFromAdmins: true },
  correction: { schema: punchCorrectionSchema }
} satisfies Record<string, RequestTypeDefinition>;

export type RequestType = keyof typeof DEFINITIONS;
export const requestTypeSchema = z.enum(
  Object.keys(DEFINITIONS) as RequestType[]
);

export type ParsedForms = {
  [Type in RequestType]: z.output<(typeof DEFINITIONS)[Type]["schema"]>;
};

/** The `formData` of a request that is no longer a draft, with the fields that the server adds. */
export type SubmittedForms = ParsedForms & {
  leave: LeaveSpan & { start: string; end: string; days: number };
  document: { fileUrl: string; fileName: string; fileVersion: number };
};

function getDefinition(type: RequestType): RequestTypeDefinition {
  return DEFINITIONS[type];
}

export function getRequestFormSchema(
  type: RequestType
): z.ZodType<RequestFormData> {
  return getDefinition(type).schema;
}

/** Throws a 400 whose field paths start with `formData`. */
export function parseRequestForm(
  type: RequestType,
  formData: RequestFormData
): RequestFormData {
  const schema = z.object({ formData: getRequestFormSchema(type) });
  return parseInput(schema, { formData }).formData;
}

export function isVisibleToAdmins(type: RequestType): boolean {
  return !getDefinition(type).isHiddenFromAdmins;
}

export function hasRequestMeasure(
  type: RequestType,
  measure: keyof RequestMeasures
): boolean {
  return getDefinition(type).measureFields?.[measure] !== undefined;
}

export function getRequestMeasures(
  type: RequestType,
  submittedForm: RequestFormData
): RequestMeasures {
  return Object.fromEntries(
    Object.entries(getDefinition(type).measureFields ?? {}).map(
      ([measure, field]) => [measure, Number(submittedForm[field])]
    )
  );
}
