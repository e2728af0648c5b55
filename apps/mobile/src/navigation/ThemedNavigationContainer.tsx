import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo, type PropsWithChildren, type ReactNode } from "react";
import { useTheme } from "../styles";

export function ThemedNavigationContainer({
  children
}: PropsWithChildren): ReactNode {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: { ...DefaultTheme.colors, background: colors.page }
    }),
    [scheme, colors]
  );
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
