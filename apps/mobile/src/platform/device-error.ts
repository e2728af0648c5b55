export type DeviceAbility =
  | "biometrics"
  | "camera"
  | "files"
  | "links"
  | "location"
  | "microphone"
  | "notifications"
  | "photos"
  | "playback"
  | "screenshot"
  | "sharing"
  | "speech";

export type DeviceErrorReason =
  /** The user or an AbortSignal cancelled the call. There is nothing to report. */
  | "cancelled"
  /** A permission is missing. The user can grant it in the system settings. */
  | "denied"
  /** The hardware or service is absent, switched off or failed. */
  | "unavailable";

/** The one error with which a device ability rejects. Its message never holds user content. */
export class DeviceError extends Error {
  override readonly name = "DeviceError";

  constructor(
    readonly ability: DeviceAbility,
    readonly reason: DeviceErrorReason,
    cause?: unknown
  ) {
    super(`Device call failed: ability=${ability} reason=${reason}`, { cause });
  }
}

export function isCancellation(error: unknown): boolean {
  return error instanceof DeviceError && error.reason === "cancelled";
}

/** Runs an adapter's `call` and converts whatever it throws to a DeviceError. */
export async function runDeviceCall<Result>(
  ability: DeviceAbility,
  call: () => Promise<Result>,
  getReason?: (error: unknown) => DeviceErrorReason | undefined
): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    if (error instanceof DeviceError) throw error;
    throw new DeviceError(ability, getReason?.(error) ?? "unavailable", error);
  }
}
