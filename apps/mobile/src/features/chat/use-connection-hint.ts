import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useIsOnline, useSession } from "../../hooks";

/** A header subtitle for a socket that is down although the network is up. */
export function useConnectionHint(): string | undefined {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isReady = useStore(
    useSession().realtime.store,
    ({ status }) => status === "ready"
  );
  return isOnline && !isReady ? t("chatScreens.connecting") : undefined;
}
