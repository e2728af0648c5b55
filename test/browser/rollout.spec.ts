import { once } from "node:events";
import { createServer } from "node:http";
import { createExampleApp } from "@chancery/dev/example-app/example_app";
import { runWithDatabase } from "@chancery/dev/server/local_postgres";
import { createRouteCaller } from "@chancery/dev/server/route_caller";
import { findAccountCode } from "../support/memory_mailer";
import { runCreateAdmin, startServerProcess } from "../support/server_process";
import { startSmtpServer } from "../support/smtp_server";
import {
  createHandoff,
  exchangeToken,
  registerTestApp
} from "../support/test_apps";
import {
  createTestEnvironment,
  generateRandomHex
} from "../support/test_environment";
import { generateIdentity } from "../support/test_server";
import { waitUntil } from "../support/wait_until";
import {
  expect,
  fillField,
  openTile,
  pressButton,
  test as base
} from "./support";
import { chooseStaffFile } from "./support/admin_actions";

const INVALID_TOKEN = { status: 401, code: "handoff_token_invalid" };
// The markup in each name must reach the example app's page as text.
const STAFF = Array.from({ length: 2000 }, (_value, index) => ({
  workId: `S${index}`,
  name: `Ann <b>O'Neil</b> ${index}`,
  email: `s${index}@example.org`,
  unit: `Department ${index % 10}/Team ${index % 100}`
}));

const test = base.extend({
  /** The built server on an empty database, after the operator has created the first admin. */
  installation: async ({ browserName: _browserName }, use) => {
    const environment = await createTestEnvironment();
    const smtpServer = await startSmtpServer();
    const variables = { ...environment.variables, SMTP_URL: smtpServer.url };
    const admin = { ...generateIdentity(), password: generateRandomHex() };
    expect(runCreateAdmin(variables, admin).stderr).toBe("");
    const server = await startServerProcess(variables);
    await use({
      serverUrl: server.url,
      databaseUrl: variables.DATABASE_URL,
      mails: smtpServer.mails,
      admin
    });
    await server.stop();
    await smtpServer.close();
    await environment.destroy();
  },

  appServer: async ({ browserName: _browserName }, use) => {
    const appServer = createServer().listen(0, "127.0.0.1");
    await once(appServer, "listening");
    await use(appServer);
    appServer.close();
  }
});

async function importStaffInConsole(page) {
  await pressButton(page, /^Import your staff/);
  await chooseStaffFile(page, "Choose a file", STAFF);
  await pressButton(page, /^Import 2,?000 people$/);
  await pressButton(page, "Import");
  await page.getByRole("button", { name: "View members" }).waitFor();
  await pressButton(page, "Back");
}

async function registerAppInConsole(page, entryUrl) {
  await pressButton(page, "Third-party apps");
  await page.getByRole("button", { name: "Register an app" }).first().click();
  await fillField(page, "Name", "Example app");
  await fillField(page, "Web address", entryUrl);
  await pressButton(page, "Register");
  const readValue = async label =>
    (
      await page
        .getByRole("dialog")
        .getByRole("button", { name: label })
        .textContent()
    ).slice(label.length);
  return { id: await readValue("App ID"), secret: await readValue("Secret") };
}

async function activateAccount(page, workId, code) {
  await pressButton(page, "Activate account");
  await fillField(page, "Work ID or e-mail", workId);
  await fillField(page, "Code", code);
  await fillField(page, "New password", generateRandomHex());
  await pressButton(page, "Activate and sign in");
}

async function signInOverHttp(serverUrl, { workId, password }) {
  const { user, accessToken } = await createRouteCaller(serverUrl).call(
    "signIn",
    { body: { login: workId, password } }
  );
  return { ...user, ...createRouteCaller(serverUrl, () => accessToken) };
}

test("a department goes from an empty database to a signed-in third-party app", async ({
  installation,
  appServer,
  openApp
}) => {
  test.slow();
  const { serverUrl, databaseUrl, mails } = installation;
  const admin = await signInOverHttp(serverUrl, installation.admin);
  const anonymous = createRouteCaller(serverUrl);

  const app =
    await test.step("the admin imports staff and registers the app", async () => {
      const page = await openApp(installation.admin, { serverUrl });
      await pressButton(page, "Set it up");
      await importStaffInConsole(page);
      await expect(page.getByText("Import your staff")).toHaveCount(0);
      expect((await admin.call("getMemberCounts")).invited).toBe(STAFF.length);
      return registerAppInConsole(
        page,
        `http://127.0.0.1:${appServer.address().port}/`
      );
    });
  appServer.on(
    "request",
    createExampleApp({
      chanceryUrl: serverUrl,
      appId: app.id,
      appSecret: app.secret
    })
  );

  const usedToken =
    await test.step("the app greets a new member by name", async () => {
      const mail = await waitUntil(() => mails[0]);
      const member = STAFF.find(({ email }) =>
        mail.envelopeRecipients.includes(email)
      );
      const page = await openApp(null, { serverUrl });
      await activateAccount(page, member.workId, findAccountCode(mail.text));
      await openTile(page, "Example app");

      const frame = page.locator("iframe");
      await expect(frame.contentFrame().getByRole("heading")).toHaveText(
        `Hello, ${member.name}`
      );
      return new URL(await frame.getAttribute("src")).searchParams.get(
        "chancery_token"
      );
    });

  await test.step("a second use of the token fails", () =>
    expect(exchangeToken(anonymous, app, usedToken)).rejects.toMatchObject(
      INVALID_TOKEN
    ));

  await test.step("a token for another app fails", async () => {
    const { token } = await createHandoff(admin, await registerTestApp(admin));
    await expect(exchangeToken(anonymous, app, token)).rejects.toMatchObject(
      INVALID_TOKEN
    );
  });

  await test.step("a late token fails", async () => {
    const { token } = await createHandoff(admin, app);
    await runWithDatabase(databaseUrl, database =>
      database.none(
        "UPDATE handoff_tokens SET expires_at = expires_at - interval '60 seconds'"
      )
    );
    await expect(exchangeToken(anonymous, app, token)).rejects.toMatchObject(
      INVALID_TOKEN
    );
  });
});
