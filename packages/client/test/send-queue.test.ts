import assert from "node:assert/strict";
import { afterEach, beforeEach, mock, test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";
import { createForbiddenError } from "@chancery/shared";
import { advanceSeconds } from "@chancery/test/support/advance_seconds";
import { createMemoryDevice } from "@chancery/test/support/memory_device";
import {
  createNetworkError,
  JsonStore,
  SEND_TIMEOUT_MS,
  SendQueue
} from "../src";

beforeEach(() => mock.timers.enable({ apis: ["setTimeout", "Date"] }));
afterEach(() => mock.timers.reset());

function startQueue({ device = createMemoryDevice(), errors = [] } = {}) {
  const attempts = [];
  const queue = new SendQueue({
    ...device,
    api: null,
    unsentStore: new JsonStore(device.storage, "")
  });
  queue.registerSender("message", async payload => {
    attempts.push({ payload, seconds: Date.now() / 1000 });
    if (errors.length > 0) throw errors.shift();
  });
  queue.start();
  const enqueueText = (payload, id = payload) =>
    queue.enqueueItem({
      id,
      kind: "message",
      orderingKey: "chat",
      payload,
      files: []
    });
  const getSentPayloads = () => attempts.map(attempt => attempt.payload);
  return { queue, device, attempts, enqueueText, getSentPayloads };
}

test("retries wait 2, 4, 8, 16, 32, 60 and 60 seconds", async () => {
  const { attempts, enqueueText } = startQueue({
    errors: Array(7).fill(createNetworkError())
  });
  enqueueText("one");
  await advanceSeconds(mock, 200);
  assert.deepEqual(
    attempts
      .slice(1)
      .map((attempt, index) => attempt.seconds - attempts[index].seconds),
    [2, 4, 8, 16, 32, 60, 60]
  );
});

test("a retry starts at once when the network returns", async () => {
  const { device, attempts, enqueueText } = startQueue({
    errors: [createNetworkError()]
  });
  enqueueText("one");
  await flushPromises();
  device.network.setOnline(true);
  assert.deepEqual(
    attempts.map(attempt => attempt.seconds),
    [0, 0]
  );
});

test("a new item waits behind one in backoff", async () => {
  const { enqueueText, getSentPayloads } = startQueue({
    errors: [createNetworkError()]
  });
  enqueueText("one");
  await flushPromises();
  enqueueText("two");
  await advanceSeconds(mock, 2);
  assert.deepEqual(getSentPayloads(), ["one", "one", "two"]);
});

test("a refusal fails at once with its reason and blocks nothing", async () => {
  const { queue, enqueueText } = startQueue({
    errors: [createForbiddenError("Not a member")]
  });
  enqueueText("one");
  enqueueText("two");
  await flushPromises();
  assert.deepEqual(
    queue.store.getState().items.map(item => [item.id, item.failure]),
    [["one", { code: "forbidden" }]]
  );
});

test("the queue survives a restart in order", async () => {
  const { queue, device, enqueueText } = startQueue();
  device.network.setOnline(false);
  ["one", "two", "three"].forEach(text => enqueueText(text));
  queue.stop();

  device.network.setOnline(true);
  const { getSentPayloads } = startQueue({ device });
  await flushPromises();
  assert.deepEqual(getSentPayloads(), ["one", "two", "three"]);
});

test("an item fails after 24 hours and is sent only by a resend", async () => {
  const { queue, device, enqueueText, getSentPayloads } = startQueue();
  device.network.setOnline(false);
  enqueueText("one");
  mock.timers.tick(SEND_TIMEOUT_MS);
  device.network.setOnline(true);
  assert.deepEqual(queue.store.getState().items[0].failure, {
    code: "send_timeout"
  });

  queue.resendItem("one");
  await flushPromises();
  assert.deepEqual(getSentPayloads(), ["one"]);
});

test("an item replaced while in flight is sent again with its new payload", async () => {
  const { enqueueText, getSentPayloads } = startQueue();
  enqueueText("first draft", "draft-id");
  enqueueText("second draft", "draft-id");
  await flushPromises();
  assert.deepEqual(getSentPayloads(), ["first draft", "second draft"]);
});
