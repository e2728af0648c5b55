import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { createStyles } from "../../styles";

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.divider, { marginLeft: inset }]} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider }
}));
