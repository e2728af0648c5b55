import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { join } from "node:path";
import { openDatabase, type Database } from "@chancery/server/db/database";

const SOCKET_DIRECTORIES = ["/var/run/postgresql", "/tmp"];
const UNKNOWN_DATABASE = "3D000";

/** Prefers the Unix socket, where PostgreSQL's default configuration needs no password. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const { PGHOST, PGPORT = "5432", PGUSER = userInfo().username } = process.env;
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(join(directory, `.s.PGSQL.${PGPORT}`))
  );
  const host = PGHOST ?? socketDirectory ?? "localhost";
  return `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(host)}:${PGPORT}/${databaseName}`;
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function runWithDatabase<Result>(
  databaseUrl: string,
  action: (database: Database) => Promise<Result>
): Promise<Result> {
  const database = openDatabase(databaseUrl);
  try {
    return await action(database);
  } finally {
    await database.$pool.end();
  }
}

async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string
): Promise<void> {
  await runWithDatabase(
    replaceDatabaseName(databaseUrl, "postgres"),
    database =>
      database.none(statement, { databaseName: getDatabaseName(databaseUrl) })
  );
}

function createSetupError(databaseUrl: string, cause: unknown): Error {
  const { message, code } = cause as NodeJS.ErrnoException;
  const lines = [
    `Cannot open the PostgreSQL database "${getDatabaseName(databaseUrl)}": ${message || code}`,
    "",
    "  1. Start PostgreSQL 15 or later.",
    `  2. Give your user a role that may create databases: sudo -u postgres createuser --createdb ${userInfo().username}`,
    "",
    "To use another server or role, set DATABASE_URL=postgres://user:password@host:5432/chancery_dev."
  ];
  return new Error(lines.join("\n"), { cause });
}

export async function createDatabaseIfMissing(
  databaseUrl: string
): Promise<void> {
  try {
    await runWithDatabase(databaseUrl, database =>
      database.one("SELECT 1")
    ).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== UNKNOWN_DATABASE) throw error;
      return runMaintenanceStatement(
        databaseUrl,
        "CREATE DATABASE $(databaseName:name) ENCODING 'UTF8' TEMPLATE template0"
      );
    });
  } catch (error) {
    throw createSetupError(databaseUrl, error);
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    "DROP DATABASE IF EXISTS $(databaseName:name) WITH (FORCE)"
  );
}
