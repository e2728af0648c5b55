import { join } from "node:path";
import type { Page } from "@playwright/test";
import { waitForStableDom } from "./waits";

export const SMALL_PHONE = { width: 320, height: 568 };
export const REGULAR_PHONE = { width: 390, height: 844 };

/** The largest scale that compact labels follow. Other text can grow further on a phone. */
const LARGE_FONT_SCALE = 1.3;
/** The tab title's sizes. Only smaller text is scaled. */
const SIZE_LIMITS = { "font-size": 29, "line-height": 36 };
const INPUT_FONT_SIZE = 16;

/** react-native-web has no font scale, so these rules override each inline text size. */
function buildLargeTextCss() {
  const rules = Object.entries(SIZE_LIMITS).flatMap(([property, sizeLimit]) =>
    Array.from(
      { length: sizeLimit },
      (_value, size) =>
        `[style*="${property}: ${size}px"] { ${property}: ${size * LARGE_FONT_SCALE}px !important }`
    )
  );
  return `input, textarea { font-size: ${INPUT_FONT_SIZE * LARGE_FONT_SCALE}px !important }\n${rules.join("\n")}`;
}

export async function setColorScheme(
  page: Page,
  colorScheme: "light" | "dark"
) {
  await page.emulateMedia({ colorScheme });
  await waitForStableDom(page);
}

/** Writes `<outputDirectory>/<variant>/<stopName>.png`, and ends in the light theme on `SMALL_PHONE`. */
export async function writeScreenshots(
  page: Page,
  outputDirectory: string,
  stopName: string
) {
  async function writeVariant(variantName: string) {
    await waitForStableDom(page);
    await page.screenshot({
      path: join(outputDirectory, variantName, `${stopName}.png`)
    });
  }

  await page.setViewportSize(REGULAR_PHONE);
  await page.emulateMedia({ colorScheme: "light" });
  const styleTag = await page.addStyleTag({ content: buildLargeTextCss() });
  await writeVariant(`${REGULAR_PHONE.width}-large-text`);
  await styleTag.evaluate((element: Element) => element.remove());

  for (const viewport of [REGULAR_PHONE, SMALL_PHONE]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await writeVariant(`${viewport.width}-${colorScheme}`);
    }
  }
}
