import { AdjustableClock } from "@chancery/dev/server/adjustable_clock";
import {
  createRouteCaller,
  startUserSession
} from "@chancery/dev/server/route_caller";
import {
  createServer,
  type ServerOptions
} from "@chancery/server/create_server";
import { createLogger } from "@chancery/server/logger";
import { allJobHandlers } from "@chancery/server/outbox/index";
import { createOrganization } from "@chancery/server/service/admin/operator_commands";
import { parseSettings } from "@chancery/server/settings";
import type { CreateUserInput } from "@chancery/shared";
import { MemoryMailer } from "./memory_mailer";
import { createTestEnvironment, generateRandomHex } from "./test_environment";
import { openTestSocket } from "./test_socket";
import { hashPassword } from "@chancery/server/service/accounts/secrets";
import { updatePasswordHash } from "@chancery/server/repository/accounts/accounts";

export interface TestServerOptions extends Partial<
  Pick<ServerOptions, "mailer" | "logger">
> {
  /** Environment variables that override the defaults. */
  variables?: Record<string, string>;
}

export function generateIdentity() {
  const workId = `W${generateRandomHex()}`;
  return {
    workId,
    name: `User ${workId}`,
    email: `${workId.toLowerCase()}@example.org`
  };
}

/** The real server, in this process, on a new database with one root admin. */
export async function startTestServer({
  variables,
  ...overrides
}: TestServerOptions = {}) {
  const environment = await createTestEnvironment();
  const settings = parseSettings({ ...environment.variables, ...variables });
  const clock = new AdjustableClock();
  const mailer = new MemoryMailer();
  const options = {
    settings,
    clock,
    mailer,
    logger: createLogger(settings.LOG_LEVEL),
    // A clean-up runs by the system clock, and would expire records whenever a test has moved its own clock ahead.
    jobHandlers: allJobHandlers.filter(({ cron }) => !cron),
    ...overrides
  };
  let server = await createServer(options);
  const { url } = server;
  const password = generateRandomHex(12);
  const passwordHash = await hashPassword(password);

  /** Each call starts another session, like a second device. */
  async function signInUser(userId: string) {
    const user = await startUserSession(server, userId);
    return {
      ...user,
      password,
      openSocket: () => openTestSocket(url, user.getAccessToken())
    };
  }

  const rootAdmin = await createOrganization(server.context, {
    unitName: "Test Office",
    password,
    ...generateIdentity()
  });
  const admin = await signInUser(rootAdmin.id);

  return {
    url,
    clock,
    mailer,
    admin,
    anonymous: createRouteCaller(url),
    signInUser,
    get context() {
      return server.context;
    },

    createUnit(name = `Unit ${generateRandomHex()}`, parentId = admin.unitId) {
      return admin.call("createUnit", { body: { name, parentId } });
    },

    /** An activated, signed-in user; by default staff of the root unit. */
    async createUser(fields: Partial<CreateUserInput> = {}) {
      const { id } = await admin.call("createUser", {
        body: { ...generateIdentity(), unitId: admin.unitId, ...fields }
      });
      await updatePasswordHash(server.context.database, id, passwordHash);
      return signInUser(id);
    },

    /** Keeps the port, the database and the files. */
    async restart() {
      await server.close();
      server = await createServer({
        ...options,
        settings: { ...settings, PORT: Number(new URL(url).port) }
      });
    },

    async close() {
      await server.close();
      await environment.destroy();
    }
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = TestServer["admin"];
