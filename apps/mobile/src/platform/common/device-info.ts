import type { DeviceInfo } from "../system";

export function createDeviceInfo(name: string): DeviceInfo {
  return {
    name,
    getLanguageTag: () => Intl.DateTimeFormat().resolvedOptions().locale,
    getTimeZoneId: () => Intl.DateTimeFormat().resolvedOptions().timeZone
  };
}
