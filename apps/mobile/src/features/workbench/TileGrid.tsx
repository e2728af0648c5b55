import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import {
  Badge,
  Card,
  Text,
  Touchable,
  type LabeledAction
} from "../../components/ui";
import { COMPACT_FONT_SCALE, spacing } from "../../styles";

export const TILE_ICON_SIZE = 48;

/** Below this width, divided by the font scale, the longest label does not fit one of four columns. */
const MIN_FOUR_COLUMN_WIDTH = 315;

export function TileGrid({
  title,
  children
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card title={title} contentStyle={styles.grid}>
      {children}
    </Card>
  );
}

interface TileProps extends LabeledAction {
  badgeCount?: number;
  /** Lets the label extend past its column. Only for labels whose neighbours are known to be short. */
  canLabelOverhang?: boolean;
  /** The icon, TILE_ICON_SIZE wide. */
  children: ReactNode;
}

export function Tile({
  label,
  badgeCount: count = 0,
  canLabelOverhang,
  onPress,
  children
}: TileProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable
      feedback="scale"
      aria-label={
        count > 0 ? t("common.labelWithBadge", { label, count }) : label
      }
      onPress={onPress}
      style={[
        styles.tile,
        width / fontScale < MIN_FOUR_COLUMN_WIDTH && styles.wideTile
      ]}
    >
      {children}
      <Text
        variant="micro"
        align="center"
        numberOfLines={label.includes(" ") ? 2 : 1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={canLabelOverhang && styles.overhangingLabel}
      >
        {label}
      </Text>
      <Badge variant="alert" count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm
  },
  tile: {
    width: "25%",
    alignItems: "center",
    gap: 6,
    paddingVertical: spacing.sm
  },
  wideTile: { width: "50%" },
  overhangingLabel: { width: "120%", maxWidth: "120%" },
  badge: {
    position: "absolute",
    top: spacing.xxs,
    left: "50%",
    marginLeft: spacing.md
  }
});
