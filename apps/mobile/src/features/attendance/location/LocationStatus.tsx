import { checkGeofence, type AttendanceRule } from "@chancery/shared";
import type { TFunction } from "i18next";
import Locate from "lucide-react-native/icons/locate";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner, Button, ButtonRow } from "../../../components/ui";
import { usePlatform, type LocationFix } from "../../../platform";
import { sizes, type Tone } from "../../../styles";
import {
  describeAccuracy,
  formatDistance,
  getCoordinates
} from "./location-text";
import type { LocationState } from "./use-location-fix";

interface LocationStatusProps {
  location: LocationState;
  /** Shows the distance from this rule's office. */
  rule?: AttendanceRule;
}

function describeFix(
  t: TFunction,
  fix: LocationFix,
  rule: AttendanceRule | undefined
): { tone: Tone; message: string } {
  if (!rule) return { tone: "success", message: describeAccuracy(t, fix) };
  const { distanceM, inRange } = checkGeofence(rule, getCoordinates(fix));
  const distance = formatDistance(t, distanceM);
  return inRange
    ? {
        tone: "success",
        message: t("attendance.location.inRange", { distance })
      }
    : {
        tone: "warning",
        message: t("attendance.location.outOfRange", { distance })
      };
}

export function LocationStatus({
  location,
  rule
}: LocationStatusProps): ReactNode {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const { fix, error, isLocating, refreshFix } = location;

  if (error && !isLocating) {
    const isDenied = error.reason === "denied";
    return (
      <>
        <Banner
          tone="danger"
          icon={MapPinOff}
          message={t(
            `attendance.location.${isDenied ? "denied" : "unavailable"}`
          )}
        />
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            label={t("common.retry")}
            onPress={refreshFix}
          />
          {isDenied && (
            <Button
              isCompact
              variant="secondary"
              label={t("common.openSettings")}
              onPress={() => links.openSettings()}
            />
          )}
        </ButtonRow>
      </>
    );
  }
  if (isLocating || !fix) {
    return (
      <Banner
        icon={Locate}
        message={t("attendance.location.finding")}
        style={styles.pending}
      />
    );
  }
  return (
    <>
      <Banner
        icon={MapPin}
        action={{
          label: t("attendance.location.refresh"),
          onPress: refreshFix
        }}
        {...describeFix(t, fix, rule)}
      />
      {fix.isMocked && (
        <Banner tone="warning" message={t("attendance.location.mocked")} />
      )}
    </>
  );
}

// As tall as the banner with an action, so that the buttons below do not move.
const styles = StyleSheet.create({ pending: { minHeight: sizes.touchTarget } });
