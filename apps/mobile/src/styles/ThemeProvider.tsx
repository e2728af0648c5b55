import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { StatusBar, useColorScheme } from "react-native";
import { usePlatform } from "../platform";
import { usePreference } from "../preferences";
import { ThemeContext, themes } from "./theme";

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { setColorScheme } = usePlatform();
  const [preference] = usePreference("theme");
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;

  useEffect(() => setColorScheme?.(preference), [setColorScheme, preference]);

  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar
        barStyle={scheme === "dark" ? "light-content" : "dark-content"}
      />
      {children}
    </ThemeContext>
  );
}
