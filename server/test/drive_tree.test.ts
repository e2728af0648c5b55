import assert from "node:assert/strict";
import { test } from "node:test";
import {
  DRIVE_FLAGS,
  DRIVE_SORT_ORDERS,
  MAX_DRIVE_PATH_LENGTH
} from "@chancery/shared";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createFolder,
  getFlags,
  getItem,
  listChildNames,
  moveItem,
  setGrant,
  trashItem,
  updateItem,
  uploadFile
} from "@chancery/test/support/test_drive";

const server = await startSuiteServer();
const ann = await server.createUser();
const bo = await server.createUser();

test("names sort with folders first, numbers by value and Chinese by pinyin", async () => {
  const folder = await createFolder(ann);
  for (const name of ["Part 10.bin", "预算.bin", "part 2.bin", "报告.bin"]) {
    await uploadFile(ann, folder, name);
  }
  await createFolder(ann, folder, "Zoning");
  assert.deepEqual(await listChildNames(ann, folder), [
    "Zoning",
    "报告.bin",
    "part 2.bin",
    "Part 10.bin",
    "预算.bin"
  ]);
});

for (const sort of DRIVE_SORT_ORDERS) {
  test(`pages in ${sort} order hold every item once`, async () => {
    const folder = await createFolder(ann);
    server.clock.setTime(new Date());
    for (const size of [1, 2, 2]) {
      await uploadFile(ann, folder, "file.bin", Buffer.alloc(size));
      await createFolder(ann, folder);
    }
    const names = [];
    let cursor;
    do {
      const page = await ann.call("listDriveChildren", {
        params: folder,
        query: { sort, cursor, limit: 2 }
      });
      names.push(...page.items.map(item => item.name));
      cursor = page.nextCursor;
    } while (cursor);
    assert.equal(names.length, 6);
    assert.deepEqual(names, await listChildNames(ann, folder, { sort }));
  });
}

test("renaming to a sibling's name is refused, whatever its case", async () => {
  const folder = await createFolder(ann);
  await createFolder(ann, folder, "Reports");
  await assert.rejects(
    updateItem(ann, await createFolder(ann, folder), { name: "reports" }),
    {
      status: 409,
      code: "drive_name_taken"
    }
  );
});

test("a move to a folder that has the name keeps both files", async () => {
  const [source, destination] = [
    await createFolder(ann),
    await createFolder(ann)
  ];
  await uploadFile(ann, destination, "a.bin");
  await uploadFile(ann, source, "a (1).bin");
  await moveItem(ann, await uploadFile(ann, source, "a.bin"), destination);
  assert.deepEqual(await listChildNames(ann, destination), [
    "a (1).bin",
    "a.bin"
  ]);
});

test("a folder cannot move into its own descendant", async () => {
  const folder = await createFolder(ann);
  await assert.rejects(moveItem(ann, folder, await createFolder(ann, folder)), {
    code: "drive_move_into_itself"
  });
});

test("of two moves that would form a cycle together, one succeeds", async () => {
  for (let attempt = 0; attempt < 10; attempt++) {
    const [first, second] = [await createFolder(ann), await createFolder(ann)];
    const results = await Promise.allSettled([
      moveItem(ann, first, second),
      moveItem(ann, second, first)
    ]);
    assert.deepEqual(
      results.flatMap(result => result.reason?.code ?? []),
      ["drive_move_into_itself"]
    );
  }
});

test("a move cannot raise the mover's own flags", async () => {
  const file = await uploadFile(ann);
  await setGrant(ann, file, bo, ["view", "delete"]);
  await assert.rejects(updateItem(bo, file, { parentId: null }), {
    code: "drive_move_raises_rights"
  });
  assert.equal((await getItem(ann, file)).parentId, file.parentId);
});

test("a move cannot raise the mover's flags on a descendant", async () => {
  const folder = await createFolder(ann);
  await setGrant(ann, folder, bo, DRIVE_FLAGS);
  await setGrant(ann, await uploadFile(ann, folder), bo, ["view", "delete"]);
  await assert.rejects(updateItem(bo, folder, { parentId: null }), {
    code: "drive_move_raises_rights"
  });
});

test("a move cannot include a hidden descendant that is in the trash", async () => {
  const folder = await createFolder(ann);
  const hiddenFile = await uploadFile(ann, folder);
  await setGrant(ann, folder, bo, DRIVE_FLAGS);
  await setGrant(ann, hiddenFile, bo, []);
  await trashItem(ann, hiddenFile);
  await assert.rejects(updateItem(bo, folder, { parentId: null }), {
    code: "drive_contains_protected_items"
  });
});

test("rights follow a move at once", async () => {
  const shared = await createFolder(ann);
  await setGrant(ann, shared, bo, ["view"]);
  const folder = await createFolder(ann, shared);
  const file = await uploadFile(ann, folder);
  await moveItem(ann, folder, await createFolder(ann));
  assert.deepEqual(await getFlags(bo, file), []);
});

test("a file cannot be a parent", async () => {
  await assert.rejects(createFolder(ann, await uploadFile(ann)), {
    code: "drive_not_a_folder"
  });
});

test("nesting stops at the path length limit", async () => {
  let folder;
  for (let pathLength = 1; pathLength < MAX_DRIVE_PATH_LENGTH; pathLength++) {
    folder = await createFolder(ann, folder);
  }
  await assert.rejects(createFolder(ann, folder), { code: "drive_too_deep" });
});

test("the tag length limit counts characters", async () => {
  const file = await uploadFile(ann);
  const tags = ["𠮷".repeat(20)];
  assert.deepEqual((await updateItem(ann, file, { tags })).tags, tags);
  await assert.rejects(updateItem(ann, file, { tags: ["预".repeat(21)] }), {
    status: 400
  });
});

test("an eleventh tag is refused", async () => {
  await assert.rejects(
    updateItem(ann, await uploadFile(ann), { tags: [..."abcdefghijk"] }),
    { status: 400 }
  );
});

test("an attribute of a defined category must be one of its values", async () => {
  const file = await uploadFile(ann);
  await ann.call("replaceDriveCategories", {
    params: { id: file.spaceId },
    body: { categories: [{ name: "Type", values: ["notice", "report"] }] }
  });
  const attributes = { Type: "report" };
  assert.deepEqual(
    (await updateItem(ann, file, { attributes })).attributes,
    attributes
  );
  await assert.rejects(
    updateItem(ann, file, { attributes: { Type: "memo" } }),
    {
      code: "drive_unknown_attribute_value"
    }
  );
});

test("a member cannot define a department's categories", async () => {
  const [, department] = (await bo.call("listDriveSpaces")).items;
  await assert.rejects(
    bo.call("replaceDriveCategories", {
      params: department,
      body: { categories: [] }
    }),
    { status: 403 }
  );
});
