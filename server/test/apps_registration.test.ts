import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createDepartment,
  listAuditEvents
} from "@chancery/test/support/test_admin";
import {
  registerTestApp,
  updateTestApp
} from "@chancery/test/support/test_apps";
import { uploadTestFile } from "@chancery/test/support/test_files";

const server = await startSuiteServer();

async function createDepartmentApp() {
  const department = await createDepartment(server);
  const icon = await uploadTestFile(department.admin, "icon.png");
  const { secret: _secret, ...app } = await registerTestApp(department.admin, {
    iconUrl: icon.url
  });
  return { ...department, app };
}

async function getIconStatus(user, app) {
  return (await user.sendRequest("GET", app.iconUrl)).status;
}

test("a member of a unit below an allowed one lists the app, without its secret", async () => {
  const { member, app } = await createDepartmentApp();
  assert.deepEqual((await member.call("listApps")).items, [app]);
});

test("a member of another unit does not list the app", async () => {
  await createDepartmentApp();
  const outsider = await server.createUser();
  assert.deepEqual((await outsider.call("listApps")).items, []);
});

test("a disabled app is listed only in the console", async () => {
  const { admin, member, app } = await createDepartmentApp();
  await updateTestApp(admin, app, { enabled: false });
  assert.deepEqual((await member.call("listApps")).items, []);
  assert.deepEqual((await admin.call("listManagedApps")).items, [
    { ...app, enabled: false }
  ]);
});

test("only those who may open or manage an app read its icon", async () => {
  const { member, app } = await createDepartmentApp();
  const readers = [member, server.admin, await server.createUser()];
  assert.deepEqual(
    await Promise.all(readers.map(user => getIconStatus(user, app))),
    [200, 200, 404]
  );
});

test("an icon must be a picture", async () => {
  const { url } = await uploadTestFile(server.admin, "icon.html");
  await assert.rejects(registerTestApp(server.admin, { iconUrl: url }), {
    code: "attachment_wrong_kind"
  });
});

test("a removed app is gone with its icon", async () => {
  const { admin, app } = await createDepartmentApp();
  await admin.call("removeApp", { params: app });
  assert.deepEqual((await admin.call("listManagedApps")).items, []);
  assert.equal(await getIconStatus(admin, app), 404);
});

for (const entryUrl of [
  "http://rooms.example/",
  "http://localhost.rooms.example/",
  "http://localhost@rooms.example/",
  "https://user:password@rooms.example/",
  "https://rooms.example:99999/",
  "javascript:alert(1)",
  "rooms.example"
]) {
  test(`the entry URL ${entryUrl} is refused at its field`, async () => {
    await assert.rejects(registerTestApp(server.admin, { entryUrl }), {
      status: 400,
      details: { fields: { entryUrl: "app_entry_url_invalid" } }
    });
  });
}

test("http is accepted on loopback", async () => {
  const { admin } = await createDepartment(server);
  const entryUrl = "http://localhost:8080/start";
  assert.equal((await registerTestApp(admin, { entryUrl })).entryUrl, entryUrl);
});

test("an admin cannot allow a unit outside their scope", async () => {
  const { admin, app } = await createDepartmentApp();
  const fields = { allowedUnitIds: [admin.unitId, server.admin.unitId] };
  await assert.rejects(registerTestApp(admin, fields), { status: 403 });
  await assert.rejects(updateTestApp(admin, app, fields), { status: 403 });
});

for (const route of ["updateApp", "rotateAppSecret", "removeApp"]) {
  test(`${route} is refused to an admin of only some of the allowed units`, async () => {
    const { admin, app } = await createDepartmentApp();
    await updateTestApp(server.admin, app, {
      allowedUnitIds: [admin.unitId, (await server.createUnit()).id]
    });
    await assert.rejects(admin.call(route, { params: app }), { status: 404 });
  });
}

test("an app whose units were all deleted passes to the root admins", async () => {
  const { admin, app } = await createDepartmentApp();
  const unit = await server.createUnit("Temporary", admin.unitId);
  await updateTestApp(admin, app, { allowedUnitIds: [unit.id] });
  await admin.call("deleteUnit", { params: unit });

  assert.deepEqual((await admin.call("listManagedApps")).items, []);
  const { items } = await server.admin.call("listManagedApps");
  assert.deepEqual(items.find(({ id }) => id === app.id).allowedUnitIds, []);
});

test("a changed entry URL is audited with its previous value", async () => {
  const { admin, unit, app } = await createDepartmentApp();
  await updateTestApp(admin, app, { entryUrl: "https://new.example/" });
  const [event] = await listAuditEvents(admin, { category: "settings" });
  assert.deepEqual(event.details, {
    app: app.name,
    entryUrl: "https://new.example/",
    previousEntryUrl: app.entryUrl,
    allowedUnits: unit.path,
    enabled: true
  });
});
