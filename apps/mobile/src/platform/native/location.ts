import Geolocation, {
  type GeoPosition
} from "react-native-geolocation-service";
import { runDeviceCall } from "../device-error";
import {
  LOCATION_TIMEOUT_MS,
  type LocationFix,
  type LocationProvider
} from "../location";
import { getErrorField } from "./native-errors";
import { requirePermission } from "./permissions";

const PERMISSION_DENIED_CODE = 1;

async function requestFix(): Promise<LocationFix> {
  await requirePermission("location");
  const { coords, mocked } = await new Promise<GeoPosition>((resolve, reject) =>
    Geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy: true,
      // Both default to infinity.
      maximumAge: 0,
      timeout: LOCATION_TIMEOUT_MS
    })
  );
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyMeters: coords.accuracy,
    isMocked: mocked === true
  };
}

export const locationProvider: LocationProvider = {
  getCurrentFix: () =>
    runDeviceCall("location", requestFix, error =>
      getErrorField(error, "code") === PERMISSION_DENIED_CODE
        ? "denied"
        : "unavailable"
    )
};
