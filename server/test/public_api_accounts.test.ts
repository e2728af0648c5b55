import assert from "node:assert/strict";
import { test } from "node:test";
import { assertFields, createRawOffice } from "@chancery/test/support/raw_api";
import { startSuiteServer } from "@chancery/test/support/suite_server";

const { anonymous, admin, createUser } = await createRawOffice(
  await startSuiteServer()
);

function buildStaffFile(prefix: string, rowCount: number) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) =>
      `${prefix}${index},${prefix} ${index},${prefix}${index}@example.org,Finance/Budget`
  );
  return Buffer.from(["workId,name,email,unit", ...rows].join("\n"));
}

test("GET /healthz returns 200", async () => {
  assert.equal((await anonymous.sendRequest("GET", "/healthz")).status, 200);
});

test("POST /auth/login answers the tokens and the user", async () => {
  const { workId, name, email, password } = await createUser();
  const session = await anonymous.requestJson("POST", "/auth/login", {
    login: email,
    password
  });
  assertFields(session, { accessToken: String, refreshToken: String });
  assertFields(session.user, {
    id: String,
    workId,
    name,
    email,
    unitId: admin.unitId,
    title: "",
    phone: "",
    role: "staff",
    status: "active"
  });
});

test("a locked account's refusal has unlockAt", async () => {
  const body = { login: (await createUser()).workId, password: "wrong" };
  for (let count = 0; count < 5; count++) {
    await anonymous.sendRequest("POST", "/auth/login", body);
  }
  const response = await anonymous.sendRequest("POST", "/auth/login", body);
  assert.equal(response.status, 423);
  assertFields((await response.json()).error, {
    code: String,
    message: String,
    unlockAt: String
  });
});

test("POST /admin/units answers the unit", async () => {
  const body = { name: "Legal", parentId: admin.unitId };
  assertFields(await admin.requestJson("POST", "/admin/units", body), {
    ...body,
    id: String,
    order: Number,
    path: "Test Office/Legal"
  });
});

test("PATCH /admin/users/{id} changes only the given fields", async () => {
  const { id } = await createUser({
    title: "Clerk",
    phone: "8812",
    role: "approver"
  });
  assertFields(
    await admin.requestJson("PATCH", `/admin/users/${id}`, {
      status: "disabled"
    }),
    { id, title: "Clerk", phone: "8812", role: "approver", status: "disabled" }
  );
});

test("POST /admin/users/import counts a dry run, an import and its repetition", async () => {
  const file = buildStaffFile("import", 2);
  for (const [dryRun, created, unchanged] of [
    [true, 2, 0],
    [false, 2, 0],
    [false, 0, 2]
  ]) {
    assertFields(
      await admin.requestJson(
        "POST",
        `/admin/users/import?dryRun=${dryRun}`,
        file
      ),
      { created, updated: 0, unchanged, errors: [] }
    );
  }
});

test("POST /admin/users/import names a bad row", async () => {
  const file = Buffer.from("workId,name,email,unit\nB1,Bo,no address,Finance");
  const { errors } = await admin.requestJson(
    "POST",
    "/admin/users/import",
    file
  );
  assertFields(errors[0], { row: 2, message: String });
});

test("GET /users?q= continues a list longer than one page at nextCursor", async () => {
  await admin.requestJson(
    "POST",
    "/admin/users/import",
    buildStaffFile("paged", 45)
  );
  const firstPage = await admin.requestJson("GET", "/users?q=paged");
  const lastPage = await admin.requestJson(
    "GET",
    `/users?q=paged&cursor=${firstPage.nextCursor}`
  );
  const workIds = [...firstPage.items, ...lastPage.items].map(
    user => user.workId
  );
  assert.deepEqual([new Set(workIds).size, lastPage.nextCursor], [45, null]);
});
