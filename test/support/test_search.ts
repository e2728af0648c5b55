import { generatePdf } from "@chancery/dev/sample/documents/pdf";
import { createTestChat } from "./test_chat";
import { uploadFile, waitUntilIndexed } from "./test_drive";
import { generateRandomHex } from "./test_environment";
import { sendTestMail } from "./test_mail";
import type { TestServer } from "./test_server";

/** A person, a message, a mail and page 2 of a file that share a unique `word`, all visible to `reader`. */
export async function createSearchableRecords(server: TestServer) {
  const word = `weir${generateRandomHex(3)}0`;
  const person = await server.createUser({ title: `Keeper of ${word}` });
  const [conversationId, reader, author] = await createTestChat(server);
  const message = await author.chat.sendMessage(
    conversationId,
    `Meet at ${word}`
  );
  const mail = await sendTestMail(author, [reader], {
    body: `Repairs to ${word}：请于周五前提交预算报告`
  });
  const file = await uploadFile(
    reader,
    undefined,
    "Survey.pdf",
    await generatePdf(["Contents", `The state of ${word}`])
  );
  await waitUntilIndexed(reader, file);
  return { word, reader, author, person, message, mail, file };
}
