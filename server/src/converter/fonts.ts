import { createRequire } from "node:module";
import { join } from "node:path";
import sharp, { type Sharp } from "sharp";

const FONT_FAMILY = "Noto Sans S Chinese";
const LINE_GAP_EMS = 0.5;

/** Covers Latin and Simplified Chinese, so drawing needs no system font. */
export const FALLBACK_FONT_PATH = join(
  createRequire(import.meta.url).resolve("@embedpdf/fonts-sc"),
  "../../fonts/NotoSansHans-Regular.otf"
);

function escapePangoMarkup(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}

/** The font's curly quotation marks are as wide as a Chinese character, which leaves gaps in other text. */
function straightenQuotes(line: string): string {
  if (/\p{Script=Han}/u.test(line)) return line;
  return line.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

/** Draws `text` on a transparent image of its own size. `color` is `#rrggbb` or `#rrggbbaa`. */
export function drawText(
  text: string,
  fontSizePixels: number,
  color: string
): Sharp {
  const markup = escapePangoMarkup(text).replace(/.+/g, straightenQuotes);
  return sharp({
    text: {
      text: `<span foreground="${color}">${markup}</span>`,
      font: `${FONT_FAMILY} ${fontSizePixels.toFixed(1)}`,
      fontfile: FALLBACK_FONT_PATH,
      spacing: Math.round(fontSizePixels * LINE_GAP_EMS),
      rgba: true
    }
  });
}
