import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { createStyles, durationsMs, radius } from "../../styles";
import { Row, type RowProps } from "./Row";

const THUMB_DIAMETER = 24;
const THUMB_ON_OFFSET = 18;
const TRACK_PADDING = 3;

export interface SwitchRowProps extends Pick<
  RowProps,
  "title" | "subtitle" | "icon" | "iconColor" | "isDisabled"
> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                transform: [{ translateX: isOn ? THUMB_ON_OFFSET : 0 }],
                transitionProperty: "transform",
                transitionDuration: isMotionReduced ? 0 : durationsMs.press
              }
            ]}
          />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: THUMB_DIAMETER + THUMB_ON_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
    backgroundColor: colors.controlOff
  },
  trackOn: { backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radius.full,
    backgroundColor: colors.onAccent
  }
}));
