import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_JSON_BODY_BYTES } from "@chancery/shared";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { createLogger } from "../src/logger";

const logLines: string[] = [];
const server = await startSuiteServer({
  logger: createLogger("trace", { write: line => logLines.push(line) }),
  variables: { RATE_LIMIT_PER_MINUTE: "20" }
});

async function readError(response: Response) {
  return [response.status, (await response.json()).error.code];
}

test("malformed JSON returns 400", async () => {
  const response = await fetch(`${server.url}/auth/login`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: "{"
  });
  assert.deepEqual(await readError(response), [400, "malformed_request"]);
});

test("a body that is not declared as JSON is refused instead of ignored", async () => {
  const { admin } = server;
  const response = await admin.sendRequest(
    "PATCH",
    `/admin/users/${admin.id}`,
    { title: "Clerk" },
    { "Content-Type": "text/plain" }
  );
  assert.deepEqual(await readError(response), [400, "malformed_request"]);
});

test("an oversized body returns 413", async () => {
  const response = await server.anonymous.sendRequest("POST", "/auth/login", {
    login: "a".repeat(MAX_JSON_BODY_BYTES)
  });
  assert.deepEqual(await readError(response), [413, "payload_too_large"]);
});

test("NUL and unpaired surrogates are refused at their field", async () => {
  for (const name of ["a\0b", "a\uD800b"]) {
    await assert.rejects(server.createUnit(name), {
      status: 400,
      details: { fields: { name: "invalid_characters" } }
    });
  }
});

test("a user past the rate limit gets 429 without affecting others", async () => {
  const [user, colleague] = [
    await server.createUser(),
    await server.createUser()
  ];
  for (let count = 0; count < 20; count++) await user.call("getAccount");
  await assert.rejects(user.call("getAccount"), { status: 429 });
  await colleague.call("getAccount");
});

test("logs contain no password, token, search term or database value", async () => {
  const user = await server.createUser();
  await server.anonymous.call("signIn", {
    body: { login: user.workId, password: user.password }
  });
  await user.call("listUsers", { query: { q: "confidential" } });
  await server.context.database
    .one("SELECT 'confidential'::uuid")
    .catch(error => server.context.logger.error({ error }, "Query failed"));

  const log = logLines.join("");
  assert.match(log, /"path":"\/users".*"code":"22P02"/s);
  assert.doesNotMatch(log, new RegExp(`confidential|Bearer|${user.password}`));
});
