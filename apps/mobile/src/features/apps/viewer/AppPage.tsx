import type { ThirdPartyApp } from "@chancery/shared";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmptyState, ErrorState, Spinner } from "../../../components/ui";
import { usePlatform, type WebViewProps } from "../../../platform";
import { useBlockedLinkToast } from "./use-blocked-link-toast";
import { useHandoff } from "./use-handoff";

interface AppPageProps extends Pick<WebViewProps, "ref" | "onCanGoBackChange"> {
  app: ThirdPartyApp;
  onRetry: () => void;
}

type LoadState = "loading" | "loaded" | "failed";

/** Opens `app` with a new handoff token. The web view stays on the entry URL's origin. */
export function AppPage({
  app,
  onRetry,
  ...webViewProps
}: AppPageProps): ReactNode {
  const { t } = useTranslation();
  const { WebView } = usePlatform().components;
  const handoff = useHandoff(app.id);
  const showBlockedLinkToast = useBlockedLinkToast();
  const [loadState, setLoadState] = useState<LoadState>("loading");

  if (handoff.error) {
    return <ErrorState error={handoff.error} onRetry={onRetry} />;
  }
  if (loadState === "failed") {
    return (
      <EmptyState
        tone="danger"
        icon={CircleAlert}
        message={t("apps.viewer.loadFailed", { name: app.name })}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    );
  }
  return (
    <>
      {handoff.data && (
        <WebView
          {...webViewProps}
          source={{ url: handoff.data.url }}
          accessibilityLabel={app.name}
          // An HTTP error page also reports that it has loaded.
          onLoad={() =>
            setLoadState(state => (state === "loading" ? "loaded" : state))
          }
          onLoadError={() => {
            setLoadState("failed");
            webViewProps.onCanGoBackChange?.(false);
          }}
          onBlockedNavigation={showBlockedLinkToast}
        />
      )}
      {loadState === "loading" && <Spinner style={styles.spinner} />}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { position: "absolute", top: "40%", alignSelf: "center" }
});
