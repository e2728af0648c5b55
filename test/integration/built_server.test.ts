import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import https from "node:https";
import { join } from "node:path";
import { test } from "node:test";
import { createRouteCaller } from "@chancery/dev/server/route_caller";
import { generate as generateCertificate } from "selfsigned";
import { openChat, waitForFirstLoad } from "../support/chat_clients";
import { startClient } from "../support/contract_targets";
import { findAccountCode } from "../support/memory_mailer";
import {
  runCreateAdmin,
  runServerCommand,
  startServerProcess
} from "../support/server_process";
import { startSmtpServer } from "../support/smtp_server";
import { createNodeSocketFactory } from "../support/test_client";
import {
  createTestEnvironment,
  generateRandomHex
} from "../support/test_environment";
import { generateIdentity } from "../support/test_server";
import { waitUntil } from "../support/wait_until";

async function createInstallation(context) {
  const environment = await createTestEnvironment();
  const admin = { ...generateIdentity(), password: generateRandomHex() };
  let server;
  context.after(async () => {
    await server?.stop();
    await environment.destroy();
  });
  assert.equal(runCreateAdmin(environment.variables, admin).stderr, "");
  const startServer = async (overrides = {}) =>
    (server = await startServerProcess({
      ...environment.variables,
      ...overrides
    }));
  return { variables: environment.variables, admin, startServer };
}

async function createCertificate(directory) {
  const files = {
    TLS_CERT_FILE: join(directory, "cert.pem"),
    TLS_KEY_FILE: join(directory, "key.pem")
  };
  const pems = await generateCertificate(
    [{ name: "commonName", value: "localhost" }],
    { keyType: "ec", algorithm: "sha256" }
  );
  writeFileSync(files.TLS_CERT_FILE, pems.cert);
  writeFileSync(files.TLS_KEY_FILE, pems.private);
  return files;
}

test("two people chat over TLS", async context => {
  const { variables, admin, startServer } = await createInstallation(context);
  const smtpServer = await startSmtpServer();
  context.after(() => smtpServer.close());
  const certificateFiles = await createCertificate(variables.DATA_DIR);
  const { url } = await startServer({
    ...certificateFiles,
    SMTP_URL: smtpServer.url
  });
  const ca = readFileSync(certificateFiles.TLS_CERT_FILE);
  https.globalAgent.options.ca = ca;
  const target = {
    clientOptions: {
      serverUrl: url,
      openSocket: createNodeSocketFactory({ ca })
    }
  };

  const sender = await startClient(context, target, admin);
  const { api, chat, userStore } = sender.session;
  const user = await api.call("createUser", {
    body: { ...generateIdentity(), unitId: userStore.getState().unitId }
  });
  const { text } = await waitUntil(() => smtpServer.mails[0]);
  const password = generateRandomHex();
  await api.call("setPassword", {
    body: { login: user.workId, code: findAccountCode(text), password }
  });
  const recipient = await startClient(context, target, { ...user, password });
  const conversationId = await chat.openDirectChat(user.id);
  await waitForFirstLoad(recipient);

  const messageId = chat.sendMessage(conversationId, {
    kind: "text",
    body: "hello"
  });
  assert.equal(
    (await openChat(recipient, conversationId).waitForMessage(messageId)).body,
    "hello"
  );
});

test("SIGTERM ends the server with exit code 0", async context => {
  const server = await (await createInstallation(context)).startServer();
  await fetch(`${server.url}/healthz`);
  assert.equal(await server.stop("SIGTERM"), 0);
});

test("create-admin refuses a database that already has an organization", async context => {
  const { variables, admin } = await createInstallation(context);
  const { status, stderr } = runCreateAdmin(variables, {
    ...admin,
    ...generateIdentity()
  });
  assert.equal(status, 1);
  assert.match(stderr, /already has an organization/);
});

test("set-email replaces an account's address without its owner", async context => {
  const { variables, admin, startServer } = await createInstallation(context);
  const { email } = generateIdentity();
  runServerCommand(variables, [
    "set-email",
    "--work-id",
    admin.workId,
    "--email",
    email
  ]);

  const { url } = await startServer();
  const { user } = await createRouteCaller(url).call("signIn", {
    body: { login: email, password: admin.password }
  });
  assert.equal(user.workId, admin.workId);
});
