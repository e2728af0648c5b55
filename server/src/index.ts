import { systemClock } from "./clock";
import { createServer } from "./create_server";
import { loadEnvironmentFile } from "./environment_file";
import { exitWithError } from "./exit_with_error";
import { createLogger } from "./logger";
import { createSmtpMailer } from "./mailer";
import { parseSettings } from "./settings";

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const server = await createServer({
    settings,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL)
  });
  logger.info({ url: server.url }, "Server started");

  await new Promise(resolve =>
    process.on("SIGINT", resolve).on("SIGTERM", resolve)
  );
  await server.close();
  logger.info("Server stopped");
}

loadEnvironmentFile();
startServer().catch(exitWithError);
