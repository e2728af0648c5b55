import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

interface RouteFrameProps {
  route: { name: string };
  children: ReactElement;
}

/** A navigator's `screenLayout`. The `testID` tells UI tests which route is shown, in any language. */
export function renderRouteFrame({
  route,
  children
}: RouteFrameProps): ReactElement {
  return (
    <View testID={`route-${route.name}`} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
