import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { generateRandomHex } from "@chancery/test/support/test_environment";
import { generateIdentity } from "@chancery/test/support/test_server";

const server = await startSuiteServer();
const { admin, anonymous, clock, mailer } = server;
const MINUTE_MS = 60_000;

async function inviteUser() {
  const user = await admin.call("createUser", {
    body: { ...generateIdentity(), unitId: admin.unitId }
  });
  return { ...user, code: await mailer.takeCode(user.email) };
}

function setPassword(
  login: string,
  code: string,
  password = generateRandomHex()
) {
  return anonymous.call("setPassword", { body: { login, code, password } });
}

async function createActivatedUser() {
  const { id, workId, code } = await inviteUser();
  await setPassword(workId, code);
  return server.signInUser(id);
}

async function requestResetCode(email: string) {
  await anonymous.call("requestPasswordCode", { body: { login: email } });
  return mailer.takeCode(email);
}

function requestEmailChange(id: string) {
  return admin.call("updateUser", {
    params: { id },
    body: { email: generateIdentity().email }
  });
}

test("an activation code sets the password, however it is typed", async () => {
  const { id, workId, code } = await inviteUser();
  const password = generateRandomHex();
  await setPassword(workId, code.toLowerCase().replaceAll("-", " "), password);
  assert.equal(
    (await anonymous.call("signIn", { body: { login: workId, password } })).user
      .id,
    id
  );
});

test("a code works once", async () => {
  const { workId, code } = await inviteUser();
  await setPassword(workId, code);
  await assert.rejects(setPassword(workId, code), { code: "invalid_code" });
});

test("a code does not work for another account", async () => {
  const [first, second] = [await inviteUser(), await inviteUser()];
  await assert.rejects(setPassword(second.workId, first.code), {
    code: "invalid_code"
  });
});

test("an activation code lasts 72 hours", async () => {
  clock.setTime(new Date());
  const [first, second] = [await inviteUser(), await inviteUser()];
  clock.advanceTime(72 * 60 * MINUTE_MS - 1);
  await setPassword(first.workId, first.code);
  clock.advanceTime(1);
  await assert.rejects(setPassword(second.workId, second.code), {
    code: "invalid_code"
  });
});

test("a reset code lasts 15 minutes", async () => {
  const user = await createActivatedUser();
  const code = await requestResetCode(user.email);
  clock.advanceTime(15 * MINUTE_MS);
  await assert.rejects(setPassword(user.workId, code), {
    code: "invalid_code"
  });
});

test("a reset ends every session", async () => {
  const user = await createActivatedUser();
  await setPassword(user.workId, await requestResetCode(user.email));
  await assert.rejects(user.call("getAccount"), { status: 401 });
});

test("no table or job holds a code in plain text", async () => {
  const { code } = await inviteUser();
  const storedText = JSON.stringify(
    await server.context.database.multi(
      "TABLE account_codes; TABLE pgboss.job; TABLE audit_events"
    )
  );
  assert.ok(
    !storedText.includes(code) && !storedText.includes(code.replaceAll("-", ""))
  );
});

test("a password has 10 to 128 characters", async () => {
  const { workId, code } = await inviteUser();
  await assert.rejects(setPassword(workId, code, "a".repeat(9)), {
    details: { fields: { password: "too_short:10" } }
  });
  await assert.rejects(setPassword(workId, code, "a".repeat(129)), {
    details: { fields: { password: "too_long:128" } }
  });
  await setPassword(workId, code, "🔑".repeat(128));
});

test("a code request for an unknown login succeeds", async () => {
  assert.equal(
    (await anonymous.sendRequest("POST", "/auth/code", { login: "nobody" }))
      .status,
    204
  );
});

test("an admin cannot change an activated account's e-mail address alone", async () => {
  const user = await createActivatedUser();
  assert.equal((await requestEmailChange(user.id)).email, user.email);
});

test("the owner confirms a new e-mail address in the app", async () => {
  const user = await createActivatedUser();
  const { pendingEmail } = await requestEmailChange(user.id);
  await user.call("decideEmailChange", {
    body: { email: pendingEmail, accepted: true }
  });
  assert.equal((await user.call("getAccount")).email, pendingEmail);
});

test("the owner confirms a new e-mail address with a code sent to the old one", async () => {
  const user = await createActivatedUser();
  const { pendingEmail } = await requestEmailChange(user.id);
  await anonymous.call("confirmEmailChange", {
    body: { login: user.workId, code: await mailer.takeCode(user.email) }
  });
  assert.equal((await user.call("getAccount")).email, pendingEmail);
});

test("correcting an unactivated account's address replaces its activation code", async () => {
  const { id, workId, code } = await inviteUser();
  const { email } = await requestEmailChange(id);
  await assert.rejects(setPassword(workId, code), { code: "invalid_code" });
  await setPassword(workId, await mailer.takeCode(email));
});
