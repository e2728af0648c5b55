import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../styles";
import { Divider } from "./Divider";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import type { PressHandler } from "./toast-context";
import { Touchable } from "./Touchable";

interface DetailRowProps {
  label: string;
  /** Text of any length, or an element such as a `StatusPill`. An empty value hides the row. */
  value: ReactNode;
  /** Shown at the right, as a hint of what a press does. */
  actionIcon?: IconComponent;
  onPress?: PressHandler;
}

/** A read-only field in a `RowGroup`. */
export function DetailRow({
  label,
  value,
  actionIcon,
  onPress
}: DetailRowProps): ReactNode {
  if (value === "" || value === null || value === undefined) return null;
  const content = (
    <>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        {typeof value === "object" ? (
          value
        ) : (
          <Text selectable={!onPress}>{value}</Text>
        )}
      </View>
      {actionIcon && <Icon icon={actionIcon} color="accent" />}
    </>
  );
  return (
    <View>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      <Divider inset={spacing.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  texts: { flex: 1, gap: spacing.xxs }
});
