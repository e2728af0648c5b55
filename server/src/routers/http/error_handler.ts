import { ApiError, MAX_JSON_BODY_BYTES } from "@chancery/shared";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { convertToApiError } from "../../convert_error";

/** Express and its body parser report bad requests as errors with a 4xx `status`. */
function convertExpressError(error: unknown): ApiError | null {
  if (
    error instanceof ApiError ||
    !(error instanceof Error) ||
    !("status" in error)
  ) {
    return null;
  }
  if (error.status === 413) {
    return new ApiError(
      413,
      "payload_too_large",
      `The JSON body exceeds ${MAX_JSON_BODY_BYTES} bytes`
    );
  }
  if (error.status !== 400 && error.status !== 415) return null;
  const cause =
    error instanceof URIError
      ? "The path has invalid percent-encoding"
      : "The body is not a complete UTF-8 JSON object";
  return new ApiError(400, "malformed_request", cause);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    if (response.headersSent || response.destroyed) {
      logger.info({ error }, "Transfer interrupted");
      response.destroy();
      return;
    }
    const apiError =
      convertExpressError(error) ?? convertToApiError(error, logger);
    if (apiError.status === 429) response.set("Retry-After", "60");
    response.status(apiError.status).json(apiError.toResponse());
  };
}
