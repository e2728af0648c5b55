import type { DeviceErrorReason } from "@chancery/mobile/platform";

const REASONS_BY_NAME: Record<string, DeviceErrorReason> = {
  AbortError: "cancelled",
  NotAllowedError: "denied"
};

export function getDomErrorReason(
  error: unknown
): DeviceErrorReason | undefined {
  return error instanceof DOMException
    ? REASONS_BY_NAME[error.name]
    : undefined;
}
