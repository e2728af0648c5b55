import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createDepartment,
  updateMember
} from "@chancery/test/support/test_admin";
import {
  createHandoff,
  exchangeToken,
  registerTestApp,
  updateTestApp
} from "@chancery/test/support/test_apps";

const server = await startSuiteServer();
const INVALID_TOKEN = { status: 401, code: "handoff_token_invalid" };
const INVALID_SECRET = { status: 401, code: "app_credentials_invalid" };

async function startHandoff() {
  const { admin, member } = await createDepartment(server);
  const app = await registerTestApp(admin);
  const handoff = await createHandoff(member, app);
  const exchangeTokenAsApp = credentials =>
    exchangeToken(server.anonymous, credentials, handoff.token);
  return { admin, member, app, handoff, exchangeTokenAsApp };
}

test("a token tells the app who the user is and nothing else", async () => {
  const { member, app, exchangeTokenAsApp } = await startHandoff();
  const { id, workId, name } = member;
  assert.deepEqual(await exchangeTokenAsApp(app), { id, workId, name });
});

test("the token joins the entry URL's own query and fragment", async () => {
  const app = await registerTestApp(server.admin, {
    entryUrl: "https://rooms.example/?floor=2#/today"
  });
  const { url, token } = await createHandoff(server.admin, app);
  assert.equal(
    url,
    `https://rooms.example/?floor=2&chancery_token=${token}#/today`
  );
});

test("only one of several concurrent exchanges succeeds", async () => {
  const { app, exchangeTokenAsApp } = await startHandoff();
  const results = await Promise.allSettled(
    Array.from({ length: 8 }, () => exchangeTokenAsApp(app))
  );
  assert.equal(
    results.filter(({ status }) => status === "fulfilled").length,
    1
  );
});

test("a token works after 59 seconds", async () => {
  server.clock.setTime(new Date("2030-01-01T00:00:00Z"));
  const { member, app, exchangeTokenAsApp } = await startHandoff();
  server.clock.setTime(new Date("2030-01-01T00:00:59Z"));
  assert.equal((await exchangeTokenAsApp(app)).id, member.id);
});

test("a token fails after 60 seconds", async () => {
  server.clock.setTime(new Date("2030-01-01T00:00:00Z"));
  const { app, exchangeTokenAsApp } = await startHandoff();
  server.clock.setTime(new Date("2030-01-01T00:01:00Z"));
  await assert.rejects(exchangeTokenAsApp(app), INVALID_TOKEN);
});

test("another app can neither exchange nor consume a token", async () => {
  const { admin, member, app, exchangeTokenAsApp } = await startHandoff();
  await assert.rejects(
    exchangeTokenAsApp(await registerTestApp(admin)),
    INVALID_TOKEN
  );
  assert.equal((await exchangeTokenAsApp(app)).id, member.id);
});

test("another app's secret can neither exchange nor consume a token", async () => {
  const { admin, member, app, exchangeTokenAsApp } = await startHandoff();
  const { secret } = await registerTestApp(admin);
  await assert.rejects(exchangeTokenAsApp({ ...app, secret }), INVALID_SECRET);
  assert.equal((await exchangeTokenAsApp(app)).id, member.id);
});

test("after a rotation only the new secret works", async () => {
  const { admin, member, app, exchangeTokenAsApp } = await startHandoff();
  const rotatedApp = await admin.call("rotateAppSecret", { params: app });
  await assert.rejects(exchangeTokenAsApp(app), INVALID_SECRET);
  assert.equal((await exchangeTokenAsApp(rotatedApp)).id, member.id);
});

const REVOCATIONS = {
  "the user signs out": ({ member }) => member.call("signOut"),
  "the user is disabled": ({ admin, member }) =>
    updateMember(admin, member, { status: "disabled" }),
  "the user leaves the allowed units": ({ member }) =>
    updateMember(server.admin, member, { unitId: server.admin.unitId }),
  "the app is disabled": ({ admin, app }) =>
    updateTestApp(admin, app, { enabled: false }),
  "the app is disabled and enabled again": async ({ admin, app }) => {
    await updateTestApp(admin, app, { enabled: false });
    await updateTestApp(admin, app, { enabled: true });
  }
};
for (const [name, revokeAccess] of Object.entries(REVOCATIONS)) {
  test(`a token fails after ${name}`, async () => {
    const fixture = await startHandoff();
    await revokeAccess(fixture);
    await assert.rejects(
      fixture.exchangeTokenAsApp(fixture.app),
      INVALID_TOKEN
    );
  });
}

test("a user outside the allowed units gets no token", async () => {
  const { app } = await startHandoff();
  await assert.rejects(createHandoff(await server.createUser(), app), {
    status: 404
  });
});

test("a handoff token is not an access token", async () => {
  const { handoff } = await startHandoff();
  const response = await server.anonymous.sendRequest(
    "GET",
    "/users",
    undefined,
    { Authorization: `Bearer ${handoff.token}` }
  );
  assert.equal(response.status, 401);
});

test("the database holds neither the secret nor the token", async () => {
  const { app, handoff } = await startHandoff();
  const row = await server.context.database.one(
    "SELECT * FROM apps JOIN handoff_tokens ON app_id = id WHERE id = $(id)",
    app
  );
  assert.doesNotMatch(
    JSON.stringify(row),
    new RegExp(`${app.secret}|${handoff.token}`)
  );
});
