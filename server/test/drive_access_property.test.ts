import assert from "node:assert/strict";
import { test } from "node:test";
import { ApiError, DRIVE_FLAGS } from "@chancery/shared";
import {
  computeModelFlags,
  isModelMoveAllowed
} from "@chancery/test/support/drive_model";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createFolder,
  getFlags,
  getUnitRoot,
  listChildNames,
  moveItem,
  searchNames,
  setGrant,
  setInherits,
  uploadFile
} from "@chancery/test/support/test_drive";
import fc from "fast-check";

const server = await startSuiteServer();

function createModelItem({ id, name, isFolder = true }, owner, parent?) {
  return {
    id,
    name,
    isFolder,
    owner,
    parent,
    inherits: true,
    flagsByGranteeId: new Map()
  };
}

/** A department with two teams, four people, and one personal and two department spaces. */
async function createOffice() {
  const department = await server.createUnit();
  const createTeam = async () => ({
    ...(await server.createUnit(undefined, department.id)),
    parent: department
  });
  const units = [department, await createTeam(), await createTeam()];
  const createUser = async (unit, role = "staff") => ({
    ...(await server.createUser({ unitId: unit.id, role })),
    unit
  });
  const users = [await createUser(department, "admin")];
  for (const unit of units) users.push(await createUser(unit));

  const [personalSpace] = (await users[1].call("listDriveSpaces")).items;
  const items = [createModelItem(personalSpace, users[1])];
  for (const unit of units.slice(0, 2)) {
    const root = createModelItem(await getUnitRoot(server.admin, unit), unit);
    root.flagsByGranteeId.set(unit.id, ["view", "download", "upload"]);
    items.push(root);
  }
  return { units, users, items };
}

function pickValue(values, index: number) {
  return values[index % values.length];
}

function pickUserWithFlag({ users }, item, flag, index: number) {
  return pickValue(
    users.filter(user => computeModelFlags(user, item).includes(flag)),
    index
  );
}

async function isAccepted(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.status < 500) return false;
    throw error;
  }
}

/** Applies `updateModel` if the server accepts `request`, and asserts that no flag that `sharer` lacked has changed hands. */
async function applyPermissionChange(
  { users, items },
  sharer,
  request,
  updateModel
) {
  if (!(await isAccepted(request))) return;
  const missingFlags = items.map(item =>
    DRIVE_FLAGS.filter(flag => !computeModelFlags(sharer, item).includes(flag))
  );
  // An owner's edit and delete follow from upload, so owners are left out.
  const listProtectedFlags = () =>
    items.map((item, index) =>
      users
        .filter(user => user !== item.owner)
        .map(user =>
          computeModelFlags(user, item).filter(flag =>
            missingFlags[index].includes(flag)
          )
        )
    );
  const expectedFlags = listProtectedFlags();
  updateModel();
  assert.deepEqual(listProtectedFlags(), expectedFlags);
}

const COMMANDS = {
  async createItem(office, { itemIndex, userIndex, isFolder }) {
    const parent = pickValue(
      office.items.filter(item => item.isFolder),
      itemIndex
    );
    const user = pickUserWithFlag(office, parent, "upload", userIndex);
    const item = await (isFolder ? createFolder : uploadFile)(
      user,
      parent,
      `item ${office.items.length}`
    );
    office.items.push(createModelItem(item, user, parent));
  },

  async setGrant(office, { itemIndex, userIndex, targetIndex, flags }) {
    const item = pickValue(office.items.slice(1), itemIndex);
    const user = pickUserWithFlag(office, item, "share", userIndex);
    const grantee = pickValue([...office.users, ...office.units], targetIndex);
    await applyPermissionChange(
      office,
      user,
      setGrant(user, item, grantee, flags),
      () => item.flagsByGranteeId.set(grantee.id, flags)
    );
  },

  async setInherits(office, { itemIndex, userIndex }) {
    const item = pickValue(office.items.slice(1), itemIndex);
    const user = pickUserWithFlag(office, item, "share", userIndex);
    const inherits = !item.inherits;
    await applyPermissionChange(
      office,
      user,
      setInherits(user, item, inherits),
      () => {
        item.inherits = inherits;
      }
    );
  },

  async moveItem(office, { itemIndex, userIndex, targetIndex }) {
    const item = pickValue(office.items, itemIndex);
    const destination = pickValue(
      office.items.filter(({ isFolder }) => isFolder),
      targetIndex
    );
    if (!item.parent || item.parent === destination) return;
    const user = pickUserWithFlag(office, item, "delete", userIndex);
    const isAllowed = isModelMoveAllowed(user, item, destination, office.items);
    assert.equal(
      await isAccepted(moveItem(user, item, destination)),
      isAllowed
    );
    if (isAllowed) item.parent = destination;
  },

  async transferUser({ users, units }, { userIndex, targetIndex }) {
    const user = pickValue(users.slice(1), userIndex);
    user.unit = pickValue(units, targetIndex);
    await server.admin.call("updateUser", {
      params: { id: user.id },
      body: { unitId: user.unit.id }
    });
  }
};

function listSortedNames(items) {
  return items.map(item => item.name).sort();
}

async function assertAccessMatchesModel(user, items) {
  const viewableItems = items.filter(
    item => item.parent && computeModelFlags(user, item).includes("view")
  );
  const foundNames = await searchNames(user, { q: "item", limit: 200 });
  assert.deepEqual(foundNames.sort(), listSortedNames(viewableItems));

  for (const item of items) {
    const expectedFlags = computeModelFlags(user, item);
    assert.deepEqual(await getFlags(user, item), expectedFlags);
    if (!item.isFolder) {
      const download = user.call("getDriveContent", {
        params: { id: item.id }
      });
      assert.equal(
        await isAccepted(download),
        expectedFlags.includes("download")
      );
    } else if (expectedFlags.includes("view")) {
      assert.deepEqual(
        (await listChildNames(user, item)).sort(),
        listSortedNames(viewableItems.filter(child => child.parent === item))
      );
    }
  }
}

const indexArbitrary = fc.noBias(fc.nat(1000));
const commandArbitrary = fc.record({
  name: fc.oneof(
    {
      weight: 4,
      arbitrary: fc.constantFrom("createItem", "setGrant", "moveItem")
    },
    { weight: 1, arbitrary: fc.constantFrom("setInherits", "transferUser") }
  ),
  itemIndex: indexArbitrary,
  userIndex: indexArbitrary,
  targetIndex: indexArbitrary,
  isFolder: fc.boolean(),
  flags: fc.oneof(
    fc.subarray([...DRIVE_FLAGS]),
    fc.subarray(DRIVE_FLAGS.slice(1)).map(flags => ["view", ...flags])
  )
});

test("flags, listings, search and downloads match the model after random changes", async () => {
  const commandsArbitrary = fc.array(commandArbitrary, {
    minLength: 60,
    maxLength: 60
  });
  await fc.assert(
    fc.asyncProperty(commandsArbitrary, async commands => {
      const office = await createOffice();
      for (const command of commands) {
        await COMMANDS[command.name](office, command);
      }
      await Promise.all(
        office.users.map(user => assertAccessMatchesModel(user, office.items))
      );
    }),
    { seed: 4, numRuns: 12, endOnFailure: true }
  );
});
