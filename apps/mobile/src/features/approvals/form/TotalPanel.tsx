import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../../components/ui";
import { createStyles, radius, spacing } from "../../../styles";

interface TotalPanelProps {
  label: string;
  value: string;
  children?: ReactNode;
}

/** A figure that the form computes from its fields. */
export function TotalPanel({
  label,
  value,
  children
}: TotalPanelProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.panel}>
      <View style={styles.line}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="sectionTitle" color="accent">
          {value}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.accentTint
  },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md
  }
}));
