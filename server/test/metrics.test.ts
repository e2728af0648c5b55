import assert from "node:assert/strict";
import { test } from "node:test";
import { createRouteCaller } from "@chancery/dev/server/route_caller";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { generateRandomHex } from "@chancery/test/support/test_environment";
import { startTestServer } from "@chancery/test/support/test_server";

const metricsToken = generateRandomHex(16);
const server = await startSuiteServer({
  variables: { METRICS_TOKEN: metricsToken }
});

test("metrics label requests by route template", async () => {
  await server.admin.call("getUser", { params: { id: server.admin.id } });
  const response = await createRouteCaller(
    server.url,
    () => metricsToken
  ).sendRequest("GET", "/metrics");
  assert.match(
    await response.text(),
    /duration_seconds_count\{method="GET",route="\/users\/:id",status="200"\} 1/
  );
});

test("an admin's access token does not open the metrics", async () => {
  assert.equal((await server.admin.sendRequest("GET", "/metrics")).status, 401);
});

test("without METRICS_TOKEN there are no metrics", async context => {
  const defaultServer = await startTestServer();
  context.after(() => defaultServer.close());
  assert.equal(
    (await defaultServer.anonymous.sendRequest("GET", "/metrics")).status,
    404
  );
});
