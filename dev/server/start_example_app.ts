import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import type { RunningServer } from "@chancery/server/create_server";
import { generateSecretToken } from "@chancery/server/service/accounts/secrets";
import { hashAppSecret } from "@chancery/server/service/apps/credentials";
import { getExampleAppUrl, PREFERRED_EXAMPLE_APP_PORT } from "../addresses";
import { createExampleApp } from "../example-app/example_app";

async function listenOnLoopback(port: number): Promise<Server> {
  const httpServer = createServer().listen(port, "127.0.0.1");
  await once(httpServer, "listening");
  return httpServer;
}

/** Serves the example app until the process ends, and gives its sample registration this run's port and secret. */
export async function startExampleApp({
  url,
  context: { database, settings }
}: RunningServer): Promise<void> {
  const httpServer = await listenOnLoopback(PREFERRED_EXAMPLE_APP_PORT).catch(
    () => listenOnLoopback(0)
  );
  const { port } = httpServer.address() as AddressInfo;
  const appSecret = generateSecretToken();
  const app = await database.oneOrNone<{ id: string }>(
    `UPDATE apps SET entry_url = $(entryUrl), secret_hash = $(secretHash)
     WHERE id = (SELECT id FROM apps WHERE entry_url LIKE $(urlPattern) ORDER BY created_at LIMIT 1)
     RETURNING id`,
    {
      entryUrl: getExampleAppUrl(port),
      secretHash: hashAppSecret(settings, appSecret),
      urlPattern: getExampleAppUrl("%")
    }
  );
  if (!app) {
    // An admin has removed the registration.
    httpServer.close();
    return;
  }
  httpServer.on(
    "request",
    createExampleApp({ chanceryUrl: url, appId: app.id, appSecret })
  );
}
