import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { COMPACT_FONT_SCALE, createStyles, radius } from "../../styles";
import { Text } from "./Text";

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  /** At 0 nothing is rendered. */
  count: number;
  /** "alert" is the smaller red badge on the corner of an icon. */
  variant?: "accent" | "muted" | "alert";
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  count,
  variant = "accent",
  style
}: BadgeProps): ReactNode {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, styles[variant], style]}>
      <Text
        variant={variant === "alert" ? "micro" : "label"}
        color={variant === "muted" ? "textSecondary" : "onAccent"}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

export function UnreadDot({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return <View accessible role="img" aria-label={label} style={styles.dot} />;
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: radius.full
  },
  accent: { backgroundColor: colors.accentFill },
  muted: { backgroundColor: colors.fill },
  alert: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    backgroundColor: colors.dangerFill
  },
  dot: {
    width: 9,
    height: 9,
    borderRadius: radius.full,
    backgroundColor: colors.accent
  }
}));
