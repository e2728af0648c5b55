import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import {
  BINARY,
  clientEventSchemas,
  getRequestFormSchema,
  routes
} from "@chancery/shared";
import { createAccessFixture } from "@chancery/test/access/access_fixture";
import { socketRules } from "@chancery/test/access/chat_rules";
import { routeRules } from "@chancery/test/access/route_rules";
import {
  applyMutations,
  combineMutations,
  describeMutations,
  isExpressibleInUrl,
  listMutations
} from "@chancery/test/bad_input/mutations";
import {
  sendFrameInput,
  sendRouteInput
} from "@chancery/test/bad_input/send_input";
import { EXAMPLE_RULE } from "@chancery/test/support/example_office";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  buildExpenseForm,
  EXAMPLE_TRIP
} from "@chancery/test/support/test_approvals";
import { uploadFile } from "@chancery/test/support/test_drive";
import { openTestSocket } from "@chancery/test/support/test_socket";

const MIN_INPUT_COUNT = 10_000;
const BAD_FILES = ["", "\0\0\0\0", "PK\x03\x04", '"workId,name\n"'];

const server = await startSuiteServer();
const fixture = await createAccessFixture(server);
const { owner, teammate, team, head } = fixture;
const knownIds = [teammate.id, team.id];
let inputCount = 0;

/** Prevents the next input from being a retry, or from naming a record that the last one consumed. */
function renewRequest(request, { route, createRequest }) {
  if (request.body?.id) {
    return { ...request, body: { ...request.body, id: randomUUID() } };
  }
  const isConsumed =
    ["POST", "DELETE"].includes(route?.method) || route?.body === BINARY;
  return isConsumed ? createRequest(fixture) : request;
}

/** Past the rate limit or without its session, an input would not reach the code under test. */
function isFailure({ status, code }, { kind }) {
  return (
    status >= 500 ||
    code === "rate_limited" ||
    (status === 401 && kind !== "public")
  );
}

async function assertNoFailure(target, mutations, sendInput) {
  const failures = [];
  let request = await target.createRequest(fixture);
  for (const combination of combineMutations(mutations)) {
    inputCount++;
    const refusal = await sendInput(
      applyMutations({ caller: owner, ...request }, combination)
    );
    if (!refusal || refusal.code === "account_locked") {
      request = await renewRequest(request, target);
    } else if (isFailure(refusal, target)) {
      failures.push(`${describeMutations(combination)}: ${refusal.code}`);
    }
  }
  assert.deepEqual(failures, []);
}

function listRouteMutations(route, request) {
  const listPartMutations = part =>
    route[part]
      ? listMutations(route[part], request[part], [part], knownIds)
      : [];
  const urlMutations = ["params", "query"]
    .flatMap(listPartMutations)
    .filter(isExpressibleInUrl);
  const bodyMutations =
    route.body === BINARY
      ? BAD_FILES.map(text => ({ path: ["body"], value: Buffer.from(text) }))
      : listPartMutations("body");
  return [...urlMutations, ...bodyMutations];
}

function assertNoRouteFailure(target, mutations) {
  return assertNoFailure(target, mutations, input =>
    sendRouteInput(server.url, target.route, input)
  );
}

describe("bad input causes no server error", { concurrency: 4 }, () => {
  for (const [name, rule] of Object.entries(routeRules)) {
    const route = routes[name];
    if (!route.params && !route.query && !route.body) continue;

    test(name, async () => {
      const mutations = listRouteMutations(
        route,
        await rule.createRequest(fixture)
      );
      await assertNoRouteFailure({ ...rule, route }, mutations);
    });
  }
});

const FORM_FACTORIES = {
  leave: () => ({
    kind: "sick",
    startDate: "2027-03-01",
    endDate: "2027-03-02"
  }),
  expense: () => buildExpenseForm(owner, [12.5]),
  trip: () => EXAMPLE_TRIP,
  document: async () => ({
    title: "Minutes",
    fileId: (await uploadFile(owner)).id,
    approverIds: [head.id]
  }),
  correction: async () => {
    const params = { id: team.id };
    await server.admin.call("setAttendanceRule", {
      params,
      body: EXAMPLE_RULE
    });
    const { day } = await owner.call("getAttendanceToday");
    return { date: day.date, type: "in", time: "00:00", reason: "Forgot" };
  }
};

for (const [type, createForm] of Object.entries(FORM_FACTORIES)) {
  test(`a bad ${type} form causes no server error`, async () => {
    const createRequest = async () => ({
      body: {
        id: randomUUID(),
        type,
        status: "pending",
        formData: await createForm()
      }
    });
    const mutations = listMutations(
      getRequestFormSchema(type),
      await createForm(),
      ["body", "formData"],
      knownIds
    );
    await assertNoRouteFailure(
      { route: routes.saveApprovalRequest, createRequest },
      mutations
    );
  });
}

for (const [type, rule] of Object.entries(socketRules)) {
  test(`a bad ${type} frame is answered without a server error`, async () => {
    const { caller = owner, body } = await rule.createRequest(fixture);
    const mutations = listMutations(
      clientEventSchemas[type],
      body,
      ["body"],
      knownIds
    )
      // A read without a request id is valid and gets no answer.
      .filter(
        ({ path, value }) =>
          type !== "message.read" || path[1] !== "id" || value !== undefined
      );
    const sessionSocket = await caller.openSocket();

    await assertNoFailure(rule, mutations, async input => {
      const socket =
        type === "session.open"
          ? await openTestSocket(server.url)
          : sessionSocket;
      return sendFrameInput(socket, type, input.body);
    });
  });
}

test("the tests above sent at least 10,000 inputs", context => {
  context.diagnostic(`inputCount=${inputCount}`);
  assert.ok(inputCount >= MIN_INPUT_COUNT);
});
