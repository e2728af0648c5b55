import { useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { ServerAddressScreen } from "../features/accounts/screens/ServerAddressScreen";
import { SignedOutApp } from "./SignedOutApp";
import { usePlatform } from "../platform";
import { usePreference } from "../preferences";
import { ConnectionContext, createConnection } from "../session/connection";
import { LaunchScreen } from "./LaunchScreen";
import { SignedInApp } from "./SignedInApp";

/** Chooses between the server address screen, the signed-out screens and the signed-in app. */
export function SessionRouter(): ReactNode {
  const { presetServerUrl } = usePlatform();
  const [storedServerUrl] = usePreference("serverUrl");
  const serverUrl = presetServerUrl ?? storedServerUrl;
  return serverUrl ? (
    <ConnectedApp key={serverUrl} serverUrl={serverUrl} />
  ) : (
    <ServerAddressScreen />
  );
}

function ConnectedApp({ serverUrl }: { serverUrl: string }): ReactNode {
  const platform = usePlatform();
  const [connection] = useState(() => createConnection(platform, serverUrl));
  const { sessionManager } = connection;
  const state = useStore(sessionManager.store);

  useEffect(() => {
    sessionManager.restoreSession().catch((error: unknown) => {
      // An unreadable keychain must not block the app. Signing in again keeps the unsent items.
      platform.crashReporter.reportError(error);
      sessionManager.store.setState(
        { status: "signedOut", hasExpired: true },
        true
      );
    });
    return () => void sessionManager.stopSession();
  }, [platform, sessionManager]);

  return (
    <ConnectionContext value={connection}>
      {state.status === "restoring" && <LaunchScreen />}
      {state.status === "signedOut" && (
        <SignedOutApp hasExpired={state.hasExpired} />
      )}
      {state.status === "signedIn" && (
        <SignedInApp key={state.session.instanceId} session={state.session} />
      )}
    </ConnectionContext>
  );
}
