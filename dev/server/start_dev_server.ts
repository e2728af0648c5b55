import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { systemClock } from "@chancery/server/clock";
import {
  createServer,
  type RunningServer
} from "@chancery/server/create_server";
import { createLogger } from "@chancery/server/logger";
import { parseSettings } from "@chancery/server/settings";
import { loadSampleDataOnce } from "../sample/load_sample_data";
import { consoleMailer } from "./console_mailer";
import { createDatabaseIfMissing, getLocalDatabaseUrl } from "./local_postgres";

/** The key is kept, so that sign-ins survive a restart. */
function loadSecretKey(dataDirectory: string): string {
  const keyPath = join(dataDirectory, "secret-key");
  mkdirSync(dataDirectory, { recursive: true });
  if (!existsSync(keyPath)) {
    writeFileSync(keyPath, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return readFileSync(keyPath, "utf8");
}

/** The real server on loopback, with the sample office and a mailer that prints. */
export async function startDevServer(): Promise<RunningServer> {
  const dataDirectory =
    process.env.DATA_DIR || join(import.meta.dirname, "../.data");
  const settings = parseSettings({
    DATABASE_URL:
      process.env.DATABASE_URL || getLocalDatabaseUrl("chancery_dev"),
    PORT: process.env.PORT || "0",
    LOG_LEVEL: process.env.LOG_LEVEL || "warn",
    DATA_DIR: dataDirectory,
    SECRET_KEY: loadSecretKey(dataDirectory),
    SMTP_URL: "smtp://localhost",
    MAIL_FROM: "chancery@lakeside.example"
  });
  await createDatabaseIfMissing(settings.DATABASE_URL);
  await loadSampleDataOnce(settings);
  return createServer({
    settings,
    clock: systemClock,
    mailer: consoleMailer,
    logger: createLogger(settings.LOG_LEVEL)
  });
}
