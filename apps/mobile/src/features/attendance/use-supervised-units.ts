import type { DirectoryUnit } from "@chancery/shared";
import { useCurrentUser } from "../../hooks";
import { useUnitTree } from "../directory";

/** The units that the user heads, and an admin's own unit. */
export function useSupervisedUnits(): DirectoryUnit[] {
  const { id, role, unitId } = useCurrentUser();
  const units = useUnitTree().data?.units ?? [];
  if (role === "staff") return [];
  return units.filter(
    unit => unit.headId === id || (role === "admin" && unit.id === unitId)
  );
}
