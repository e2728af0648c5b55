import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";

const server = await startSuiteServer();

function signIn(login: string, password: string) {
  return server.anonymous.call("signIn", { body: { login, password } });
}

function getSignInStatus(login: string, password: string) {
  return signIn(login, password).then(
    () => 200,
    error => error.status
  );
}

async function failSignIns(logins: string[]) {
  const statuses = [];
  for (const login of logins) {
    statuses.push(await getSignInStatus(login, "incorrect"));
  }
  return statuses;
}

test("a work ID or e-mail address matches regardless of case and surrounding spaces", async () => {
  const user = await server.createUser();
  for (const login of [
    ` ${user.workId.toLowerCase()} `,
    ` ${user.email.toUpperCase()} `
  ]) {
    assert.equal((await signIn(login, user.password)).user.id, user.id);
  }
});

test("a work ID in full-width characters signs in as the admin typed it", async () => {
  const user = await server.createUser({ workId: "财（００７）" });
  assert.equal(await getSignInStatus("财（００７）", user.password), 200);
});

test("the work ID and the e-mail address share one failure count", async () => {
  const { workId, email } = await server.createUser();
  assert.deepEqual(
    await failSignIns([workId, email, workId, email, workId]),
    [401, 401, 401, 401, 423]
  );
});

test("a fifth failure at 10:00:00 locks out the right password until 10:15:00", async () => {
  const user = await server.createUser();
  server.clock.setTime("2027-03-01T10:00:00Z");
  await failSignIns(Array(5).fill(user.workId));

  server.clock.setTime("2027-03-01T10:14:59Z");
  await assert.rejects(signIn(user.workId, user.password), {
    status: 423,
    details: { unlockAt: "2027-03-01T10:15:00.000Z" }
  });
});

test("retries do not extend the lock", async () => {
  const user = await server.createUser();
  server.clock.setTime("2027-03-01T10:00:00Z");
  await failSignIns(Array(5).fill(user.workId));
  server.clock.setTime("2027-03-01T10:14:00Z");
  await failSignIns(Array(5).fill(user.workId));

  server.clock.setTime("2027-03-01T10:15:00Z");
  assert.equal(await getSignInStatus(user.workId, user.password), 200);
});

test("parallel failures all count", async () => {
  const user = await server.createUser();
  const statuses = await Promise.all(
    Array.from({ length: 7 }, () => getSignInStatus(user.workId, "incorrect"))
  );
  assert.deepEqual(statuses.sort(), [401, 401, 401, 401, 423, 423, 423]);
});

test("a successful sign-in resets the failure count", async () => {
  const user = await server.createUser();
  await failSignIns(Array(4).fill(user.workId));
  await signIn(user.workId, user.password);
  assert.deepEqual(await failSignIns([user.workId]), [401]);
});

test("an unknown login gets the same responses as a known one", async () => {
  assert.deepEqual(
    await failSignIns(["nobody", "NOBODY", "nobody", " nobody", "nobody"]),
    [401, 401, 401, 401, 423]
  );
});

test("a disabled user cannot sign in", async () => {
  const user = await server.createUser();
  await server.admin.call("updateUser", {
    params: { id: user.id },
    body: { status: "disabled" }
  });
  await assert.rejects(signIn(user.workId, user.password), {
    status: 403,
    code: "account_disabled"
  });
});
