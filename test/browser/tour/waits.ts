import { expect, type Page, type Request } from "@playwright/test";

const STABLE_FRAME_COUNT = 3;

/** Resolves once the DOM has not changed for `STABLE_FRAME_COUNT` frames. */
export function waitForStableDom(page: Page) {
  return page.evaluate(async requiredCount => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true
    });
    while (frameCount++ < requiredCount) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

/** Returns a function that waits until the page has no pending request, loading indicator or animation. */
export function createIdleWaiter(page: Page, loadingLabel: string) {
  const pendingRequests = new Set<Request>();
  page.on("request", request => pendingRequests.add(request));
  page.on("requestfinished", request => pendingRequests.delete(request));
  page.on("requestfailed", request => pendingRequests.delete(request));
  // A request that a restart interrupts may emit neither event.
  page.on("framenavigated", frame => {
    if (frame === page.mainFrame()) pendingRequests.clear();
  });
  const indicators = page.locator(
    `[aria-label="${loadingLabel}"]:visible:not([aria-hidden=true] *)`
  );

  async function countPendingWork() {
    await waitForStableDom(page);
    return (await indicators.count()) + pendingRequests.size;
  }
  return () =>
    expect
      .poll(countPendingWork, {
        message: "pending requests and loading indicators",
        intervals: [20]
      })
      .toBe(0);
}
