import { TypeOverrides, types, type PoolConfig } from "pg";
import pgPromise, {
  type IBaseProtocol,
  type IDatabase,
  type ITask
} from "pg-promise";

const DEFAULT_POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 30_000;

export type Database = IDatabase<object>;
/** The pool or a transaction: the first parameter of every repository function. */
export type Queryable = IBaseProtocol<object>;

export interface Transaction extends ITask<object> {
  /** Defers `callback` until the commit has succeeded. A rollback discards it. */
  afterCommit(callback: () => void): void;
}

const propertyNamesByColumn = new Map<string, string>();

function convertToCamelCase(columnName: string): string {
  const cachedName = propertyNamesByColumn.get(columnName);
  if (cachedName) return cachedName;
  const name = columnName.replace(/_([a-z0-9])/g, (_match, letter: string) =>
    letter.toUpperCase()
  );
  propertyNamesByColumn.set(columnName, name);
  return name;
}

function renameColumnsInPlace(rows: Record<string, unknown>[]): void {
  const names = Object.keys(rows[0] ?? {}).map(
    column => [column, convertToCamelCase(column)] as const
  );
  if (names.every(([column, property]) => column === property)) return;
  rows.forEach((row, index) => {
    const renamedRow: Record<string, unknown> = {};
    for (const [column, property] of names) renamedRow[property] = row[column];
    rows[index] = renamedRow;
  });
}

export const pgp = pgPromise({
  // Suppresses the warning about two pools with one address, which a restart in one process creates.
  noWarnings: true,
  receive: ({ data }) => renameColumnsInPlace(data as Record<string, unknown>[])
});

const parseTimestamp = types.getTypeParser(types.builtins.TIMESTAMPTZ) as (
  text: string
) => Date;
// Local overrides, because pg-boss depends on the driver's global parsers.
const typeOverrides = new TypeOverrides();
typeOverrides.setTypeParser(types.builtins.TIMESTAMPTZ, text =>
  parseTimestamp(text).toISOString()
);
typeOverrides.setTypeParser(types.builtins.DATE, String);
typeOverrides.setTypeParser(types.builtins.INT8, Number);

/**
 * Rows arrive in the API's representation: camelCase keys, `timestamptz` as an ISO string,
 * `date` as `yyyy-MM-dd` and `bigint` as a number. Cast `date[]` to `text[]` in the query.
 */
export function openDatabase(
  connectionString: string,
  poolSize = DEFAULT_POOL_SIZE
): Database {
  const poolConfig = {
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // JIT compilation takes longer than any of these queries runs.
    options: "-c TimeZone=UTC -c jit=off",
    types: typeOverrides
  } satisfies PoolConfig;
  const database = pgp(poolConfig);
  // pg-promise removes its own listener when the pool ends, while connections may still be closing.
  // The pool discards a failed idle connection itself, and an unhandled event would end the process.
  database.$pool.on("error", () => undefined);
  return database;
}

export async function runInTransaction<Result>(
  database: Database,
  action: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const afterCommit = (callback: () => void): void =>
    void callbacks.push(callback);
  const result = await database.tx(task =>
    action(Object.assign(task, { afterCommit }))
  );
  for (const callback of callbacks) callback();
  return result;
}
