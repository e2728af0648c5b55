import type { Coordinates } from "@chancery/shared";
import type { TFunction } from "i18next";
import type { LocationFix } from "../../../platform";

const MAX_DISTANCE_IN_METERS = 9999;

export function getCoordinates(fix: LocationFix): Coordinates {
  return { lat: fix.latitude, lng: fix.longitude };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Rounds up, so that a point just outside a radius never reads as equal to it. */
export function formatDistance(t: TFunction, distanceM: number): string {
  return distanceM > MAX_DISTANCE_IN_METERS
    ? t("attendance.location.kilometers", {
        value: Math.ceil(distanceM / 100) / 10
      })
    : t("attendance.location.meters", { value: Math.ceil(distanceM) });
}

export function describeAccuracy(t: TFunction, fix: LocationFix): string {
  return t("attendance.location.found", {
    distance: formatDistance(t, fix.accuracyMeters)
  });
}
