import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { darkColors, lightColors, type Colors } from "./colors";

export interface Theme {
  scheme: "light" | "dark";
  colors: Colors;
}

export const themes: Record<Theme["scheme"], Theme> = {
  light: { scheme: "light", colors: lightColors },
  dark: { scheme: "dark", colors: darkColors }
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the current theme's styles. `buildStyles` runs at most once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles
): () => Styles {
  const stylesByScheme: Partial<Record<Theme["scheme"], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(
      buildStyles(theme)
    ));
  };
}
