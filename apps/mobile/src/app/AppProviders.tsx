import type { PropsWithChildren, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider
} from "react-native-safe-area-context";
import { ToastProvider } from "../components/ui";
import { I18nProvider } from "../i18n";
import { PlatformProvider, type Platform } from "../platform";
import { PreferencesProvider } from "../preferences";
import { ThemeProvider } from "../styles/ThemeProvider";

export function AppProviders({
  platform,
  children
}: PropsWithChildren<{ platform: Platform }>): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PlatformProvider platform={platform}>
            <PreferencesProvider>
              <I18nProvider>
                <ThemeProvider>
                  <ToastProvider>{children}</ToastProvider>
                </ThemeProvider>
              </I18nProvider>
            </PreferencesProvider>
          </PlatformProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
