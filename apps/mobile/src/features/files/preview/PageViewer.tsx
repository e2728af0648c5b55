import type { PageSize } from "@chancery/shared";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/ui";
import { useSession } from "../../../hooks";
import { translateError } from "../../../i18n";
import { usePlatform, type WebViewHandle } from "../../../platform";
import { isAccessError } from "../../../session/query-client";
import { useTheme } from "../../../styles";
import { ViewerControls } from "../ViewerControls";
import { buildPageUrl, type PreviewSource } from "./preview-source";
import { buildViewerHtml } from "./viewer-html";
import type { ViewerCommand, ViewerEvent } from "./viewer-messages";

const ZOOM_STEP = 0.75;
const MAX_ZOOM = 4;

interface PageViewerProps {
  source: PreviewSource;
  pages: PageSize[];
  /** From 1 to the number of pages. */
  initialPageNumber: number;
  label: string;
  onAccessLost: () => unknown;
}

/** Page images in a web view. They pass through memory only, so a view-only file leaves nothing on the phone. */
export function PageViewer({
  source,
  pages,
  initialPageNumber,
  label,
  onAccessLost
}: PageViewerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { api } = useSession();
  const { WebView } = usePlatform().components;
  const webViewRef = useRef<WebViewHandle>(null);
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const [zoom, setZoom] = useState(1);
  const buildHtml = (): string => buildViewerHtml(pages, pageNumber, colors, t);
  // State, because new HTML reloads the web view. It is null after the system has ended the view's process.
  const [html, setHtml] = useState<string | null>(buildHtml);

  function sendCommand(command: ViewerCommand): void {
    webViewRef.current?.postMessage(JSON.stringify(command));
  }

  async function loadPage(page: {
    pageNumber: number;
    width: number;
  }): Promise<void> {
    try {
      const base64 = await api.downloadBase64(
        buildPageUrl(source, page.pageNumber, page.width)
      );
      sendCommand({ ...page, type: "showPage", base64 });
    } catch (error) {
      sendCommand({
        ...page,
        type: "showPageError",
        message: translateError(t, error)
      });
      if (isAccessError(error)) onAccessLost();
    }
  }

  function handleMessage(message: string): void {
    const event = JSON.parse(message) as ViewerEvent;
    if (event.type === "pageRequested") void loadPage(event);
    else setPageNumber(event.pageNumber);
  }

  function changeZoom(newZoom: number): void {
    setZoom(newZoom);
    sendCommand({ type: "setZoom", zoom: newZoom });
  }

  function reloadViewer(): void {
    setZoom(1);
    setHtml(buildHtml());
  }

  if (html === null) {
    return (
      <EmptyState
        tone="danger"
        icon={CircleAlert}
        message={t("common.unexpectedError")}
        action={{ label: t("common.retry"), onPress: reloadViewer }}
      />
    );
  }
  return (
    <>
      <WebView
        ref={webViewRef}
        source={{ html }}
        accessibilityLabel={label}
        onMessage={handleMessage}
        onLoadError={() => setHtml(null)}
      />
      <ZoomControls
        pageNumber={pageNumber}
        pageCount={pages.length}
        zoom={zoom}
        onZoomChange={changeZoom}
      />
    </>
  );
}

interface ZoomControlsProps {
  pageNumber: number;
  pageCount: number;
  zoom: number;
  onZoomChange: (zoom: number) => void;
}

function ZoomControls({
  pageNumber,
  pageCount,
  zoom,
  onZoomChange
}: ZoomControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ViewerControls
      positionText={t("files.pagePosition", {
        number: pageNumber,
        total: pageCount
      })}
      startButton={{
        label: t("files.zoomOut"),
        icon: ZoomOut,
        isDisabled: zoom <= 1,
        onPress: () => onZoomChange(zoom - ZOOM_STEP)
      }}
      endButton={{
        label: t("files.zoomIn"),
        icon: ZoomIn,
        isDisabled: zoom >= MAX_ZOOM,
        onPress: () => onZoomChange(zoom + ZOOM_STEP)
      }}
    />
  );
}
