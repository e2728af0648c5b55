import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { createTestChat } from "@chancery/test/support/test_chat";

const RATE_LIMIT = 20;
// createTestChat sends one ping for each member.
const ALLOWED_MESSAGE_COUNT = RATE_LIMIT - 1;
const FAILURE_LIMIT = 1000;

const server = await startSuiteServer({
  variables: { RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT) }
});

async function floodChat() {
  const [id, ann, bo] = await createTestChat(server);
  for (let count = 0; count < ALLOWED_MESSAGE_COUNT; count++) {
    await bo.chat.sendMessage(id, "flood");
  }
  return { id, ann, bo };
}

test("a frame past the rate limit gets an error frame with its id and is not stored", async () => {
  const { id, ann, bo } = await floodChat();
  await assert.rejects(bo.chat.sendMessage(id, "refused"), { status: 429 });
  assert.equal((await ann.listMessages(id)).length, ALLOWED_MESSAGE_COUNT);
});

test("frames and requests share one limit", async () => {
  const { bo } = await floodChat();
  await assert.rejects(bo.call("getAccount"), { status: 429 });
});

test("a flood of failed public requests gets 429 and spares signed-in users", async () => {
  const sendBadSignIn = async () => {
    const response = await server.anonymous.sendRequest(
      "POST",
      "/auth/login",
      {}
    );
    await response.text();
    return response.status;
  };
  for (let count = 0; count < FAILURE_LIMIT; count++) {
    assert.equal(await sendBadSignIn(), 400);
  }

  assert.equal(await sendBadSignIn(), 429);
  await server.admin.call("getAccount");
});
