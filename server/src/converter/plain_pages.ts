import type { PageSize } from "@chancery/shared";
import sharp, { type Sharp } from "sharp";
import { DocumentError } from "./document_error";
import { drawText } from "./fonts";
import { MAX_PAGE_COUNT } from "./limits";
import { convertToOverlay, type PageSource } from "./page_source";

/** A5 in points, which is legible on a phone without zooming. */
export const PLAIN_PAGE_SIZE: PageSize = { width: 420, height: 595 };
const MARGIN_POINTS = 28;
const FONT_SIZE_POINTS = 13;
const LINES_PER_PAGE = 27;
const LINE_WIDTH_EMS =
  (PLAIN_PAGE_SIZE.width - 2 * MARGIN_POINTS) / FONT_SIZE_POINTS;
// A line break, a word of narrow characters, or one other character with its closing punctuation.
const WRAP_UNIT_PATTERN = /\n|[!-\u2DFF]{1,30} ?|[^\n][，。、；：！？）》”]?/gu;

/** The lines of one page. Concatenated, they are its text. */
type PlainPage = string[];

function estimateWidthEms(text: string): number {
  let width = 0;
  for (const character of text) {
    if (character >= "\u2E00") width += 1;
    else if (" .,:;'|!ijlft\n".includes(character)) width += 0.3;
    else width += /[A-Zmw]/.test(character) ? 0.75 : 0.57;
  }
  return width;
}

function* wrapLines(text: string): Generator<string> {
  let line = "";
  let lineWidth = 0;
  for (const [unit] of text.matchAll(WRAP_UNIT_PATTERN)) {
    const unitWidth = estimateWidthEms(unit);
    const overflows = unit !== "\n" && lineWidth + unitWidth > LINE_WIDTH_EMS;
    if (overflows || line.endsWith("\n")) {
      yield line;
      [line, lineWidth] = ["", 0];
    }
    line += unit;
    lineWidth += unitWidth;
  }
  yield line;
}

export function paginateText(text: string): PlainPage[] {
  const pages: PlainPage[] = [];
  for (const line of wrapLines(text)) {
    const page = pages.at(-1);
    if (page && page.length < LINES_PER_PAGE) page.push(line);
    else pages.push([line]);
    if (pages.length > MAX_PAGE_COUNT) throw new DocumentError("too_large");
  }
  return pages;
}

async function drawPlainPage(lines: PlainPage, size: PageSize): Promise<Sharp> {
  const background = "white";
  const text = lines.map(line => line.trimEnd()).join("\n");
  // sharp throws for text that draws nothing.
  if (!/[\p{L}\p{N}\p{P}\p{S}]/u.test(text)) {
    return sharp({ create: { ...size, channels: 3, background } });
  }

  const scale = size.width / PLAIN_PAGE_SIZE.width;
  const margin = Math.round(MARGIN_POINTS * scale);
  // Line widths are estimates, so text that turns out too wide is scaled down, never cut.
  const { input, raw } = await convertToOverlay(
    drawText(text, FONT_SIZE_POINTS * scale, "#111111").resize(
      size.width - 2 * margin,
      size.height - 2 * margin,
      { fit: "inside", withoutEnlargement: true }
    )
  );
  return sharp(input, { raw })
    .flatten({ background })
    .extend({
      top: margin,
      left: margin,
      right: size.width - margin - raw.width,
      bottom: size.height - margin - raw.height,
      background
    });
}

/** `bytes` is the result of `paginateText` as JSON. */
export function openPlainPages(bytes: Buffer): PageSource {
  const pages = JSON.parse(bytes.toString()) as PlainPage[];
  return {
    drawPage: (pageIndex, size) => drawPlainPage(pages[pageIndex] ?? [], size)
  };
}
