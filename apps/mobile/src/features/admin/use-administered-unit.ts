import { createNotFoundError, type DirectoryUnit } from "@chancery/shared";
import type { QueryState } from "../../components/ui";
import { useCurrentUser } from "../../hooks";
import { useUnitTree } from "../directory";

export interface AdministeredUnit extends DirectoryUnit {
  parent: DirectoryUnit | undefined;
  children: DirectoryUnit[];
}

/** A unit that has been deleted, or has left the admin's scope, yields a not-found error. */
export function useAdministeredUnit(
  unitId: string
): QueryState<AdministeredUnit> {
  const admin = useCurrentUser();
  const { data: tree, ...query } = useUnitTree();
  if (!tree) return { ...query, data: undefined };

  const unit = tree.findUnit(unitId);
  if (!unit || !tree.isWithin(unitId, admin.unitId)) {
    return {
      ...query,
      data: undefined,
      error: createNotFoundError("Unit", unitId)
    };
  }
  return {
    ...query,
    data: {
      ...unit,
      parent: tree.findUnit(unit.parentId),
      children: tree.listChildren(unitId)
    }
  };
}
