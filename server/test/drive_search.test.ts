import assert from "node:assert/strict";
import { test } from "node:test";
import { generatePdf } from "@chancery/dev/sample/documents/pdf";
import { uploadToDrive } from "@chancery/dev/server/drive_caller";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createFolder,
  getItem,
  searchNames,
  setGrant,
  updateItem,
  uploadFile,
  waitUntilIndexed
} from "@chancery/test/support/test_drive";

const server = await startSuiteServer();

async function uploadPdf(user, name: string, pageTexts: string[]) {
  const file = await uploadFile(
    user,
    undefined,
    name,
    await generatePdf(pageTexts)
  );
  await waitUntilIndexed(user, file);
  return file;
}

async function findFirstHit(user, q: string) {
  const [hit] = (await user.call("searchDrive", { query: { q } })).items;
  const { text, ranges } = hit.snippet;
  return { ...hit, highlights: ranges.map(range => text.slice(...range)) };
}

test("a content match has a highlighted snippet and its page number", async () => {
  const user = await server.createUser();
  await uploadPdf(user, "minutes.pdf", ["Agenda", "The budget review"]);
  const hit = await findFirstHit(user, "budgets");
  assert.deepEqual(
    [hit.highlights, hit.pageNumber, hit.item.textIndexed],
    [["budget"], 2, true]
  );
});

test("预算 finds 请于周五前提交预算报告", async () => {
  const user = await server.createUser();
  await uploadPdf(user, "notice.pdf", ["请于周五前提交预算报告"]);
  assert.deepEqual((await findFirstHit(user, "预算")).highlights, ["预算"]);
});

test("a Chinese phrase does not match its scattered character pairs", async () => {
  const user = await server.createUser();
  await uploadPdf(user, "scattered.pdf", ["预算，结算报销，报告"]);
  await uploadPdf(user, "phrase.pdf", ["预算报告"]);
  assert.deepEqual(await searchNames(user, { q: "预算报告" }), ["phrase.pdf"]);
});

test("terms may be split between the name, the tags and the content", async () => {
  const user = await server.createUser();
  const file = await uploadPdf(user, "Bridge survey.pdf", ["Corrosion found"]);
  await updateItem(user, file, { tags: ["urgent"] });
  assert.deepEqual(await searchNames(user, { q: "corrosion brid urgent" }), [
    file.name
  ]);
  assert.deepEqual(await searchNames(user, { q: "corrosion tunnel" }), []);
});

test("a revoked grant removes the result at once", async () => {
  const [owner, reader] = [
    await server.createUser(),
    await server.createUser()
  ];
  const file = await uploadPdf(owner, "plan.pdf", ["Reorganisation"]);
  await setGrant(owner, file, reader, ["view"]);
  assert.deepEqual(await searchNames(reader, { q: "reorganisation" }), [
    "plan.pdf"
  ]);
  await setGrant(owner, file, reader, []);
  assert.deepEqual(await searchNames(reader, { q: "reorganisation" }), []);
});

test("hidden matches do not use up the limit", async () => {
  const [owner, reader] = [
    await server.createUser(),
    await server.createUser()
  ];
  await setGrant(
    owner,
    await uploadFile(owner, undefined, "ledger.bin"),
    reader,
    ["view"]
  );
  for (let index = 0; index < 3; index++) {
    await uploadFile(owner, undefined, "ledger.bin");
  }
  const page = await reader.call("searchDrive", {
    query: { q: "ledger", limit: 1 }
  });
  assert.deepEqual(
    [page.items[0].item.name, page.nextCursor],
    ["ledger.bin", null]
  );
});

test("name matches come before newer content matches, across pages", async () => {
  const user = await server.createUser();
  await uploadFile(user, undefined, "tender.bin");
  await uploadPdf(user, "notes.pdf", ["The tender closes"]);
  const query = { q: "tender", limit: 1 };
  const { items, nextCursor } = await user.call("searchDrive", { query });
  assert.equal(items[0].item.name, "tender.bin");
  assert.deepEqual(await searchNames(user, { ...query, cursor: nextCursor }), [
    "notes.pdf"
  ]);
});

test("only the current version's content is searched", async () => {
  const user = await server.createUser();
  const file = await uploadPdf(user, "memo.pdf", ["Preliminary"]);
  await uploadToDrive(
    user,
    { name: file.name, replacedItemId: file.id },
    await generatePdf(["Final"])
  );
  await waitUntilIndexed(user, file);
  assert.deepEqual(await searchNames(user, { q: "preliminary" }), []);
  assert.deepEqual(await searchNames(user, { q: "final" }), ["memo.pdf"]);
});

test("a file that gains its extension by a rename is indexed", async () => {
  const user = await server.createUser();
  const file = await uploadPdf(user, "export", ["Drainage"]);
  await waitUntilIndexed(
    user,
    await updateItem(user, file, { name: "export.pdf" })
  );
  assert.deepEqual(await searchNames(user, { q: "drainage" }), ["export.pdf"]);
});

test("a file without text says why it is not searchable", async () => {
  const user = await server.createUser();
  const { textIndexed, textStatus } = await getItem(
    user,
    await uploadPdf(user, "scan.pdf", [""])
  );
  assert.deepEqual([textIndexed, textStatus], [false, "no_text"]);
});

test("each filter narrows the results", async context => {
  const user = await server.createUser();
  const folder = await createFolder(user, undefined, "Projects");
  await uploadFile(user, undefined, "old data.bin");
  server.clock.advanceTime(60_000);
  const file = await updateItem(
    user,
    await uploadFile(user, folder, "new data.zip"),
    {
      tags: ["Q1", "roads"],
      attributes: { Type: "report" }
    }
  );
  for (const [filter, expectedName] of [
    [{ tags: ["Q1", "roads"] }, "new data.zip"],
    [{ kind: "archive" }, "new data.zip"],
    [{ folderId: folder.id }, "new data.zip"],
    [{ attributeName: "Type", attributeValue: "report" }, "new data.zip"],
    [{ updatedFrom: file.updatedAt }, "new data.zip"],
    [{ updatedTo: file.updatedAt }, "old data.bin"],
    [{ q: "", tags: "Q1" }, "new data.zip"]
  ]) {
    await context.test(Object.keys(filter).join(), async () =>
      assert.deepEqual(await searchNames(user, { q: "data", ...filter }), [
        expectedName
      ])
    );
  }
});

test("filter options come only from viewable items", async () => {
  const [owner, reader] = [
    await server.createUser(),
    await server.createUser()
  ];
  await updateItem(owner, await uploadFile(owner), {
    tags: ["hidden"],
    attributes: { Level: "secret" }
  });
  const file = await updateItem(owner, await uploadFile(owner), {
    tags: ["shared"],
    attributes: { Type: "notice" }
  });
  await setGrant(owner, file, reader, ["view"]);
  assert.deepEqual(await reader.call("getDriveFilterOptions"), {
    tags: ["shared"],
    attributes: [{ name: "Type", value: "notice" }]
  });
});

test("operators and placeholders in a query are plain text", async () => {
  const user = await server.createUser();
  await uploadFile(user, undefined, "actor.bin");
  assert.deepEqual(await searchNames(user, { q: "$(actor) ' & !:*" }), [
    "actor.bin"
  ]);
  assert.deepEqual(await searchNames(user, { q: "%" }), []);
});
