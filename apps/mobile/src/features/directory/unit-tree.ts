import type { DirectoryUnit } from "@chancery/shared";
import { useMemo } from "react";
import type { QueryState } from "../../components/ui";
import { useApiQuery } from "../../hooks";

/** Many components read the directory at once, and the server announces every change to it. */
export const DIRECTORY_STALE_TIME_MS = 60_000;

export class UnitTree {
  private readonly unitsById = new Map<string, DirectoryUnit>();
  private readonly unitsByParentId = new Map<string | null, DirectoryUnit[]>();

  constructor(readonly units: DirectoryUnit[]) {
    for (const unit of units) {
      this.unitsById.set(unit.id, unit);
      const siblings = this.listChildren(unit.parentId);
      siblings.push(unit);
      this.unitsByParentId.set(unit.parentId, siblings);
    }
  }

  findUnit(id: string | null | undefined): DirectoryUnit | undefined {
    return id ? this.unitsById.get(id) : undefined;
  }

  /** A null `parentId` lists the root. */
  listChildren(parentId: string | null): DirectoryUnit[] {
    return this.unitsByParentId.get(parentId) ?? [];
  }

  /** From the root down to the unit itself. Empty for an unknown `id`. */
  getPath(id: string | null): DirectoryUnit[] {
    const unit = this.findUnit(id);
    return unit ? [...this.getPath(unit.parentId), unit] : [];
  }

  /** A unit is within itself. */
  isWithin(id: string, ancestorId: string): boolean {
    return this.getPath(id).some(unit => unit.id === ancestorId);
  }
}

export function useUnitTree(): QueryState<UnitTree> {
  const { data, error, isFetching, refetch } = useApiQuery(
    "listUnits",
    {},
    { staleTime: DIRECTORY_STALE_TIME_MS }
  );
  const tree = useMemo(() => data && new UnitTree(data.items), [data]);
  return { data: tree, error, isFetching, refetch };
}

/** Undefined until the tree has loaded, and for a deleted unit. */
export function useUnit(id: string): DirectoryUnit | undefined {
  return useUnitTree().data?.findUnit(id);
}
