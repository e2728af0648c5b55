import { after, afterEach } from "node:test";
import { startTestServer, type TestServerOptions } from "./test_server";

/** One server for a node:test file. Its clock is reset after each test. */
export async function startSuiteServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterEach(() => server.clock.followSystemClock());
  after(() => server.close());
  return server;
}
