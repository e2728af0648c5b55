import { expect, type Page } from "@playwright/test";
import axe from "axe-core";

/** Fails on any serious or critical axe violation in what the page shows now. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ iframes: false, resultTypes: ['violations'] })"
  );
  const descriptions = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`)
    );
  expect(descriptions).toEqual([]);
}
