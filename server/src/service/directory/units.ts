import type { DirectoryUnit, List } from "@chancery/shared";
import type { ServerContext } from "../../context";
import { selectDirectoryUnits } from "../../repository/directory/units";

export async function listUnits({
  database
}: ServerContext): Promise<List<DirectoryUnit>> {
  return { items: await selectDirectoryUnits(database) };
}
