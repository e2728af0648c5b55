import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { countSeqs, getUnreadRanges } from "@chancery/shared";
import { createTestChat } from "@chancery/test/support/test_chat";
import { uploadTestFile } from "@chancery/test/support/test_files";

const server = await startSuiteServer();

async function sendMessageAged(ageMs) {
  const [id, ann] = await createTestChat(server);
  server.clock.advanceTime(0);
  const message = await ann.chat.sendMessage(id, "hello");
  server.clock.advanceTime(ageMs);
  return { ann, message };
}

test("recall is allowed at 120 s", async () => {
  const { ann, message } = await sendMessageAged(120_000);
  await ann.chat.recallMessage(message.id);
  assert.equal((await ann.getMessage(message)).state, "recalled");
});

test("recall is refused after 120 s", async () => {
  const { ann, message } = await sendMessageAged(120_001);
  await assert.rejects(ann.chat.recallMessage(message.id), {
    code: "recall_window_passed"
  });
});

test("a repeated recall succeeds after the window", async () => {
  const { ann, message } = await sendMessageAged(0);
  await ann.chat.recallMessage(message.id);
  server.clock.advanceTime(600_000);
  await assert.doesNotReject(ann.chat.recallMessage(message.id));
});

test("only the sender may recall", async () => {
  const [id, ann, bo] = await createTestChat(server);
  const message = await ann.chat.sendMessage(id, "hello");
  await assert.rejects(bo.chat.recallMessage(message.id), { status: 403 });
});

test("a system line cannot be recalled", async () => {
  const [id, ann] = await createTestChat(server, 3);
  const [line] = await ann.listMessages(id);
  await assert.rejects(ann.chat.recallMessage(line.id), { status: 403 });
});

test("recall erases the text from every row and index entry, also when it is quoted", async () => {
  const [id, ann, bo] = await createTestChat(server);
  const message = await ann.chat.sendMessage(id, "zanzibar");
  const reply = await bo.chat.sendMessage(id, {
    body: "where?",
    replyToId: message.id
  });
  await ann.chat.recallMessage(message.id);
  assert.deepEqual((await bo.getMessage(reply)).quote, { status: "recalled" });
  assert.deepEqual(
    await server.context.database.any(
      "SELECT id FROM messages WHERE messages::text LIKE '%zanzibar%'"
    ),
    []
  );
});

test("recall erases the list preview", async () => {
  const [id, ann, bo] = await createTestChat(server);
  await ann.chat.recallMessage((await ann.chat.sendMessage(id, "hello")).id);
  const { state, body } = (await bo.getSummary(id)).lastMessage;
  assert.deepEqual({ state, body }, { state: "recalled", body: "" });
});

test("three unseen messages with the last recalled make a badge of 2", async () => {
  const [id, ann, bo] = await createTestChat(server);
  await ann.chat.sendMessage(id, "one");
  await ann.chat.sendMessage(id, "two");
  await ann.chat.recallMessage((await ann.chat.sendMessage(id, "three")).id);
  assert.equal(countSeqs(getUnreadRanges(await bo.getSummary(id))), 2);
});

for (const [recalledName, keptName] of [
  ["original", "forward"],
  ["forward", "original"]
]) {
  test(`recalling the ${recalledName} makes its attachment return 404 and leaves the ${keptName}`, async () => {
    const [id, ann, bo] = await createTestChat(server);
    const content = {
      kind: "file",
      attachmentUrl: (await uploadTestFile(ann)).url
    };
    const original = await bo.getMessage(
      await ann.chat.sendMessage(id, content)
    );
    const forward = await bo.getMessage(
      await ann.chat.sendMessage(id, {
        ...content,
        forwardedFromId: original.id
      })
    );
    const messages = { original, forward };

    await ann.chat.recallMessage(messages[recalledName].id);
    assert.equal(
      (await bo.sendRequest("GET", messages[recalledName].attachmentUrl))
        .status,
      404
    );
    assert.equal(
      (await bo.sendRequest("GET", messages[keptName].attachmentUrl)).status,
      200
    );
  });
}
