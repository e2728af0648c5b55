import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, tones, useTheme, type Tone } from "../../styles";
import { Button } from "./Button";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import type { LabeledAction } from "./toast-context";

export interface EmptyStateProps {
  icon: IconComponent;
  message: string;
  action?: LabeledAction;
  tone?: Tone;
}

export function EmptyState({
  icon,
  message,
  action,
  tone = "success"
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={30} color={foreground} strokeWidth={1.75} />
      </View>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button isCompact style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingVertical: 56
  },
  circle: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full
  },
  button: { paddingHorizontal: spacing.xl }
});
