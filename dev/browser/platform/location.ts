import {
  LOCATION_TIMEOUT_MS,
  runDeviceCall,
  type LocationFix,
  type LocationProvider
} from "@chancery/mobile/platform";

async function requestFix(): Promise<LocationFix> {
  const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy: true,
      timeout: LOCATION_TIMEOUT_MS
    })
  );
  const { latitude, longitude, accuracy } = coords;
  return { latitude, longitude, accuracyMeters: accuracy, isMocked: false };
}

export const locationProvider: LocationProvider = {
  getCurrentFix: () =>
    runDeviceCall("location", requestFix, error =>
      error instanceof GeolocationPositionError &&
      error.code === error.PERMISSION_DENIED
        ? "denied"
        : "unavailable"
    )
};
