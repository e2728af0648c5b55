import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { createStyles, radius, spacing } from "../../styles";
import { Text } from "./Text";

interface RowGroupProps {
  /** A caption above the card. */
  title?: string;
  /** An explanation below the card. */
  footnote?: string;
  children: ReactNode;
}

/** An outlined card of rows. */
export function RowGroup({
  title,
  footnote,
  children
}: RowGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <Text
          role="heading"
          variant="label"
          color="textSecondary"
          style={styles.caption}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footnote ? (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

interface CardProps extends RowGroupProps {
  contentStyle?: StyleProp<ViewStyle>;
}

/** An outlined card that pads and spaces its children. */
export function Card({
  contentStyle,
  children,
  ...captions
}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <RowGroup {...captions}>
      <View style={[styles.content, contentStyle]}>{children}</View>
    </RowGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.lg },
  card: {
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: "hidden"
  },
  // Clips the last row's divider.
  rows: { marginBottom: -1 },
  content: { gap: spacing.md, padding: spacing.lg }
}));
