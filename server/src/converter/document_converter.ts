import { existsSync } from "node:fs";
import { delimiter, resolve } from "node:path";
import { SettingsError } from "../settings";
import { CONVERSION_TIMEOUT_MS, RENDER_TIMEOUT_MS } from "./limits";
import { WorkerPool } from "./worker_pool";

/** `setting` is an executable's path or "off". Without it, `soffice` is looked up on PATH. */
export function findLibreOffice(setting?: string): string | null {
  if (setting === "off") return null;
  if (setting === undefined) {
    const directories = process.env.PATH?.split(delimiter) ?? [];
    return (
      directories
        .map(directory => resolve(directory, "soffice"))
        .find(existsSync) ?? null
    );
  }
  if (!existsSync(setting)) {
    throw new SettingsError(`LIBREOFFICE_PATH=${setting} does not exist.`);
  }
  return resolve(setting);
}

/** One server's worker processes. Rendering has its own pool, so a page never waits behind a conversion. */
export class DocumentConverter {
  readonly libreOfficePath: string | null;
  /** The two job queues use one worker each, which leaves one for a user who is waiting. */
  readonly conversionPool = new WorkerPool({
    maxWorkerCount: 3,
    niceness: 10,
    taskTimeoutMs: CONVERSION_TIMEOUT_MS,
    idleTimeoutMs: 60_000
  });
  readonly renderPool = new WorkerPool({
    maxWorkerCount: 2,
    niceness: 5,
    taskTimeoutMs: RENDER_TIMEOUT_MS,
    idleTimeoutMs: 60 * 60_000
  });
  readonly spreadsheetPool = new WorkerPool({
    maxWorkerCount: 2,
    niceness: 5,
    taskTimeoutMs: 60_000,
    idleTimeoutMs: 5 * 60_000
  });
  /** Conversions in progress, by content hash. */
  readonly activeConversions = new Map<string, Promise<void>>();

  constructor(libreOfficeSetting?: string) {
    this.libreOfficePath = findLibreOffice(libreOfficeSetting);
  }

  close(): void {
    this.conversionPool.close();
    this.renderPool.close();
    this.spreadsheetPool.close();
  }
}
