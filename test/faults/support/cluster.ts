import { join } from "node:path";
import { createRouteCaller } from "@chancery/dev/server/route_caller";
import { openDatabase } from "@chancery/server/db/database";
import { findAccountCode } from "../../support/memory_mailer";
import {
  runCreateAdmin,
  startServerProcess
} from "../../support/server_process";
import { startSmtpServer } from "../../support/smtp_server";
import {
  createTestEnvironment,
  generateRandomHex
} from "../../support/test_environment";
import { generateIdentity } from "../../support/test_server";
import { waitUntil } from "../../support/wait_until";
import { startRedis, startS3Store } from "./service_process";
import { startDatabaseProxy } from "./tcp_proxy";

async function startNode(
  sharedVariables: Record<string, string>,
  name: string
) {
  const databaseProxy = await startDatabaseProxy(sharedVariables.DATABASE_URL);
  const variables = {
    ...sharedVariables,
    DATABASE_URL: databaseProxy.url,
    DATA_DIR: join(sharedVariables.DATA_DIR, name)
  };
  let serverProcess = await startServerProcess(variables);
  const { url, port } = serverProcess;
  return {
    url,
    port,
    databaseProxy,
    dataDirectory: variables.DATA_DIR,
    kill: () => serverProcess.stop("SIGKILL"),
    async restart() {
      await serverProcess.stop("SIGKILL");
      serverProcess = await startServerProcess({
        ...variables,
        PORT: String(port)
      });
    }
  };
}

/** Two built servers that share Redis, an S3 store and PostgreSQL, which each reaches through its own proxy. */
export async function startCluster() {
  const [environment, smtpServer, redis, s3Store] = await Promise.all([
    createTestEnvironment(),
    startSmtpServer(),
    startRedis(),
    startS3Store()
  ]);
  const variables = {
    ...environment.variables,
    SMTP_URL: smtpServer.url,
    REDIS_URL: redis.url,
    S3_URL: s3Store.url,
    LOG_LEVEL: "fatal"
  };
  const nodes = [
    await startNode(variables, "first"),
    await startNode(variables, "second")
  ];
  const database = openDatabase(variables.DATABASE_URL);

  const password = generateRandomHex();
  const { workId, name, email } = generateIdentity();
  runCreateAdmin(variables, { workId, name, email, password });
  const {
    accessToken,
    user: { unitId }
  } = await createRouteCaller(nodes[0].url).call("signIn", {
    body: { login: workId, password }
  });
  const admin = createRouteCaller(nodes[0].url, () => accessToken);

  return {
    nodes,
    redis,
    database,
    /** Calls the first node. */
    admin,
    async createUser() {
      const user = await admin.call("createUser", {
        body: { ...generateIdentity(), unitId }
      });
      const mail = await waitUntil(() =>
        smtpServer.mails.find(({ envelopeRecipients }) =>
          envelopeRecipients.includes(user.email)
        )
      );
      await admin.call("setPassword", {
        body: { login: user.workId, code: findAccountCode(mail.text), password }
      });
      return { ...user, password };
    },
    async close() {
      await Promise.all(nodes.map(node => node.kill()));
      nodes.forEach(node => node.databaseProxy.close());
      await Promise.all([
        redis.stop(),
        s3Store.stop(),
        smtpServer.close(),
        database.$pool.end()
      ]);
      await environment.destroy();
    }
  };
}
