import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton, Text, type IconButtonProps } from "../../components/ui";
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  spacing
} from "../../styles";

interface ViewerControlsProps {
  positionText: string;
  startButton: IconButtonProps;
  endButton: IconButtonProps;
}

/** A pill that floats at the bottom of a viewer. */
export function ViewerControls({
  positionText,
  startButton,
  endButton
}: ViewerControlsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <IconButton {...startButton} />
      <Text
        variant="captionStrong"
        aria-live="polite"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.position}
      >
        {positionText}
      </Text>
      <IconButton {...endButton} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    position: "absolute",
    bottom: spacing.lg,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`
  },
  position: { fontVariant: ["tabular-nums"] }
}));
