import { createServer } from "@chancery/server/create_server";
import { createLogger } from "@chancery/server/logger";
import { runMigrations } from "@chancery/server/db/migrate";
import { hasActiveRootAdmin } from "@chancery/server/repository/accounts/accounts";
import type { Settings } from "@chancery/server/settings";
import { subDays } from "date-fns/subDays";
import { AdjustableClock } from "../server/adjustable_clock";
import { silentMailer } from "../server/console_mailer";
import { runWithDatabase } from "../server/local_postgres";
import { sampleLoaders } from "./loaders";
import { createSampleOffice, type SampleOptions } from "./sample_office";
import { SAMPLE_PASSWORD } from "./staff";

const OFFICE_AGE_DAYS = 120;

async function runSampleLoaders(
  settings: Settings,
  options: SampleOptions
): Promise<void> {
  const clock = new AdjustableClock();
  const server = await createServer({
    settings: {
      ...settings,
      PORT: 0,
      RATE_LIMIT_PER_MINUTE: Number.MAX_SAFE_INTEGER
    },
    clock,
    mailer: silentMailer,
    logger: createLogger("error")
  });
  const { database } = server.context;
  try {
    await database.none("CREATE TABLE incomplete_sample_data ()");
    clock.setTime(subDays(options.now, OFFICE_AGE_DAYS));
    const office = await createSampleOffice(server, clock, options);
    for (const loadSamples of sampleLoaders) {
      clock.setTime(options.now);
      await loadSamples(office);
    }
    await database.none(
      "DELETE FROM sessions; DROP TABLE incomplete_sample_data"
    );
  } finally {
    await server.close();
  }
}

/** Loads the sample office unless the database already has an organization. */
export async function loadSampleDataOnce(
  settings: Settings,
  options: SampleOptions = { now: new Date(), password: SAMPLE_PASSWORD }
): Promise<void> {
  const hasOrganization = await runWithDatabase(
    settings.DATABASE_URL,
    async database => {
      // The marker table remains only after an interrupted load, when the database holds nothing else.
      const marker = await database.oneOrNone<object>(
        "SELECT FROM pg_tables WHERE tablename = 'incomplete_sample_data'"
      );
      if (marker) {
        await database.none(
          "DROP SCHEMA public, pgboss CASCADE; CREATE SCHEMA public"
        );
      }
      await runMigrations(settings.DATABASE_URL);
      return hasActiveRootAdmin(database);
    }
  );
  if (hasOrganization) return;
  console.log("Loading the sample office…");
  await runSampleLoaders(settings, options);
}
