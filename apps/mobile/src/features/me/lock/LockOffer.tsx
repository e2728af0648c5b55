import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useConfirm, useHandlerRunner } from "../../../components/ui";
import { useUserSetting } from "../../../hooks";
import { useBiometryType, useEnableLock } from "./use-biometrics";

/** Offers the lock once per sign-in, on a phone that has biometrics. */
export function LockOffer(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runHandler = useHandlerRunner();
  const enableLock = useEnableLock();
  const biometryType = useBiometryType();
  const [hasOfferedLock, setHasOfferedLock] = useUserSetting("hasOfferedLock");

  const offerLock = useEffectEvent(() =>
    runHandler(async () => {
      setHasOfferedLock(true);
      const isAccepted = await confirm({
        title: t("profile.lock.offerTitle"),
        message: t("profile.lock.offerMessage"),
        confirmLabel: t("profile.lock.turnOn"),
        cancelLabel: t("profile.lock.notNow")
      });
      if (isAccepted) await enableLock();
    })
  );

  useEffect(() => {
    if (biometryType && !hasOfferedLock) void offerLock();
  }, [biometryType, hasOfferedLock]);

  return null;
}
