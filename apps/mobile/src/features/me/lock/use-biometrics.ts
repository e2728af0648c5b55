import { useQuery } from "@tanstack/react-query";
import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import ScanFace from "lucide-react-native/icons/scan-face";
import { useTranslation } from "react-i18next";
import type { IconComponent } from "../../../components/ui";
import { useIsAppActive, useUserSetting } from "../../../hooks";
import { usePlatform, type BiometryType } from "../../../platform";

export function getBiometryIcon(type: BiometryType | null): IconComponent {
  return type === "faceId" ? ScanFace : FingerprintPattern;
}

/** Null until the sensor has responded, and if it is unusable. It is read again on each return to the foreground. */
export function useBiometryType(): BiometryType | null {
  const { biometrics } = usePlatform();
  const { data } = useQuery({
    queryKey: ["biometryType"],
    queryFn: () => biometrics.getBiometryType(),
    enabled: useIsAppActive()
  });
  return data ?? null;
}

/** Returns a function that shows the system's prompt, and rejects with a `DeviceError` unless the user is verified. */
export function useVerifyUser(): () => Promise<void> {
  const { t } = useTranslation();
  const { biometrics } = usePlatform();
  return () =>
    biometrics.verifyUser({
      title: t("profile.lock.prompt"),
      cancelLabel: t("common.cancel")
    });
}

/** The lock is enabled only after the sensor has recognized the user once. */
export function useEnableLock(): () => Promise<void> {
  const verifyUser = useVerifyUser();
  const [, setIsLockEnabled] = useUserSetting("isLockEnabled");
  return async () => {
    await verifyUser();
    setIsLockEnabled(true);
  };
}
