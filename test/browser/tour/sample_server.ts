import { SAMPLE_TIME_ZONE } from "@chancery/dev/sample/attendance";
import { loadSampleDataOnce } from "@chancery/dev/sample/load_sample_data";
import { AdjustableClock } from "@chancery/dev/server/adjustable_clock";
import { startExampleApp } from "@chancery/dev/server/start_example_app";
import { createServer } from "@chancery/server/create_server";
import { createLogger } from "@chancery/server/logger";
import { parseSettings } from "@chancery/server/settings";
import { convertToInstant } from "@chancery/server/time_zones";
import { MemoryMailer } from "../../support/memory_mailer";
import {
  createTestEnvironment,
  generateRandomHex
} from "../../support/test_environment";

/** A Wednesday. The sample data, the server and the browser all use it, so the real date has no effect. */
export const TOUR_TIME = convertToInstant(
  "2027-03-17",
  "13:10",
  SAMPLE_TIME_ZONE
);

/** The real server, on a new database that holds the sample office with a random password. */
export async function startSampleServer() {
  const environment = await createTestEnvironment();
  const settings = parseSettings({
    ...environment.variables,
    LIBREOFFICE_PATH: "off"
  });
  const password = generateRandomHex(12);
  await loadSampleDataOnce(settings, { now: TOUR_TIME, password });

  const clock = new AdjustableClock();
  clock.setTime(TOUR_TIME);
  const server = await createServer({
    settings,
    clock,
    mailer: new MemoryMailer(),
    logger: createLogger(settings.LOG_LEVEL)
  });
  await startExampleApp(server);

  return {
    url: server.url,
    password,
    async close() {
      await server.close();
      await environment.destroy();
    }
  };
}

export type SampleServer = Awaited<ReturnType<typeof startSampleServer>>;
