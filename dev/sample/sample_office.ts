import type { RunningServer } from "@chancery/server/create_server";
import type { Database } from "@chancery/server/db/database";
import { hashPassword } from "@chancery/server/service/accounts/secrets";
import { createOrganization } from "@chancery/server/service/admin/operator_commands";
import { UNIT_PATH_SEPARATOR } from "@chancery/shared";
import type { AdjustableClock } from "../server/adjustable_clock";
import { startUserSession, type SignedInUser } from "../server/route_caller";
import { FEATURED_WORK_IDS, SAMPLE_ORGANIZATION, SAMPLE_STAFF } from "./staff";

export interface SampleOptions {
  /** Sample dates are relative to it. */
  now: Date;
  /** The password of every sample account. */
  password: string;
}

/** What each feature's sample loader receives. Loaders use the HTTP API, and move `clock` to backdate records. */
export interface SampleOffice extends SampleOptions {
  serverUrl: string;
  /** For rows that are too many to create through the API. */
  database: Database;
  clock: AdjustableClock;
  users: SignedInUser[];
  getUser: (workId: string) => SignedInUser;
  /** `unitPath` is a key of `SAMPLE_STAFF`. */
  getUnitId: (unitPath: string) => string;
}

function getEntry<Value>(map: Map<string, Value>, key: string): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`The sample office has no entry for key "${key}"`);
  }
  return value;
}

function getSampleEmail(workId: string): string {
  return `${workId}@lakeside.example`;
}

export async function createSampleOffice(
  server: RunningServer,
  clock: AdjustableClock,
  { now, password }: SampleOptions
): Promise<SampleOffice> {
  const { database } = server.context;
  const firstAdmin = await createOrganization(server.context, {
    unitName: SAMPLE_ORGANIZATION,
    workId: FEATURED_WORK_IDS.admin,
    name: "Admin",
    email: getSampleEmail(FEATURED_WORK_IDS.admin),
    password
  });
  const admin = await startUserSession(server, firstAdmin.id);
  const unitIdsByPath = new Map([["", admin.unitId]]);
  const usersByWorkId = new Map<string, SignedInUser>();

  for (const [unitPath, staff] of Object.entries(SAMPLE_STAFF)) {
    const names = unitPath.split(UNIT_PATH_SEPARATOR);
    const name = names.pop();
    const parentId = getEntry(unitIdsByPath, names.join(UNIT_PATH_SEPARATOR));
    const unitId = name
      ? (await admin.call("createUnit", { body: { name, parentId } })).id
      : admin.unitId;
    unitIdsByPath.set(unitPath, unitId);

    for (const [workId, userName, title, role] of staff) {
      const body = {
        workId,
        name: userName,
        title,
        role,
        unitId,
        email: getSampleEmail(workId),
        phone: `555-${workId}`
      };
      const { id } = await (workId === admin.workId
        ? admin.call("updateUser", { params: { id: admin.id }, body })
        : admin.call("createUser", { body }));
      await database.none(
        "UPDATE units SET head_id = $(id) WHERE id = $(unitId) AND head_id IS NULL",
        { id, unitId }
      );
      usersByWorkId.set(workId, await startUserSession(server, id));
    }
  }
  await database.none(
    "DELETE FROM account_codes; UPDATE users SET password_hash = $(passwordHash)",
    { passwordHash: await hashPassword(password) }
  );

  return {
    serverUrl: server.url,
    database,
    clock,
    now,
    password,
    users: [...usersByWorkId.values()],
    getUser: workId => getEntry(usersByWorkId, workId),
    getUnitId: unitPath => getEntry(unitIdsByPath, unitPath)
  };
}
