import type { ReactNode } from "react";
import type { Platform } from "../platform";
import { AppContent } from "./AppContent";
import { AppProviders } from "./AppProviders";
import { CrashScreen } from "./CrashScreen";
import { ErrorBoundary } from "./ErrorBoundary";

export function App({ platform }: { platform: Platform }): ReactNode {
  return (
    <ErrorBoundary
      crashReporter={platform.crashReporter}
      renderFallback={retry => (
        <AppProviders platform={platform}>
          <CrashScreen onRetry={retry} />
        </AppProviders>
      )}
    >
      <AppProviders platform={platform}>
        <AppContent />
      </AppProviders>
    </ErrorBoundary>
  );
}
