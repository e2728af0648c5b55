import { Platform } from "react-native";
import {
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission
} from "react-native-permissions";
import { DeviceError } from "../device-error";
import { trackSystemActivity } from "./system-activity";

type GuardedAbility = "camera" | "location" | "microphone" | "photos";

const SCOPED_STORAGE_API_LEVEL = 29;

function getPermissionsByAbility(): Record<GuardedAbility, Permission[]> {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === "android") {
    return {
      // The system's camera app takes the picture.
      camera: [],
      location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
      microphone: [ANDROID.RECORD_AUDIO],
      photos:
        Platform.Version < SCOPED_STORAGE_API_LEVEL
          ? [ANDROID.WRITE_EXTERNAL_STORAGE]
          : []
    };
  }
  return {
    camera: [IOS.CAMERA],
    location: [IOS.LOCATION_WHEN_IN_USE],
    microphone: [IOS.MICROPHONE],
    photos: [IOS.PHOTO_LIBRARY_ADD_ONLY]
  };
}

/** Prompts if the system still allows it. "photos" covers saving; picking needs no permission. */
export async function requirePermission(
  ability: GuardedAbility
): Promise<void> {
  const permissions = getPermissionsByAbility()[ability];
  if (permissions.length === 0) return;
  const statuses = Object.values(
    await trackSystemActivity(() => requestMultiple(permissions))
  );
  if (statuses.includes(RESULTS.UNAVAILABLE)) {
    throw new DeviceError(ability, "unavailable");
  }
  if (statuses.includes(RESULTS.DENIED) || statuses.includes(RESULTS.BLOCKED)) {
    throw new DeviceError(ability, "denied");
  }
}
