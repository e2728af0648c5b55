import { exitWithError } from "@chancery/server/exit_with_error";
import { PREFERRED_APP_PORT } from "./addresses";
import {
  FEATURED_WORK_IDS,
  SAMPLE_PASSWORD,
  SAMPLE_STAFF
} from "./sample/staff";
import { startBrowserDevApp } from "./server/browser_app";
import { startDevServer } from "./server/start_dev_server";
import { startExampleApp } from "./server/start_example_app";

function printSampleLogins(): void {
  const featuredWorkIds: string[] = Object.values(FEATURED_WORK_IDS);
  console.log(`\nSample logins, all with the password ${SAMPLE_PASSWORD}`);
  for (const [workId, name, title, role = "staff"] of Object.values(
    SAMPLE_STAFF
  ).flat()) {
    if (featuredWorkIds.includes(workId)) {
      console.log(`  ${workId}  ${role.padEnd(8)}  ${name}, ${title}`);
    }
  }
}

async function startDevelopment(): Promise<void> {
  const server = await startDevServer();
  await startExampleApp(server);
  const app = await startBrowserDevApp({
    serverUrl: server.url,
    preferredPort: PREFERRED_APP_PORT,
    onStop: () => server.close()
  });
  process.on("SIGINT", () => {
    app.stop().then(() => process.exit(), exitWithError);
  });
  console.log(`Server: ${server.url}`);
  console.log(`App: ${app.url}`);
  printSampleLogins();
}

startDevelopment().catch(exitWithError);
