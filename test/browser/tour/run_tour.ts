import type { Translation } from "@chancery/shared";
import { expect, test, type Page } from "@playwright/test";
import { tapButton, type TourStop } from "./actions";
import { createIdleWaiter } from "./waits";

/** Pushed screens, sheets and dialogs. The tabs are nested in a route, and count as one. */
const LAYER_SELECTOR =
  "[data-testid^=route-]:not([data-testid^=route-] *), [role=dialog]";

/** Opens `stops` depth first, and calls `onStop` while each is on the screen. */
export async function runTour(
  page: Page,
  text: Translation,
  stops: TourStop[],
  onStop: (stop: TourStop) => Promise<void>
) {
  const waitUntilIdle = createIdleWaiter(page, text.common.loading);
  const layers = page.locator(LAYER_SELECTOR);
  const scrim = page
    .locator("[role=dialog]")
    .last()
    .getByLabel(text.common.dismiss, { exact: true });

  async function closeTopLayer() {
    const layerCount = await layers.count();
    if (await scrim.isVisible()) {
      await scrim.click({ position: { x: 5, y: 5 } });
    } else {
      await tapButton(
        new RegExp(`^(${text.common.back}|${text.common.close})$`)
      )(page);
    }
    await expect(layers).toHaveCount(layerCount - 1);
  }

  async function visitStop(stop: TourStop) {
    const initialLayerCount = await layers.count();
    for (const [index, runAction] of stop.actions.entries()) {
      if (index > 0) await waitUntilIdle();
      await runAction(page);
    }
    if (stop.route) {
      await expect(
        page.getByTestId(`route-${stop.route}`).last()
      ).toBeVisible();
    }
    await waitUntilIdle();
    await onStop(stop);
    await visitStops(stop.stops ?? []);
    while ((await layers.count()) > initialLayerCount) await closeTopLayer();
  }

  async function visitStops(siblings: TourStop[]) {
    for (const stop of siblings) {
      await test.step(stop.name, () => visitStop(stop));
    }
  }

  await layers.first().waitFor();
  await waitUntilIdle();
  await visitStops(stops);
}
