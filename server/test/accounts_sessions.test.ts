import assert from "node:assert/strict";
import { test } from "node:test";
import { createRouteCaller } from "@chancery/dev/server/route_caller";
import { SocketCloseCode } from "@chancery/shared";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { startTestServer } from "@chancery/test/support/test_server";
import { millisecondsInDay } from "date-fns/constants";
import { deleteExpiredAccountData } from "../src/service/accounts/retention";
import { generateRandomHex } from "@chancery/test/support/test_environment";

const server = await startSuiteServer();

async function signInNewUser() {
  const { workId, password } = await server.createUser();
  return server.anonymous.call("signIn", { body: { login: workId, password } });
}

function refreshSession(refreshToken: string) {
  return server.anonymous.call("refreshSession", { body: { refreshToken } });
}

test("an access token expires after 15 minutes", async () => {
  const { accessToken } = await signInNewUser();
  server.clock.advanceTime(15 * 60_000);
  await assert.rejects(
    createRouteCaller(server.url, () => accessToken).call("getAccount"),
    { status: 401 }
  );
});

test("a refresh rotates the token", async () => {
  const first = await signInNewUser();
  const second = await refreshSession(first.refreshToken);

  assert.notEqual(second.refreshToken, first.refreshToken);
});

test("refresh tokens are stored hashed", async () => {
  const first = await signInNewUser();
  const second = await refreshSession(first.refreshToken);

  const storedText = JSON.stringify(
    await server.context.database.any("SELECT * FROM sessions")
  );
  assert.ok(
    !storedText.includes(first.refreshToken) &&
      !storedText.includes(second.refreshToken)
  );
});

test("a refresh can be repeated for 30 seconds", async () => {
  const { refreshToken } = await signInNewUser();
  server.clock.setTime(new Date());
  const lostResponse = await refreshSession(refreshToken);
  server.clock.advanceTime(30_000);
  assert.equal(
    (await refreshSession(refreshToken)).refreshToken,
    lostResponse.refreshToken
  );
});

test("a refresh token replayed after 30 seconds ends its session", async () => {
  const first = await signInNewUser();
  const second = await refreshSession(first.refreshToken);
  server.clock.advanceTime(30_001);
  await assert.rejects(refreshSession(first.refreshToken), { status: 401 });
  await assert.rejects(refreshSession(second.refreshToken), { status: 401 });
});

test("sign-out stops the token and closes the socket", async () => {
  const user = await server.createUser();
  const socket = await user.openSocket();
  await user.call("signOut");
  assert.equal(await socket.waitForClose(), SocketCloseCode.unauthorized);
  await assert.rejects(user.call("getAccount"), { status: 401 });
});

test("a token with a wrong signature ends no session", async () => {
  const { accessToken, refreshToken } = await signInNewUser();
  await server.anonymous.call("signOutWithToken", {
    body: { accessToken: accessToken.replace(/[^.]+$/, "signature") }
  });
  await assert.doesNotReject(refreshSession(refreshToken));
});

test("a user cannot revoke another user's session", async () => {
  const [owner, otherUser] = [
    await server.createUser(),
    await server.createUser()
  ];
  const { items } = await owner.call("listSessions");
  await assert.rejects(
    otherUser.call("revokeSession", { params: { id: items[0].id } }),
    { status: 404 }
  );
});

test("disabling a user ends all their sessions permanently", async () => {
  const phone = await server.createUser();
  const tablet = await server.signInUser(phone.id);
  const socket = await tablet.openSocket();
  await server.admin.call("updateUser", {
    params: { id: phone.id },
    body: { status: "disabled" }
  });
  await server.admin.call("updateUser", {
    params: { id: phone.id },
    body: { status: "active" }
  });

  assert.equal(await socket.waitForClose(), SocketCloseCode.unauthorized);
  await assert.rejects(phone.call("getAccount"), { status: 401 });
});

test("a password change keeps only the current session", async () => {
  const phone = await server.createUser();
  await server.signInUser(phone.id);
  await phone.call("changePassword", {
    body: { currentPassword: phone.password, password: generateRandomHex() }
  });
  assert.deepEqual(
    (await phone.call("listSessions")).items.map(session => session.isCurrent),
    [true]
  );
});

test("a password change requires the current password", async () => {
  const user = await server.createUser();
  await assert.rejects(
    user.call("changePassword", {
      body: { currentPassword: "incorrect", password: generateRandomHex() }
    }),
    {
      status: 400,
      details: { fields: { currentPassword: "wrong_password" } }
    }
  );
});

test("the daily clean-up ends only sessions that have been idle for 30 days", async context => {
  const ownServer = await startTestServer();
  context.after(() => ownServer.close());
  const idleDevice = ownServer.admin;
  ownServer.clock.advanceTime(2 * millisecondsInDay);
  const recentDevice = await ownServer.signInUser(idleDevice.id);
  ownServer.clock.advanceTime(29 * millisecondsInDay);

  await deleteExpiredAccountData(ownServer.context);
  await assert.rejects(idleDevice.call("getAccount"), { status: 401 });
  await recentDevice.call("getAccount");
});
