import { ApiError } from "@chancery/shared";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Lock from "lucide-react-native/icons/lock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { translateError } from "../../i18n";
import { isAccessError } from "../../session/query-client";
import { EmptyState } from "./EmptyState";
import type { PressHandler } from "./toast-context";

interface ErrorStateProps {
  error: unknown;
  onRetry: PressHandler;
}

/** Replaces content that could not be loaded: no access, no connection, or a server error. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const message = translateError(t, error);
  if (isAccessError(error)) {
    return <EmptyState tone="neutral" icon={Lock} message={message} />;
  }

  const isNetworkError =
    error instanceof ApiError && error.code === "network_error";
  return (
    <EmptyState
      tone={isNetworkError ? "neutral" : "danger"}
      icon={isNetworkError ? WifiOff : CircleAlert}
      message={message}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
