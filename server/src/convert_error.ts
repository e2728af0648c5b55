import { ApiError } from "@chancery/shared";
import type { Logger } from "pino";
import { isDeadlock } from "./db/errors";

/** Maps an exception to the error that the caller receives, and logs unexpected ones. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  logger.error({ error }, "Unexpected error");
  if (isDeadlock(error)) {
    return new ApiError(
      503,
      "concurrent_update",
      "The transaction conflicted with another and was rolled back; retry it"
    );
  }
  return new ApiError(500, "server_error", "Internal server error");
}
