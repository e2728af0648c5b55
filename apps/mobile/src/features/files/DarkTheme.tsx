import type { PropsWithChildren, ReactNode } from "react";
import { StatusBar } from "react-native";
import { ThemeContext, themes } from "../../styles";

/** Pictures and videos are shown on a dark screen in either theme. */
export function DarkTheme({ children }: PropsWithChildren): ReactNode {
  return (
    <ThemeContext value={themes.dark}>
      <StatusBar barStyle="light-content" />
      {children}
    </ThemeContext>
  );
}
