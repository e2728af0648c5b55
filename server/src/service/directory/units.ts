import type { DirectoryUnit, List } from "@chancery/shared";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/database";
import {
  selectDirectoryUnits,
  selectUnitTreeRevision
} from "../../repository/directory/units";

interface CachedTree {
  revision: number;
  /** A promise, so that the apps that refetch together after a change share one query. */
  units: Promise<DirectoryUnit[]>;
}

const treesByDatabase = new WeakMap<Database, CachedTree>();

export async function listUnits({
  database
}: ServerContext): Promise<List<DirectoryUnit>> {
  // The revision is read first, so the units are never older than it.
  const revision = await selectUnitTreeRevision(database);
  let tree = treesByDatabase.get(database);
  if (tree?.revision !== revision) {
    tree = { revision, units: selectDirectoryUnits(database) };
    treesByDatabase.set(database, tree);
  }
  try {
    return { items: await tree.units };
  } catch (error) {
    treesByDatabase.delete(database);
    throw error;
  }
}
