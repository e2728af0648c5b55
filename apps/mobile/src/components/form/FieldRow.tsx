import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../styles";

const MIN_DATE_FIELD_WIDTH = 140;

interface FieldRowProps extends PropsWithChildren {
  /** Stacks the fields where a date would not fit on one line. */
  hasDates?: boolean;
}

/** Short fields side by side, at equal widths. */
export function FieldRow({ hasDates, children }: FieldRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const flexBasis = hasDates ? MIN_DATE_FIELD_WIDTH * fontScale : 0;
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? <View style={[styles.cell, { flexBasis }]}>{child}</View> : null
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 }
});
