import assert from "node:assert/strict";
import { afterEach, beforeEach, mock, test } from "node:test";
import {
  REFETCH_BATCH_INTERVAL_MS,
  REFETCH_BATCH_SIZE
} from "../src/websocket/refetch_throttle";
import { SocketHub } from "../src/websocket/socket_hub";

beforeEach(() => mock.timers.enable({ apis: ["setTimeout"] }));
afterEach(() => mock.timers.reset());

/** `frames` collects what every connection receives. */
async function createHub(userCount: number) {
  const hub = new SocketHub();
  const frames = [];
  const userIds = Array.from({ length: userCount }, (_, index) => `${index}`);
  for (const userId of userIds) {
    const connection = {
      isOpen: true,
      sendFrame: frame => frames.push(frame),
      sendSerialized: bytes => frames.push(JSON.parse(bytes))
    };
    await hub.addSession(async () => ({
      userId,
      sessionId: userId,
      connection
    }));
  }
  return { hub, frames, userIds };
}

test("a small audience is notified to refetch at once", async () => {
  const { hub, frames } = await createHub(REFETCH_BATCH_SIZE);
  hub.broadcastChange("directory");
  assert.equal(frames.length, REFETCH_BATCH_SIZE);
});

test("a large audience is notified to refetch one batch at a time", async () => {
  const { hub, frames } = await createHub(2 * REFETCH_BATCH_SIZE + 1);
  hub.broadcastChange("directory");
  for (const expectedCount of [REFETCH_BATCH_SIZE, REFETCH_BATCH_SIZE, 1, 0]) {
    mock.timers.tick(REFETCH_BATCH_INTERVAL_MS);
    assert.equal(frames.splice(0).length, expectedCount);
  }
});

test("a waiting app is notified once about each changed topic", async () => {
  const { hub, frames, userIds } = await createHub(REFETCH_BATCH_SIZE + 1);
  for (const topic of ["directory", "admin", "directory"]) {
    hub.broadcastChange(topic);
  }
  mock.timers.tick(REFETCH_BATCH_INTERVAL_MS);
  mock.timers.tick(REFETCH_BATCH_INTERVAL_MS);
  assert.equal(frames.length, 2 * userIds.length);
});

test("other frames reach a large audience at once", async () => {
  const { hub, frames, userIds } = await createHub(REFETCH_BATCH_SIZE + 1);
  hub.dismissNotification(userIds, { category: "mail", recordId: "1" });
  assert.equal(frames.length, userIds.length);
});
