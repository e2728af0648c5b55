export const LOCATION_TIMEOUT_MS = 15_000;

/** WGS-84 coordinates. */
export interface LocationFix {
  latitude: number;
  longitude: number;
  accuracyMeters: number;
  /** Only Android reports a mock location provider. */
  isMocked: boolean;
}

export interface LocationProvider {
  /** Asks for permission if needed. Never returns a cached fix. */
  getCurrentFix(): Promise<LocationFix>;
}
