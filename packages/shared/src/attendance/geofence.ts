import type { AttendanceRuleInput, Coordinates } from "./schemas";

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

function computeHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

export function checkGeofence(
  rule: AttendanceRuleInput,
  point: Coordinates
): { distanceM: number; inRange: boolean } {
  const haversine =
    computeHaversine(point.lat - rule.lat) +
    Math.cos(rule.lat * RADIANS_PER_DEGREE) *
      Math.cos(point.lat * RADIANS_PER_DEGREE) *
      computeHaversine(point.lng - rule.lng);
  // Rounding can push the value above 1 for antipodal points.
  const distanceM =
    2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
  return { distanceM, inRange: distanceM <= rule.radiusM };
}
