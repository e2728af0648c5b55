import type { ReactNode } from "react";
import type { PressHandler } from "../components/ui";
import type { AppProps } from "../platform";
import { SessionRouter } from "./SessionRouter";
import { AppProviders } from "./AppProviders";
import { CrashScreen } from "./CrashScreen";
import { ErrorBoundary } from "./ErrorBoundary";

export function App({ platform, onRetryLaunch }: AppProps): ReactNode {
  function renderCrashScreen(onRetry: PressHandler): ReactNode {
    return (
      <AppProviders platform={platform}>
        <CrashScreen onRetry={onRetry} />
      </AppProviders>
    );
  }

  if (onRetryLaunch) return renderCrashScreen(onRetryLaunch);
  return (
    <ErrorBoundary
      onError={error => platform.crashReporter.reportError(error)}
      renderFallback={renderCrashScreen}
    >
      <AppProviders platform={platform}>
        <SessionRouter />
      </AppProviders>
    </ErrorBoundary>
  );
}
