import { translations } from "@chancery/shared";
import { expect, type Page } from "@playwright/test";
import { listAxeViolations } from "../support";
import type { TourStop } from "./actions";
import { setColorScheme } from "./variants";

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;
const RAW_VALUE_PATTERNS = [
  // A translation key. The lookbehind skips host names and e-mail addresses.
  new RegExp(
    `(?<![\\w@/.-])(${Object.keys(translations.en).join("|")})\\.(?!(pdf|docx|xlsx|txt)\\b)[a-zA-Z][\\w.]+`,
    "g"
  ),
  /\{\{.*?\}\}/g,
  /undefined|NaN|\bnull\b|Invalid Date|\[object Object\]/g
];

/** Runs in the page. Includes what only a screen reader says. */
function readShownText() {
  const labels = [...document.querySelectorAll("[aria-label], [placeholder]")]
    .filter(element => element.checkVisibility())
    .flatMap(element => [
      element.ariaLabel,
      element.getAttribute("placeholder")
    ]);
  return [document.body.innerText, ...labels].join("\n");
}

/** Runs in the page. Lists the texts and controls that cross a side of the window, outside horizontal scrollers. */
function listOverflowingElements() {
  const isInHorizontalScroller = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      isInHorizontalScroller(element.parentElement));

  return [...document.querySelectorAll("div[dir], [role], input, textarea")]
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return [0, innerWidth].some(edge => left < edge - 1 && right > edge + 1);
    })
    .filter(element => !isInHorizontalScroller(element.parentElement))
    .map(element => element.ariaLabel ?? element.textContent);
}

/** Leaves the page in the other theme, because each switch renders every mounted screen again. */
async function checkBothThemes(page: Page, stopName: string) {
  const isDark = await page.evaluate(
    () => matchMedia("(prefers-color-scheme: dark)").matches
  );
  const [currentScheme, otherScheme] = isDark
    ? (["dark", "light"] as const)
    : (["light", "dark"] as const);
  expect
    .soft(await listAxeViolations(page), `${stopName}: axe, ${currentScheme}`)
    .toEqual([]);

  // Only the colour rules can differ between the themes.
  await setColorScheme(page, otherScheme);
  const violations = await listAxeViolations(page, {
    runOnly: ["color-contrast", "link-in-text-block"]
  });
  expect.soft(violations, `${stopName}: axe, ${otherScheme}`).toEqual([]);
}

/** The assertions are soft, so that one run reports every faulty stop. */
export async function checkScreen(
  page: Page,
  { name: stopName, allowsUuid }: TourStop
) {
  const patterns = allowsUuid
    ? RAW_VALUE_PATTERNS
    : [...RAW_VALUE_PATTERNS, UUID_PATTERN];
  const shownText = await page.evaluate(readShownText);
  expect
    .soft(
      patterns.flatMap(pattern => shownText.match(pattern) ?? []),
      `${stopName}: raw values`
    )
    .toEqual([]);
  expect
    .soft(
      await page.evaluate(listOverflowingElements),
      `${stopName}: horizontal overflow`
    )
    .toEqual([]);
  await checkBothThemes(page, stopName);
}
