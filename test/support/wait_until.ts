import { setTimeout as sleep } from "node:timers/promises";

/** Polls `readValue` and returns its first truthy result. */
export async function waitUntil<Value>(
  readValue: () => Value | Promise<Value>,
  timeoutMs = 30_000
) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await sleep(10);
  }
  throw new Error(
    `Timed out after ${timeoutMs} ms waiting for: ${readValue.toString()}`
  );
}
