import { expect, type Page } from "@playwright/test";
import axe from "axe-core";

/** Describes each serious or critical axe violation in what the page shows now. */
export async function listAxeViolations(
  page: Page,
  options: axe.RunOptions = {}
) {
  if (await page.evaluate("typeof axe === 'undefined'")) {
    await page.evaluate(axe.source);
  }
  const runOptions = {
    iframes: false,
    resultTypes: ["violations"],
    // Both are slow, and neither affects a serious or critical result.
    selectors: false,
    rules: { region: { enabled: false } },
    ...options
  };
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${JSON.stringify(runOptions)}).then(results => results.violations)`
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`)
    );
}

export async function expectAccessible(page: Page) {
  expect(await listAxeViolations(page)).toEqual([]);
}
