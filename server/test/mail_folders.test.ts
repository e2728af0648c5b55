import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  isBlobStored,
  uploadTestFile
} from "@chancery/test/support/test_files";
import {
  createMailUsers,
  deleteMailPermanently,
  listFolder,
  listIds,
  sendTestMail
} from "@chancery/test/support/test_mail";
import { waitUntil } from "@chancery/test/support/wait_until";

const server = await startSuiteServer();

function updateMail(user, { id }, body) {
  return user.call("updateMail", { params: { id }, body });
}

test("after B trashes a mail, C still has it unread and A has it in Sent", async () => {
  const [ann, bo, cy] = await createMailUsers(server);
  const mail = await sendTestMail(ann, [bo, cy]);
  await updateMail(bo, mail, { folder: "trash", read: true });
  assert.deepEqual(await listFolder(bo, "inbox"), []);
  assert.deepEqual(listIds(await listFolder(bo, "trash")), [mail.id]);
  assert.equal((await listFolder(cy, "inbox"))[0].read, false);
  assert.deepEqual(await listFolder(ann, "sent"), [mail]);
});

test("a mail to oneself is in Inbox and Sent, and once in Trash", async () => {
  const ann = await server.createUser();
  const mail = await sendTestMail(ann, [ann]);
  const countMails = () =>
    Promise.all(
      ["inbox", "sent", "trash"].map(
        async folder => (await listFolder(ann, folder)).length
      )
    );
  assert.deepEqual(await countMails(), [1, 1, 0]);
  await updateMail(ann, mail, { folder: "trash" });
  assert.deepEqual(await countMails(), [0, 0, 1]);
});

test("restoring returns each mail to the folder that it came from", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const sent = await sendTestMail(ann, [bo]);
  const received = await sendTestMail(bo, [ann]);
  const ids = [sent.id, received.id];
  await ann.call("updateMails", { body: { ids, isTrashed: true } });
  await ann.call("updateMails", { body: { ids, isTrashed: false } });
  assert.deepEqual(listIds(await listFolder(ann, "sent")), [sent.id]);
  assert.deepEqual(listIds(await listFolder(ann, "inbox")), [received.id]);
});

test("a mail cannot move to a folder that misstates its origin", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const mail = await sendTestMail(ann, [bo]);
  const expected = { code: "mail_wrong_folder" };
  await assert.rejects(updateMail(bo, mail, { folder: "sent" }), expected);
  await assert.rejects(updateMail(ann, mail, { folder: "inbox" }), expected);
  await assert.rejects(updateMail(ann, mail, { folder: "drafts" }), expected);
});

test("the unread count follows reading, marking unread and trashing", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const mail = await sendTestMail(ann, [bo]);
  const counts = [];
  for (const change of [
    {},
    { read: true },
    { read: false },
    { folder: "trash" }
  ]) {
    await updateMail(bo, mail, change);
    counts.push((await bo.call("countUnreadMail")).count);
  }
  assert.deepEqual(counts, [1, 0, 1, 0]);
});

test("permanent deletion removes only mails that are in Trash", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const kept = await sendTestMail(ann, [bo]);
  await updateMail(bo, await sendTestMail(ann, [bo]), { folder: "trash" });
  await bo.call("deleteTrashedMails", { body: { ids: [kept.id] } });
  await bo.call("emptyMailTrash");
  assert.deepEqual(await listFolder(bo, "trash"), []);
  assert.deepEqual(listIds(await listFolder(bo, "inbox")), [kept.id]);
});

async function sendMailWithFile() {
  const [ann, bo] = await createMailUsers(server, 2);
  const file = await uploadTestFile(ann);
  const attachments = [{ fileId: file.id }];
  return {
    ann,
    bo,
    file,
    mail: await sendTestMail(ann, [bo], { attachments })
  };
}

test("permanent deletion ends only the deleter's access to the attachments", async () => {
  const { ann, bo, file, mail } = await sendMailWithFile();
  await deleteMailPermanently(ann, mail.id);
  assert.equal((await ann.sendRequest("GET", file.url)).status, 404);
  assert.equal((await bo.sendRequest("GET", file.url)).status, 200);
});

test("text and files are erased once every participant has deleted the mail", async () => {
  const { ann, bo, file, mail } = await sendMailWithFile();
  await Promise.all(
    [ann, bo].map(user => deleteMailPermanently(user, mail.id))
  );
  const stored = await server.context.database.one(
    `SELECT subject || preview || body AS text,
       (SELECT count(*) FROM mail_search_chunks WHERE mail_id = id) AS chunk_count
     FROM mails WHERE id = $(id)`,
    mail
  );
  assert.deepEqual(stored, { text: "", chunkCount: 0 });
  await waitUntil(async () => !(await isBlobStored(server, file.sha256)));
});

test("pages keep the sending order of mails with one timestamp", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const expectedIds = [];
  for (let index = 0; index < 5; index++) {
    expectedIds.unshift((await sendTestMail(ann, [bo])).id);
  }
  await server.context.database.none(
    "UPDATE mail_copies SET listed_at = '2027-03-01T08:00:00Z' WHERE user_id = $(id)",
    bo
  );
  for (const route of ["listMail", "listMailThreads"]) {
    const first = await bo.call(route, { query: { limit: 3 } });
    const second = await bo.call(route, {
      query: { cursor: first.nextCursor }
    });
    assert.deepEqual(listIds([...first.items, ...second.items]), expectedIds);
  }
});

test("a new mail notifies its recipient", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const socket = await bo.openSocket();
  const mail = await sendTestMail(ann, [bo]);
  const target = { category: "mail", recordId: mail.id };
  assert.deepEqual(await socket.takeFrame("notification.show"), {
    target,
    template: "mail_received",
    params: { name: ann.name, subject: mail.subject }
  });
});

test("reading a mail dismisses its notification", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const socket = await bo.openSocket();
  const mail = await sendTestMail(ann, [bo]);
  const target = { category: "mail", recordId: mail.id };
  await socket.takeFrame("notification.show");
  await updateMail(bo, mail, { read: true });
  assert.deepEqual(await socket.takeFrame("notification.dismiss"), target);
});
