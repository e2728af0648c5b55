import { setTimeout as sleep } from "node:timers/promises";
import type { Database } from "./database";

const PROBE_TIMEOUT_MS = 3000;

export function isDatabaseReachable(database: Database): Promise<boolean> {
  const probe = database.one("SELECT 1").then(
    () => true,
    () => false
  );
  return Promise.race([probe, sleep(PROBE_TIMEOUT_MS, false, { ref: false })]);
}
