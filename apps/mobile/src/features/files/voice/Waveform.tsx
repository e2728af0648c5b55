import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, useTheme, type ColorName } from "../../../styles";

const MAX_BAR_HEIGHT = 24;
const BAR_WIDTH = 3;

interface WaveformProps {
  /** One bar for each level from 0 to 1. The first bars are clipped if space is short. */
  levels: number[];
  /** The fraction of the bars that is drawn in `activeColor`. */
  progress: number;
  activeColor: ColorName;
}

export function Waveform({
  levels,
  progress,
  activeColor
}: WaveformProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(BAR_WIDTH, level * MAX_BAR_HEIGHT),
              backgroundColor:
                index < progress * levels.length
                  ? colors[activeColor]
                  : colors.textSecondary
            }
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flexShrink: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
    overflow: "hidden"
  },
  bar: { width: BAR_WIDTH, borderRadius: radius.full }
});
