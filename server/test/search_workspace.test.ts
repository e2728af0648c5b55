import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  uploadFile,
  waitUntilIndexed
} from "@chancery/test/support/test_drive";
import { listIds } from "@chancery/test/support/test_mail";
import { createSearchableRecords } from "@chancery/test/support/test_search";

const server = await startSuiteServer();
const NO_MATCHES = { people: [], messages: [], mail: [], files: [] };
const { word, reader, author, person, message, mail, file } =
  await createSearchableRecords(server);

async function searchIds(user, query) {
  const results = await user.call("searchWorkspace", { query });
  return {
    people: listIds(results.people),
    messages: listIds(results.messages),
    mail: listIds(results.mail),
    files: results.files.map(hit => hit.item.id)
  };
}

test("one word finds a person, a message, a mail and a file", async () => {
  assert.deepEqual(await searchIds(reader, { q: word }), {
    people: [person.id],
    messages: [message.id],
    mail: [mail.id],
    files: [file.id]
  });
});

test("the root admin finds nobody else's messages, mail or personal files", async () => {
  assert.deepEqual(await searchIds(server.admin, { q: word }), {
    ...NO_MATCHES,
    people: [person.id]
  });
});

test("预算 finds 请于周五前提交预算报告 in a message, a mail and a file", async () => {
  const text = "请于周五前提交预算报告";
  const sentMessage = await author.chat.sendMessage(
    message.conversationId,
    text
  );
  const textFile = await uploadFile(
    reader,
    undefined,
    "notice.txt",
    Buffer.from(text)
  );
  await waitUntilIndexed(reader, textFile);
  assert.deepEqual(await searchIds(reader, { q: "预算" }), {
    people: [],
    messages: [sentMessage.id],
    mail: [mail.id],
    files: [textFile.id]
  });
});

test("limit keeps the newest messages", async () => {
  await author.chat.sendMessage(message.conversationId, "First culvert");
  const newest = await author.chat.sendMessage(
    message.conversationId,
    "Second culvert"
  );
  const { messages } = await searchIds(reader, { q: "culvert", limit: 1 });
  assert.deepEqual(messages, [newest.id]);
});

for (const q of ["", " ", "' & ! :* \\", "👍"]) {
  test(`the query ${JSON.stringify(q)} has no words and finds nothing`, async () => {
    assert.deepEqual(await searchIds(reader, { q }), NO_MATCHES);
  });
}
