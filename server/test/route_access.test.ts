import assert from "node:assert/strict";
import { test } from "node:test";
import {
  BINARY,
  buildRouteUrl,
  clientEventSchemas,
  hasMinimumRole,
  routes,
  SocketCloseCode
} from "@chancery/shared";
import {
  createAccessFixture,
  PRIVATE_MARKER
} from "@chancery/test/access/access_fixture";
import { socketRules } from "@chancery/test/access/chat_rules";
import { routeRules } from "@chancery/test/access/route_rules";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createDepartment,
  updateMember
} from "@chancery/test/support/test_admin";
import { openTestSocket } from "@chancery/test/support/test_socket";
import readExcelFile from "read-excel-file/node";

const ACK_TYPES = {
  "message.send": "message.ack",
  "message.read": "read.ack",
  "message.recall": "message.recall"
};

const server = await startSuiteServer();
const fixture = await createAccessFixture(server);
const otherDepartment = await createDepartment(server);
const disabledAdmin = await server.createUser({ role: "admin" });
await updateMember(server.admin, disabledAdmin, { status: "disabled" });

const OUTSIDERS = {
  "unrelated staff": otherDepartment.member,
  "another department's admin": otherDepartment.admin
};
const NON_PARTICIPANTS = {
  ...OUTSIDERS,
  "a teammate": fixture.teammate,
  "the root admin": server.admin
};
const { owner, colleague, head, admin } = fixture;
const DEPARTMENT_IDENTIFIERS = [owner, colleague, head, admin].flatMap(
  ({ id, email }) => [id, email]
);

async function readResponseText(response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  return response.headers.get("Content-Type")?.includes("spreadsheetml")
    ? JSON.stringify(await readExcelFile(bytes))
    : bytes.toString();
}

async function sendRequest(user, route, request) {
  const response = await user.sendRequest(
    route.method,
    buildRouteUrl(route, request),
    route.body && request.body
  );
  return { status: response.status, text: await readResponseText(response) };
}

function assertStatus({ status, text }, expectedStatuses, caller) {
  assert.ok(
    expectedStatuses.includes(status),
    `Expected status ${expectedStatuses.join(" or ")} for ${caller}, got ${status}: ${text}`
  );
}

function assertOutsiderStatus(
  route,
  { kind },
  request,
  [label, user],
  response
) {
  if (!hasMinimumRole(user.role, route.access)) {
    assertStatus(response, [403], label);
  } else if (kind === "ownData" || kind === "allStaff") {
    assertStatus(response, [200, 204], label);
  } else if (request.refusalCode) {
    assert.equal(JSON.parse(response.text).error?.code, request.refusalCode);
  } else {
    assertStatus(response, [403, 404], label);
  }
}

function assertNoLeak(text, secrets, label) {
  for (const secret of secrets) {
    assert.ok(!text.includes(secret), `${label} received ${secret}: ${text}`);
  }
}

/** A refused request can be reused. An accepted one may have used up its client-generated id. */
async function checkOutsider(route, rule, sharedRequest, outsider) {
  const [label, user] = outsider;
  const isOwnData = rule.kind === "ownData";
  const request = isOwnData ? await rule.createRequest(fixture) : sharedRequest;
  const expectedRecords = await request.loadRecords?.();
  // A new session, because some routes end one.
  const session = await server.signInUser(user.id);
  const response = await sendRequest(session, route, request);

  assertOutsiderStatus(route, rule, request, outsider, response);
  assertNoLeak(
    response.text,
    [PRIVATE_MARKER, ...(isOwnData ? DEPARTMENT_IDENTIFIERS : [])],
    label
  );
  assert.deepEqual(await request.loadRecords?.(), expectedRecords);
}

async function checkAccepted(caller, route, request) {
  const response = await sendRequest(caller, route, request);
  assertStatus(response, [route.response ? 200 : 204], "the allowed caller");
  if (route.response && route.response !== BINARY) {
    route.response.parse(JSON.parse(response.text));
  }
}

async function checkSessionRoute(route, rule) {
  const request = await rule.createRequest(fixture);
  for (const user of [server.anonymous, disabledAdmin]) {
    assertStatus(await sendRequest(user, route, request), [401], "no session");
  }

  const outsiders = rule.kind === "participants" ? NON_PARTICIPANTS : OUTSIDERS;
  for (const outsider of Object.entries(outsiders)) {
    await checkOutsider(route, rule, request, outsider);
  }
  await checkAccepted(request.caller ?? owner, route, request);
}

const observer = await server.createUser({
  unitId: otherDepartment.unit.id,
  role: "admin"
});
const observerSocket = await observer.openSocket();

test("every route and socket event has an access rule", () => {
  const rules = { ...routeRules, ...socketRules };
  const names = Object.keys({ ...routes, ...clientEventSchemas });
  assert.deepEqual(
    names.filter(name => !rules[name]),
    []
  );
});

for (const [name, rule] of Object.entries(routeRules)) {
  test(`${name} allows ${rule.kind}`, async () => {
    const route = routes[name];
    if (rule.kind === "public") {
      await checkAccepted(
        server.anonymous,
        route,
        await rule.createRequest(fixture)
      );
    } else {
      await checkSessionRoute(route, rule);
    }
  });
}

for (const [type, rule] of Object.entries(socketRules)) {
  if (rule.kind === "public") continue;

  test(`${type} needs a session`, async () => {
    const socket = await openTestSocket(server.url);
    socket.sendFrame(type, (await rule.createRequest(fixture)).body);
    assert.equal(await socket.waitForClose(), SocketCloseCode.unauthorized);
  });

  if (rule.kind !== "participants") continue;

  test(`${type} allows participants`, async () => {
    const { caller = owner, body } = await rule.createRequest(fixture);
    for (const user of Object.values(NON_PARTICIPANTS)) {
      const socket = await (await server.signInUser(user.id)).openSocket();
      socket.sendFrame(type, body);
      assert.equal((await socket.takeFrame("error")).status, 404);
    }
    const socket = await caller.openSocket();
    socket.sendFrame(type, body);
    assert.equal((await socket.takeFrame(ACK_TYPES[type])).id, body.id);
  });
}

test("a disabled user's token opens no socket", async () => {
  const socket = await openTestSocket(server.url);
  socket.sendFrame("session.open", { token: disabledAdmin.getAccessToken() });
  assert.equal(await socket.waitForClose(), SocketCloseCode.unauthorized);
});

test("none of these requests sent private data to an outsider's socket", async () => {
  await observerSocket.flushFrames();
  // All staff may see avatars. profile.test.ts checks that this frame holds nothing else.
  const frames = observerSocket.frames.filter(
    ({ type }) => type !== "user.update"
  );
  assertNoLeak(
    JSON.stringify(frames),
    [PRIVATE_MARKER, ...DEPARTMENT_IDENTIFIERS],
    "The socket"
  );
});
