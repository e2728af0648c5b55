import { useUnitTree } from "../../directory";

export function useUnitName(unitId: string): string | undefined {
  return useUnitTree().data?.findUnit(unitId)?.name;
}
