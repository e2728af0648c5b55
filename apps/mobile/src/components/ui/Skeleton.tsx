import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStyles, radius, spacing } from "../../styles";
import { Motion } from "./Motion";

const TITLE_WIDTHS = ["45%", "60%", "35%"] as const;

/** Pulsing placeholder rows, shown while the first data loads. */
export function Skeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Motion
      animation="pulse"
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.circle} />
          <View style={styles.lines}>
            <View
              style={[
                styles.line,
                { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }
              ]}
            />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Motion>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md
  },
  circle: {
    width: 40,
    height: 40,
    borderRadius: radius.full,
    backgroundColor: colors.fill
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: "80%",
    height: 12,
    borderRadius: radius.full,
    backgroundColor: colors.fill
  }
}));
