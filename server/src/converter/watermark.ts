import type { PageSize } from "@chancery/shared";
import sharp, { type OverlayOptions } from "sharp";
import { drawText } from "./fonts";
import { convertToOverlay } from "./page_source";

const FONT_SIZE_PER_PAGE_WIDTH = 1 / 42;
const ROTATION_DEGREES = -28;
// Translucent and not grey, so that it shows on white, black and grey pages alike.
const TEXT_COLOR = "#b0505055";
const TRANSPARENT = "#00000000";

/** An overlay that repeats `text` diagonally across a page of `size` pixels. */
export async function createWatermarkOverlay(
  text: string,
  size: PageSize
): Promise<OverlayOptions> {
  const fontSize = Math.max(8, size.width * FONT_SIZE_PER_PAGE_WIDTH);
  const gap = Math.round(fontSize * 1.5);
  const { input, raw } = await convertToOverlay(
    drawText(text, fontSize, TEXT_COLOR)
      .rotate(ROTATION_DEGREES, { background: TRANSPARENT })
      .extend({ right: gap, bottom: gap, background: TRANSPARENT })
  );
  // sharp throws if the tile is larger than the page.
  const tile = sharp(input, { raw }).resize({
    ...size,
    fit: "inside",
    withoutEnlargement: true
  });
  return { ...(await convertToOverlay(tile)), tile: true };
}
