import assert from "node:assert/strict";
import { test, type TestContext } from "node:test";
import { enqueueRequest } from "@chancery/client";
import { createMemoryDevice } from "../support/memory_device";
import { startSuiteServer } from "../support/suite_server";
import { createTestClient, getUserSession } from "../support/test_client";
import { waitUntil } from "../support/wait_until";

const server = await startSuiteServer();

async function signInOnNewDevice(context: TestContext) {
  const user = await server.createUser();
  const device = createMemoryDevice();
  const manager = createTestClient(server.url, device);
  context.after(() => manager.stopSession());
  await manager.signIn({ login: user.workId, password: user.password });
  const session = getUserSession(manager);
  await waitUntil(() => session.realtime.isReady);
  return { user, device, manager, session };
}

async function expireSessionWithQueuedContact(context: TestContext) {
  const { user, device, manager, session } = await signInOnNewDevice(context);
  device.network.setOnline(false);
  enqueueRequest(session.sendQueue, {
    id: server.admin.id,
    route: "addContact",
    input: { params: { id: server.admin.id } }
  });
  await session.api.call("signOut");
  device.network.setOnline(true);
  await waitUntil(() => manager.store.getState().status === "signedOut");
  return { user, manager };
}

test("five requests with an expired token cause one refresh and five successes", async context => {
  const { user, device, session } = await signInOnNewDevice(context);
  const saveTokens = context.mock.method(device.tokenStorage, "saveTokens");
  server.clock.advanceTime(16 * 60_000);

  const accounts = await Promise.all(
    Array.from({ length: 5 }, () => session.api.call("getAccount"))
  );
  assert.deepEqual(
    accounts.map(account => account.id),
    Array(5).fill(user.id)
  );
  assert.equal(saveTokens.mock.callCount(), 1);
});

test("a session that ends on the server returns the client to sign-in", async context => {
  const { manager, session } = await signInOnNewDevice(context);
  await session.api.call("signOut");
  await waitUntil(() => manager.store.getState().status === "signedOut");
  assert.deepEqual(manager.store.getState(), {
    status: "signedOut",
    hasExpired: true
  });
});

test("a restart restores the session offline", async context => {
  const { user, device, manager } = await signInOnNewDevice(context);
  manager.stopSession();
  device.network.setOnline(false);
  const restartedManager = createTestClient(server.url, device);
  await restartedManager.restoreSession();
  assert.equal(getUserSession(restartedManager).userId, user.id);
});

test("sign-out leaves nothing on the device, even after a late write", async context => {
  const { device, manager, session } = await signInOnNewDevice(context);
  await manager.signOut();
  session.stores.cache.writeValue("lateResponse", "private");
  await waitUntil(() => device.storage.getAllKeys().length === 0);
  assert.equal(device.tokenStorage.tokens, null);
});

async function signOutOffline(context: TestContext) {
  const { user, device, manager } = await signInOnNewDevice(context);
  const { refreshToken } = device.tokenStorage.tokens;
  device.network.setOnline(false);
  await manager.signOut();
  return { user, device, refreshToken };
}

test("an offline sign-out keeps no refresh token", async context => {
  const { device, refreshToken } = await signOutOffline(context);
  assert.equal(device.tokenStorage.tokens, null);
  assert.ok(![...device.storage.values.values()].join().includes(refreshToken));
});

test("an offline sign-out ends the session on reconnect, after the access token has expired", async context => {
  const { device, refreshToken } = await signOutOffline(context);
  server.clock.advanceTime(16 * 60_000);
  device.network.setOnline(true);
  await waitUntil(() => device.storage.getAllKeys().length === 0);
  await assert.rejects(
    server.anonymous.call("refreshSession", { body: { refreshToken } }),
    { status: 401 }
  );
});

test("an offline sign-out ends the session after a restart", async context => {
  const { user, device } = await signOutOffline(context);
  const onlineDevice = { ...device, network: createMemoryDevice().network };
  await createTestClient(server.url, onlineDevice).restoreSession();
  await waitUntil(() => device.storage.getAllKeys().length === 0);
  const { items } = await user.call("listSessions");
  assert.deepEqual(
    items.map(session => session.isCurrent),
    [true]
  );
});

test("an expired session keeps the queue for the same user", async context => {
  const { user, manager } = await expireSessionWithQueuedContact(context);
  await manager.signIn({ login: user.workId, password: user.password });
  await waitUntil(
    () => getUserSession(manager).sendQueue.store.getState().items.length === 0
  );
  assert.equal((await user.call("listContacts")).items.length, 1);
});

test("another user does not inherit an expired session's queue", async context => {
  const { manager } = await expireSessionWithQueuedContact(context);
  const otherUser = await server.createUser();
  await manager.signIn({
    login: otherUser.workId,
    password: otherUser.password
  });
  assert.deepEqual(
    getUserSession(manager).sendQueue.store.getState().items,
    []
  );
});
