import { ApiError, type PreviewFailure } from "@chancery/shared";
import { DocumentError } from "../../converter/document_error";

export function createPreviewError(reason: PreviewFailure): ApiError {
  return new ApiError(
    409,
    `preview_${reason}`,
    `The file has no preview: reason=${reason}`
  );
}

export function rethrowAsPreviewError(error: unknown): never {
  throw error instanceof DocumentError
    ? createPreviewError(error.reason)
    : error;
}
