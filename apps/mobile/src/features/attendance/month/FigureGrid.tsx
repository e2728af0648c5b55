import {
  ATTENDANCE_FIGURES,
  type AttendanceFigure,
  type AttendanceTotals
} from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, RowGroup, Text, Touchable } from "../../../components/ui";
import { useFormatters } from "../../../i18n";
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  sizes,
  spacing,
  tones
} from "../../../styles";
import { getFigureStatus } from "../day-statuses";

const FIGURES_HIDDEN_AT_ZERO: AttendanceFigure[] = ["mocked", "restDaysWorked"];

interface FigureGridProps {
  totals: AttendanceTotals;
  footnote?: string;
  selectedFigure?: AttendanceFigure | null;
  onPressFigure: (figure: AttendanceFigure) => void;
}

/** A month's totals. Their icons are also the legend of the calendar. */
export function FigureGrid({
  totals,
  footnote,
  selectedFigure,
  onPressFigure
}: FigureGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const figures = ATTENDANCE_FIGURES.filter(
    figure => totals[figure] > 0 || !FIGURES_HIDDEN_AT_ZERO.includes(figure)
  );
  return (
    <RowGroup title={t("attendance.totals")} footnote={footnote}>
      <View style={styles.grid}>
        {figures.map(figure => {
          const { label, icon, tone } = getFigureStatus(t, figure);
          const value = totals[figure];
          return (
            <Touchable
              key={figure}
              onPress={() => onPressFigure(figure)}
              style={[
                styles.cell,
                figure === selectedFigure && styles.selected
              ]}
            >
              <View style={styles.value}>
                <Icon
                  icon={icon}
                  size={sizes.iconSmall}
                  strokeWidth={2.5}
                  color={value > 0 ? tones[tone].foreground : "textSecondary"}
                />
                <Text
                  variant="sectionTitle"
                  color={value > 0 ? "text" : "textSecondary"}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {formatNumber(value)}
                </Text>
              </View>
              <Text
                variant="footnote"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </RowGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", padding: spacing.xs },
  cell: {
    width: "33.33%",
    alignItems: "center",
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.surface
  },
  selected: { borderColor: colors.accent },
  value: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs
  }
}));
