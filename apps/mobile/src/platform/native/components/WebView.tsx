import { parseWebOrigin } from "@chancery/shared";
import { useImperativeHandle, useRef, type ReactNode } from "react";
import { View } from "react-native";
import SystemWebView, { type WebViewNavigation } from "react-native-webview";
import type { WebViewProps } from "../../components";

function isUrlAllowed(url: string, { source }: WebViewProps): boolean {
  // Inline HTML loads as about:blank, whose origin Android reports as "null" in a message.
  if (/^about:blank(#|$)/.test(url)) return true;
  if (url === "null") return "html" in source;
  const origin = parseWebOrigin(url);
  return (
    origin !== null && "url" in source && origin === parseWebOrigin(source.url)
  );
}

/** The library's own postMessage targets `document` on Android and `window` on iOS. */
function buildMessageScript(message: string): string {
  return `window.dispatchEvent(new MessageEvent("message", { data: ${JSON.stringify(message)} })); true;`;
}

export function WebView(props: WebViewProps): ReactNode {
  const { ref, source, style = { flex: 1 } } = props;
  const webViewRef = useRef<SystemWebView>(null);
  const reportLoadError = (): void => props.onLoadError?.();

  useImperativeHandle(ref, () => ({
    postMessage: message =>
      webViewRef.current?.injectJavaScript(buildMessageScript(message)),
    goBack: () => webViewRef.current?.goBack()
  }));

  function checkNavigation({ url }: { url: string }): boolean {
    const isAllowed = isUrlAllowed(url, props);
    if (!isAllowed) props.onBlockedNavigation?.(url);
    return isAllowed;
  }

  function handleNavigationChange(navigation: WebViewNavigation): void {
    props.onCanGoBackChange?.(navigation.canGoBack);
    // Android navigates without asking for a POST, or when JavaScript answers late.
    if (/^https?:/.test(navigation.url) && !checkNavigation(navigation)) {
      webViewRef.current?.stopLoading();
      if (navigation.canGoBack) webViewRef.current?.goBack();
      else reportLoadError();
    }
  }

  return (
    <View style={style}>
      <SystemWebView
        ref={webViewRef}
        source={"url" in source ? { uri: source.url } : source}
        accessibilityLabel={props.accessibilityLabel}
        // The library's own list matches prefixes, and opens whatever it refuses in another app.
        originWhitelist={["*"]}
        setSupportMultipleWindows={false}
        // Each view starts without cookies or web storage, so the phone's next user inherits no session.
        incognito
        // Left unset, Android gives a page the app's location permission without a prompt.
        geolocationEnabled={false}
        // Safe Browsing would contact Google or Tencent.
        fraudulentWebsiteWarningEnabled={false}
        allowsLinkPreview={false}
        allowsInlineMediaPlayback
        renderError={() => <View />}
        onShouldStartLoadWithRequest={checkNavigation}
        onNavigationStateChange={handleNavigationChange}
        onMessage={({ nativeEvent: { url, data } }) => {
          if (isUrlAllowed(url, props)) props.onMessage?.(data);
        }}
        onLoad={() => props.onLoad?.()}
        onError={reportLoadError}
        onHttpError={reportLoadError}
        onRenderProcessGone={reportLoadError}
        onContentProcessDidTerminate={reportLoadError}
      />
    </View>
  );
}
