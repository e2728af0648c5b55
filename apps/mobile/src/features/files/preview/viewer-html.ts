import {
  DEFAULT_PAGE_WIDTH_PIXELS,
  MAX_PAGE_WIDTH_PIXELS,
  type PageSize
} from "@chancery/shared";
import type { TFunction } from "i18next";
import {
  lightColors,
  radius,
  sizes,
  spacing,
  type Colors
} from "../../../styles";
import { VIEWER_SCRIPT } from "./viewer-script";

// The page can load nothing itself: images arrive as messages, so it never holds a token.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'; script-src 'unsafe-inline'";
const CONTROLS_CLEARANCE = sizes.touchTarget + 2 * spacing.lg;

/** Paper is white in either theme, so anything drawn on a page uses the light colours. */
function buildStyles(colors: Colors): string {
  return `
    body { margin: 0; background: ${colors.fill}; font: 15px system-ui; -webkit-user-select: none; user-select: none; }
    main { box-sizing: border-box; padding: ${spacing.sm}px ${spacing.sm}px ${CONTROLS_CLEARANCE}px; }
    section { position: relative; display: flex; flex-direction: column; align-items: center; justify-content: center;
      margin-bottom: ${spacing.sm}px; scroll-margin-top: ${spacing.sm}px; background: ${lightColors.page}; box-shadow: 0 1px 3px ${colors.shadow}; }
    section:empty::after { content: ""; width: 18px; height: 18px; border: 3px solid ${lightColors.accentTint};
      border-top-color: ${lightColors.accent}; border-radius: 50%; }
    img { position: absolute; width: 100%; height: 100%; pointer-events: none; }
    p { margin: ${spacing.lg}px; color: ${lightColors.textSecondary}; text-align: center; }
    button { min-height: ${sizes.touchTarget}px; padding: 0 ${spacing.xl}px; border: 0; border-radius: ${radius.lg}px;
      background: ${lightColors.accentFill}; color: ${lightColors.onAccent}; font: 800 15px system-ui; }`;
}

/** Holds only page sizes and the app's own text, never anything that a user wrote. */
export function buildViewerHtml(
  pages: PageSize[],
  initialPageNumber: number,
  colors: Colors,
  t: TFunction
): string {
  const config = {
    initialPageNumber,
    defaultWidth: DEFAULT_PAGE_WIDTH_PIXELS,
    zoomedWidth: MAX_PAGE_WIDTH_PIXELS,
    retryLabel: t("common.retry")
  };
  const sections = pages.map(({ width, height }, index) => {
    const label = t("files.pagePosition", {
      number: index + 1,
      total: pages.length
    });
    return `<section data-label="${label}" style="aspect-ratio: ${width / height}"></section>`;
  });
  return `<!doctype html>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5">
    <style>${buildStyles(colors)}</style>
    <main>${sections.join("")}</main>
    <script>const config = ${JSON.stringify(config)};${VIEWER_SCRIPT}</script>`;
}
