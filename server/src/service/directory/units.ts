import type { DirectoryUnit, List } from "@chancery/shared";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/database";
import { selectDirectoryUnits } from "../../repository/directory/units";

type UnitLoader = () => Promise<DirectoryUnit[]>;

const loadersByDatabase = new WeakMap<Database, UnitLoader>();

/**
 * After a change, every open app asks for the tree at once. Callers who arrive during a query
 * share the next one, which starts after all of them and is therefore never stale.
 */
function createUnitLoader(database: Database): UnitLoader {
  let runningQuery: Promise<unknown> | undefined;
  let nextQuery: Promise<DirectoryUnit[]> | undefined;

  async function runNextQuery(): Promise<DirectoryUnit[]> {
    await Promise.allSettled([runningQuery]);
    runningQuery = nextQuery;
    nextQuery = undefined;
    return selectDirectoryUnits(database);
  }

  return () => (nextQuery ??= runNextQuery());
}

export async function listUnits({
  database
}: ServerContext): Promise<List<DirectoryUnit>> {
  const loadUnits =
    loadersByDatabase.get(database) ?? createUnitLoader(database);
  loadersByDatabase.set(database, loadUnits);
  return { items: await loadUnits() };
}
