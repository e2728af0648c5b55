import type { ReactNode } from "react";
import { View } from "react-native";
import { BrandMark } from "../components/ui";
import { createStyles } from "../styles";

/** Continues the native launch screen while the session is restored. */
export function LaunchScreen(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <BrandMark size={96} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.page
  }
}));
