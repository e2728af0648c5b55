import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";
import { FakeServer } from "@chancery/test/fake/fake_server";
import { advanceSeconds } from "@chancery/test/support/advance_seconds";
import { startClient } from "@chancery/test/support/contract_targets";

async function connectClient(context) {
  context.mock.timers.enable({ apis: ["setTimeout", "Date"] });
  const server = new FakeServer();
  const { session, socket, device } = await startClient(
    context,
    server,
    server.createUser()
  );
  await flushPromises();
  return {
    server,
    socket,
    network: device.network,
    realtime: session.realtime
  };
}

function getAttemptIntervals({ attemptTimes }) {
  return attemptTimes
    .slice(1)
    .map((time, index) => (time - attemptTimes[index]) / 1000);
}

test("reconnects wait 2, 4, 8, 16, 32, 60 and 60 seconds", async context => {
  const { socket } = await connectClient(context);
  socket.isRefusing = true;
  socket.dropConnections();
  await advanceSeconds(context.mock, 200);
  assert.deepEqual(getAttemptIntervals(socket), [2, 4, 8, 16, 32, 60, 60]);
});

test("a successful connection resets the backoff", async context => {
  const { socket } = await connectClient(context);
  for (let dropCount = 0; dropCount < 2; dropCount++) {
    socket.dropConnections();
    await advanceSeconds(context.mock, 2);
  }
  assert.deepEqual(getAttemptIntervals(socket), [2, 2]);
});

test("no attempt is made offline, and one at once when the network returns", async context => {
  const { socket, network } = await connectClient(context);
  network.setOnline(false);
  await advanceSeconds(context.mock, 100);
  network.setOnline(true);
  assert.deepEqual(getAttemptIntervals(socket), [100]);
});

test("heartbeats keep an idle, slow connection open", async context => {
  const { socket } = await connectClient(context);
  socket.delayMs = 5000;
  await advanceSeconds(context.mock, 200);
  assert.equal(socket.attemptTimes.length, 1);
});

test("an unanswered heartbeat ends the connection after 40 seconds of silence", async context => {
  const { socket, realtime } = await connectClient(context);
  socket.shouldDropServerFrame = () => true;
  await advanceSeconds(context.mock, 39);
  assert.equal(realtime.isReady, true);
  await advanceSeconds(context.mock, 1);
  assert.equal(realtime.isReady, false);
});

test("a refused token is refreshed and used without a further wait", async context => {
  const { server, socket, realtime } = await connectClient(context);
  for (const session of server.context.sessions) {
    session.accessToken = "expired";
  }
  socket.dropConnections();
  await advanceSeconds(context.mock, 2);
  assert.equal(realtime.isReady, true);
});

test("a heartbeat updates the offset from the server's clock", async context => {
  const { server, realtime } = await connectClient(context);
  server.context.advanceTime(3_600_000);
  await advanceSeconds(context.mock, 25);
  assert.deepEqual(realtime.getServerTime(), server.context.getTime());
});
