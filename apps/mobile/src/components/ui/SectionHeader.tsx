import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../styles";
import { Button } from "./Button";
import { Text } from "./Text";
import type { LabeledAction } from "./toast-context";

interface SectionHeaderProps {
  title: string;
  /** Such as "See all". */
  action?: LabeledAction;
}

/** The heading of a section in a flat list. */
export function SectionHeader({
  title,
  action
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="captionStrong"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </Text>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm
  },
  title: { flex: 1 }
});
