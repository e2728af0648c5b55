import { useEffect, useEffectEvent } from "react";
import { useConnection, useSession } from "../../hooks";
import { usePlatform } from "../../platform";
import { usePushMessageHandler } from "./use-push-message-handler";

/** Connects the session to the entry point's `PushService`, if it injected one. */
export function usePushService(): void {
  const session = useSession();
  const { sessionManager } = useConnection();
  const { createPushService, crashReporter } = usePlatform();
  const handleMessage = useEffectEvent(usePushMessageHandler());

  useEffect(() => {
    if (!createPushService) return;
    const reportError = (error: unknown): void =>
      crashReporter.reportError(error);
    const pushService = createPushService(session);
    const unsubscribe = pushService.onMessage(
      message => void handleMessage(message).catch(reportError)
    );
    pushService.register().catch(reportError);
    return () => {
      unsubscribe();
      // Android also unmounts the app when its activity closes, and the phone must then stay registered.
      if (sessionManager.store.getState().status === "signedOut") {
        pushService.unregister().catch(reportError);
      }
    };
  }, [createPushService, crashReporter, session, sessionManager]);
}
