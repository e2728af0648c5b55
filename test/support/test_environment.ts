import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  createDatabaseIfMissing,
  dropDatabase,
  getLocalDatabaseUrl,
  replaceDatabaseName
} from "@chancery/dev/server/local_postgres";

export function generateRandomHex(byteCount = 6) {
  return randomBytes(byteCount).toString("hex");
}

/** An empty database and data directory, with the variables that a server needs to use them. */
export async function createTestEnvironment() {
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL || getLocalDatabaseUrl("postgres"),
    `chancery_test_${generateRandomHex()}`
  );
  await createDatabaseIfMissing(databaseUrl);
  const dataDirectory = await mkdtemp(join(tmpdir(), "chancery-test-"));
  return {
    variables: {
      DATABASE_URL: databaseUrl,
      DATA_DIR: dataDirectory,
      SECRET_KEY: generateRandomHex(32),
      SMTP_URL: "smtp://localhost",
      MAIL_FROM: "chancery@example.org",
      PORT: "0",
      LOG_LEVEL: "error",
      RATE_LIMIT_PER_MINUTE: "100000000"
    },
    async destroy() {
      await dropDatabase(databaseUrl);
      await rm(dataDirectory, { recursive: true, force: true });
    }
  };
}
