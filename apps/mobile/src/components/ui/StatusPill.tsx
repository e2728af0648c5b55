import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, tones, useTheme, type Tone } from "../../styles";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function StatusPill({
  label,
  tone = "neutral",
  icon
}: StatusPillProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && (
          <Icon icon={icon} size={13} color={foreground} strokeWidth={2.5} />
        )}
        <Text variant="label" color={foreground}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill from stretching when its parent is a column.
  container: { flexDirection: "row" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.full
  }
});
