import type { WebViewProps, WebViewSource } from "@chancery/mobile/platform";
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type IframeHTMLAttributes,
  type ReactNode
} from "react";
import { View } from "react-native";

const BRIDGE_SCRIPT =
  "window.ReactNativeWebView = { postMessage: message => parent.postMessage(message, '*') };";

function isSameOrigin(url: string): boolean {
  return new URL(url).origin === location.origin;
}

function getSourceAttributes(
  source: WebViewSource
): IframeHTMLAttributes<HTMLIFrameElement> {
  if ("html" in source) {
    return {
      srcDoc: `<script>${BRIDGE_SCRIPT}</script>${source.html}`,
      sandbox: "allow-scripts"
    };
  }
  // The sandbox keeps a third party's page from navigating the app's own window.
  const sandbox = isSameOrigin(source.url)
    ? undefined
    : "allow-scripts allow-same-origin allow-forms allow-modals";
  return { src: source.url, sandbox };
}

/** A cross-origin page is inaccessible: its `contentDocument` is null. */
function installBridge(frame: HTMLIFrameElement | null): void {
  const page = frame?.contentDocument?.defaultView;
  if (!page) return;
  const postMessage = (data: string): boolean =>
    dispatchEvent(new MessageEvent("message", { data, source: page }));
  Object.assign(page, { ReactNativeWebView: { postMessage } });
}

/** A frame fires "load" for an error page too, and hides the status of a cross-origin response. */
function hasLoadFailed(frame: HTMLIFrameElement): boolean {
  if (!frame.src) return false;
  if (!isSameOrigin(frame.src)) return !navigator.onLine;
  const [timing] =
    frame.contentDocument?.defaultView?.performance.getEntriesByType(
      "navigation"
    ) ?? [];
  return !timing || (timing as PerformanceResourceTiming).responseStatus >= 400;
}

/** An iframe cannot see where its page navigates, so the origin restriction and back navigation apply on phones only. */
export function WebView({
  ref,
  source,
  accessibilityLabel,
  onMessage,
  onLoad,
  onLoadError,
  style = { flex: 1 }
}: WebViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const frameKey = "url" in source ? source.url : "";

  useImperativeHandle(ref, () => ({
    postMessage: message =>
      frameRef.current?.contentWindow?.postMessage(message, "*"),
    goBack: () => undefined
  }));

  // A new frame's first same-origin page reuses its initial window, so the bridge precedes the page's scripts.
  useLayoutEffect(() => installBridge(frameRef.current), [frameKey]);

  useEffect(() => {
    function handleMessage(event: MessageEvent<unknown>): void {
      const isFromPage = event.source === frameRef.current?.contentWindow;
      if (isFromPage && typeof event.data === "string") onMessage?.(event.data);
    }
    addEventListener("message", handleMessage);
    return () => removeEventListener("message", handleMessage);
  }, [onMessage]);

  return (
    <View style={style}>
      <iframe
        key={frameKey}
        ref={frameRef}
        className="embedded-content"
        title={accessibilityLabel}
        {...getSourceAttributes(source)}
        onLoad={({ currentTarget }) => {
          installBridge(currentTarget);
          if (hasLoadFailed(currentTarget)) onLoadError?.();
          else onLoad?.();
        }}
      />
    </View>
  );
}
