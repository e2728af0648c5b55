import { test } from "node:test";

const SERVER_TIME_ZONES = ["UTC", "Pacific/Auckland"];

/** Runs `action` once in each zone. The test server shares this process, and Node applies `TZ` on assignment. */
export function testInServerTimeZones(name: string, action: () => unknown) {
  for (const timeZone of SERVER_TIME_ZONES) {
    test(`${name} (server in ${timeZone})`, async () => {
      const previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
      process.env.TZ = timeZone;
      try {
        await action();
      } finally {
        process.env.TZ = previousTimeZone;
      }
    });
  }
}
