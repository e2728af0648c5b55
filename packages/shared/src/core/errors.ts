import { z } from "zod";
import { en } from "../locales/en";

/** Every code has a translation, so the app can show any refusal in the user's language. */
export type ErrorCode = keyof typeof en.errors;

export function isErrorCode(value: string): value is ErrorCode {
  return Object.hasOwn(en.errors, value);
}

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Maps a dotted field path to a field error; see `parseFieldError`. */
    fields: z.record(z.string(), z.string()).optional(),
    /** Interpolation values for the translation of `code`. */
    params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
    unlockAt: z.string().optional()
  })
});
type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorDetails = Omit<ErrorResponse["error"], "code" | "message">;

/**
 * An error response, as the server throws it and the client receives it.
 * `message` is for developers and may reach logs: it must not contain user content.
 */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly status: number;
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(
    status: number,
    code: ErrorCode,
    message: string,
    details: ErrorDetails = {}
  ) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toResponse(): ErrorResponse {
    return {
      error: { code: this.code, message: this.message, ...this.details }
    };
  }
}

/** Also the response for a record that exists but is hidden from the caller. */
export function createNotFoundError(recordType: string, id: string): ApiError {
  return new ApiError(404, "not_found", `${recordType} ${id} was not found`);
}

export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, "forbidden", message);
}

/** The response for a client-generated id that belongs to another user's record. */
export function createIdConflictError(id: string): ApiError {
  return new ApiError(409, "id_conflict", `id ${id} is already in use`);
}

/** A refusal that the form shows under `field`. */
export function createFieldError(
  field: string,
  code: ErrorCode,
  status = 400
): ApiError {
  return new ApiError(status, code, `${field}: ${en.errors[code]}`, {
    fields: { [field]: code }
  });
}
