import { ApiError, errorResponseSchema, isErrorCode } from "@chancery/shared";
import type { HttpResponse } from "../adapters";

const NO_RESPONSE_STATUS = 0;

export function createNetworkError(): ApiError {
  return new ApiError(
    NO_RESPONSE_STATUS,
    "network_error",
    "No response from the server"
  );
}

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof ApiError && error.code === "unauthorized";
}

/** Whether the same request may succeed later, as opposed to a refusal. */
export function isTransientError({
  status
}: Pick<ApiError, "status">): boolean {
  return [NO_RESPONSE_STATUS, 401, 408, 429].includes(status) || status >= 500;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the JSON body of a successful response, and throws an `ApiError` for any other. */
export function parseResponse({ status, text }: HttpResponse): unknown {
  const body = parseJson(text);
  const isSuccess = status >= 200 && status < 300;
  if (isSuccess && (text === "" || body !== undefined)) return body;

  const error = errorResponseSchema.safeParse(body).data?.error;
  if (error) {
    const { code, message, ...details } = error;
    throw new ApiError(
      status,
      isErrorCode(code) ? code : "server_error",
      message,
      details
    );
  }
  // The response came from a proxy or a captive portal, so it is not the server's decision.
  if (status === 413) {
    throw new ApiError(
      status,
      "payload_too_large",
      "A proxy refused the request size"
    );
  }
  throw status >= 500
    ? new ApiError(
        status,
        "server_error",
        `Unexpected response with status ${status}`
      )
    : createNetworkError();
}
