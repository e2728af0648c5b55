import { randomUUID } from "node:crypto";
import type { MailFolder } from "@chancery/shared";
import type { TestServer, TestUser } from "./test_server";

export function createMailUsers(server: TestServer, userCount = 3) {
  return Promise.all(
    Array.from({ length: userCount }, () => server.createUser())
  );
}

export function listIds(records: { id: string }[]) {
  return records.map(({ id }) => id);
}

export function sendTestMail(
  author: TestUser,
  recipients: { id: string }[],
  fields: object = {}
) {
  return author.call("sendMail", {
    body: {
      id: randomUUID(),
      toIds: listIds(recipients),
      ccIds: [],
      subject: "Budget review",
      body: "Please send your figures.",
      ...fields
    }
  });
}

export async function listFolder(user: TestUser, folder: MailFolder) {
  const query = { folder, limit: 200 };
  return (await user.call("listMail", { query })).items;
}

export async function deleteMailPermanently(user: TestUser, mailId: string) {
  await user.call("updateMails", { body: { ids: [mailId], isTrashed: true } });
  await user.call("deleteTrashedMails", { body: { ids: [mailId] } });
}
