import type { TestContext } from "node:test";
import { SessionManager } from "@chancery/client";
import { FakeServer } from "../fake/fake_server";
import { FakeSocket } from "../fake/fake_socket";
import { createMemoryDevice } from "./memory_device";
import { getUserSession, openNodeSocket } from "./test_client";
import type { TestServer } from "./test_server";

/** What a test needs from a server, in a form that both the fake and the real one provide. */
export function createRealTarget(server: TestServer) {
  return {
    name: "real server",
    clientOptions: { serverUrl: server.url, openSocket: openNodeSocket },
    createUser: server.createUser,
    createUnit: server.createUnit,
    advanceTime: (durationMs: number) => server.clock.advanceTime(durationMs)
  };
}

export function createFakeTarget(server = new FakeServer()) {
  return {
    name: "fake server",
    clientOptions: server.clientOptions,
    createUser: server.createUser.bind(server),
    createUnit: server.createUnit.bind(server),
    advanceTime: (durationMs: number) => server.context.advanceTime(durationMs)
  };
}

/** Signs `user` in on a new device with its own fault-injecting socket. The client stops after the test. */
export async function startClient(
  context: Pick<TestContext, "after">,
  { clientOptions }: Pick<ReturnType<typeof createRealTarget>, "clientOptions">,
  user: { id: string; workId: string; password: string }
) {
  const device = createMemoryDevice();
  const socket = new FakeSocket(clientOptions.openSocket);
  const options = {
    ...clientOptions,
    ...device,
    openSocket: socket.openSocket
  };
  let manager = new SessionManager(options);
  context.after(() => manager.stopSession());
  await manager.signIn({ login: user.workId, password: user.password });

  return {
    userId: user.id,
    device,
    socket,
    get session() {
      return getUserSession(manager);
    },
    /** Discards everything in memory and keeps the device's storage. */
    async restart() {
      manager.stopSession();
      manager = new SessionManager(options);
      await manager.restoreSession();
    }
  };
}
