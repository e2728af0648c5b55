import { parseWebOrigin } from "@chancery/shared";
import Lock from "lucide-react-native/icons/lock";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "../../../components/ui";
import { useAndroidBack, useApiQuery } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import type { WebViewHandle } from "../../../platform";
import { AppPage } from "../viewer/AppPage";

export function ThirdPartyAppScreen({
  navigation,
  route
}: StackScreenProps<"ThirdPartyApp">): ReactNode {
  const { t } = useTranslation();
  const { id, name } = route.params.app;
  const app = useApiQuery("listApps").data?.items.find(item => item.id === id);
  const webViewRef = useRef<WebViewHandle>(null);
  const [hasHistory, setHasHistory] = useState(false);
  const [reloadCount, setReloadCount] = useState(0);
  const canGoBackInApp = hasHistory && app !== undefined;
  const closeAction = {
    label: t("common.close"),
    onPress: () => navigation.goBack()
  };
  const goBackInApp = (): void => webViewRef.current?.goBack();
  useAndroidBack(canGoBackInApp, goBackInApp);

  // A token works once, so a reload mounts a new page, which requests a new token.
  function reloadApp(): void {
    setHasHistory(false);
    setReloadCount(count => count + 1);
  }

  return (
    <Screen
      title={name}
      subtitle={parseWebOrigin(app?.entryUrl ?? "") ?? undefined}
      onBack={canGoBackInApp ? goBackInApp : undefined}
      actions={[
        app && {
          icon: RotateCw,
          label: t("apps.viewer.reload"),
          onPress: reloadApp
        },
        canGoBackInApp && { icon: X, ...closeAction }
      ]}
    >
      {app ? (
        <AppPage
          key={`${reloadCount} ${app.entryUrl}`}
          ref={webViewRef}
          app={app}
          onCanGoBackChange={setHasHistory}
          onRetry={reloadApp}
        />
      ) : (
        <EmptyState
          tone="neutral"
          icon={Lock}
          message={t("apps.viewer.unavailable")}
          action={closeAction}
        />
      )}
    </Screen>
  );
}
