import type { mock } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";

/** Advances mocked timers one second at a time, and lets promises settle in between. */
export async function advanceSeconds({ timers }: typeof mock, seconds: number) {
  for (let elapsed = 0; elapsed < seconds; elapsed++) {
    await flushPromises();
    timers.tick(1000);
  }
  await flushPromises();
}
