import type { z } from "zod";
import { en } from "../locales/en";
import { ApiError, isErrorCode, type ErrorCode } from "./errors";

const MAX_REPORTED_ISSUES = 50;

/**
 * A zod error map that yields field errors: an `ErrorCode`, optionally followed by
 * `:<limit>`. A schema's own checks pass an `ErrorCode` as their message.
 */
export function mapIssueToFieldError(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === "") {
    return "required";
  }
  switch (issue.code) {
    case "too_big":
      if (issue.origin === "string") return `too_long:${issue.maximum}`;
      return `${issue.origin === "array" ? "too_many" : "too_large"}:${issue.maximum}`;
    case "too_small":
      if (issue.origin === "string") return `too_short:${issue.minimum}`;
      return `${issue.origin === "array" ? "too_few" : "too_small"}:${issue.minimum}`;
    case "invalid_format":
      return issue.format === "email"
        ? "invalid_email"
        : `invalid_format:${issue.format}`;
    case "invalid_type":
      return `invalid_format:${issue.expected}`;
    case "invalid_value":
      return `invalid_option:${issue.values.join(", ")}`;
    default:
      return "invalid_value";
  }
}

export function parseFieldError(fieldError: string): {
  code: ErrorCode;
  limit: string;
} {
  const [code = "", limit = ""] = fieldError.split(":");
  return { code: isErrorCode(code) ? code : "invalid_value", limit };
}

export function formatFieldErrorInEnglish(fieldError: string): string {
  const { code, limit } = parseFieldError(fieldError);
  return en.errors[code].replace("{{limit}}", limit);
}

/** Returns the parsed value, or throws a 400 `ApiError` that names each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown
): z.output<Schema> {
  const result = schema.safeParse(input, { error: mapIssueToFieldError });
  if (result.success) return result.data;

  const fields = new Map<string, string>();
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    const path = issue.path.join(".") || "body";
    if (!fields.has(path)) fields.set(path, issue.message);
  }
  const message = [...fields]
    .map(([path, error]) => `${path}: ${formatFieldErrorInEnglish(error)}`)
    .join(" ");
  throw new ApiError(400, "invalid_input", message, {
    fields: Object.fromEntries(fields)
  });
}
