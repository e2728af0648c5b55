import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, Touchable } from "../../components/ui";
import { useFormatters } from "../../i18n";
import { spacing, type ColorName } from "../../styles";

interface CountTileProps {
  label: string;
  count: number;
  /** The colour of a count above zero. */
  color?: ColorName;
  onPress?: () => void;
}

function CountTile({
  label,
  count,
  color = "text",
  onPress
}: CountTileProps): ReactNode {
  const { formatNumber } = useFormatters();
  const content = (
    <>
      <Text variant="sectionTitle" color={count > 0 ? color : "textSecondary"}>
        {formatNumber(count)}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.tile}>
      {content}
    </View>
  );
}

/** Figures side by side, for a `RowGroup`. They wrap under large text. */
export function CountTiles({ tiles }: { tiles: CountTileProps[] }): ReactNode {
  return (
    <View style={styles.row}>
      {tiles.map(tile => (
        <CountTile key={tile.label} {...tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap" },
  tile: {
    flexGrow: 1,
    minWidth: "25%",
    alignItems: "center",
    gap: spacing.xxs,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs
  }
});
