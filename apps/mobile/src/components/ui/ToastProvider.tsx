import { ApiError } from "@chancery/shared";
import {
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode
} from "react";
import { useTranslation } from "react-i18next";
import { translateError } from "../../i18n";
import { DeviceError, isCancellation, usePlatform } from "../../platform";
import { Toast, type ToastContent } from "./Toast";
import { ToastContext, type ToastApi } from "./toast-context";

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { crashReporter, links } = usePlatform();
  const [content, setContent] = useState<ToastContent | null>(null);
  const hideToast = useCallback(() => setContent(null), []);

  const api = useMemo<ToastApi>(
    () => ({
      showToast: (message, options) => setContent({ message, ...options }),
      showError: error => {
        if (isCancellation(error)) return;
        const isDeviceError = error instanceof DeviceError;
        if (!isDeviceError && !(error instanceof ApiError)) {
          crashReporter.reportError(error);
        }
        setContent({
          message: translateError(t, error),
          tone: "danger",
          action:
            isDeviceError && error.reason === "denied"
              ? {
                  label: t("common.openSettings"),
                  onPress: () => links.openSettings()
                }
              : undefined
        });
      }
    }),
    [t, crashReporter, links]
  );

  return (
    <ToastContext value={api}>
      {children}
      {content && <Toast content={content} onHide={hideToast} />}
    </ToastContext>
  );
}
