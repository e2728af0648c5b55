import { ApiError, translations, type ErrorCode } from "@chancery/shared";

/** A refusal of the whole file. */
export function createStaffFileError(
  code: ErrorCode,
  params: Record<string, string | number> = {}
): ApiError {
  const message = translations.en.errors[code].replace(
    /\{\{(\w+)\}\}/g,
    (_match, name: string) => String(params[name])
  );
  const status = code === "staff_file_too_large" ? 413 : 400;
  return new ApiError(status, code, message, { params });
}
