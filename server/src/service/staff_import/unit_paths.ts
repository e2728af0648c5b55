import { randomUUID } from "node:crypto";
import {
  MAX_UNIT_DEPTH,
  UNIT_PATH_SEPARATOR,
  type ErrorCode,
  type OrgUnit
} from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable } from "../../db/database";
import { selectSubtreeUnits } from "../../repository/admin/units";
import type { UnitRow } from "../../repository/directory/units";
import { normalizeCellText } from "../../spreadsheets/sheet_rows";
import { requireAdministeredUnit } from "../admin/scope";

/** `path` is relative to the admin's unit. */
type PlannedUnit = Pick<OrgUnit, "id" | "name" | "parentId" | "path">;

function buildPathKey(names: string[]): string {
  return names.join(UNIT_PATH_SEPARATOR).toLowerCase();
}

/** Also ignores character width, the style of apostrophes, and a full stop after a name. */
function buildNormalizedPathKey(names: string[]): string {
  return buildPathKey(
    names.map(name =>
      name
        .normalize("NFKC")
        .replace(/[‘’]/g, "'")
        .replace(/(?<=[^.])[.。]$/, "")
    )
  );
}

/** The units of an admin's scope, by the paths that a staff file uses. */
export class UnitPathIndex {
  /** Relative to the admin's unit, which itself goes by its name. */
  readonly pathsById = new Map<string, string>();
  /** Parents precede their children. */
  readonly plannedUnits: PlannedUnit[] = [];
  private readonly idsByPathKey = new Map<string, string>();
  private readonly idsByNormalizedPathKey = new Map<string, string>();
  /** From the root down to the admin's unit. */
  private readonly ownNames: string[];

  constructor(
    private readonly ownUnit: UnitRow,
    subtree: UnitRow[]
  ) {
    this.ownNames = ownUnit.path
      .split(UNIT_PATH_SEPARATOR)
      .map(normalizeCellText);
    for (const { id, name, path } of subtree) {
      const names = path.split(UNIT_PATH_SEPARATOR).slice(this.ownNames.length);
      this.addPath(names.map(normalizeCellText), id);
      this.pathsById.set(id, names.join(UNIT_PATH_SEPARATOR) || name);
    }
  }

  /** Plans any missing units. A path that has two readings keeps a member in `currentUnitId`. */
  resolvePath(
    names: string[],
    currentUnitId?: string
  ): { unitId: string } | { errorCode: ErrorCode } {
    const readings = this.listReadings(names);
    const knownIds = readings.flatMap(
      reading => this.findUnitId(reading) ?? []
    );
    const knownId = knownIds.find(id => id === currentUnitId) ?? knownIds[0];
    if (knownId) return { unitId: knownId };

    const relativeNames = readings.at(-1) ?? names;
    if (
      names.includes("..") ||
      (readings.length === 1 && this.startsAboveOwnUnit(names))
    ) {
      return { errorCode: "staff_row_unit_outside_scope" };
    }
    if (this.ownNames.length + relativeNames.length > MAX_UNIT_DEPTH) {
      return { errorCode: "unit_too_deep" };
    }
    return { unitId: this.planUnit(relativeNames) };
  }

  private addPath(names: string[], unitId: string): void {
    this.idsByPathKey.set(buildPathKey(names), unitId);
    this.idsByNormalizedPathKey.set(buildNormalizedPathKey(names), unitId);
  }

  private findUnitId(names: string[]): string | undefined {
    return (
      this.idsByPathKey.get(buildPathKey(names)) ??
      this.idsByNormalizedPathKey.get(buildNormalizedPathKey(names))
    );
  }

  /** The path as written, then without each leading part that ends in the admin's unit. */
  private listReadings(names: string[]): string[][] {
    const readings = [names];
    for (let length = 1; length <= this.ownNames.length; length++) {
      if (
        buildPathKey(names.slice(0, length)) ===
        buildPathKey(this.ownNames.slice(-length))
      ) {
        readings.push(names.slice(length));
      }
    }
    return readings;
  }

  private startsAboveOwnUnit(names: string[]): boolean {
    const key = buildPathKey(names.slice(0, 1));
    return (
      !this.idsByPathKey.has(key) &&
      this.ownNames.some(name => buildPathKey([name]) === key)
    );
  }

  private planUnit(names: string[]): string {
    const name = names.at(-1);
    if (name === undefined) return this.ownUnit.id;
    const knownId = this.findUnitId(names);
    if (knownId) return knownId;

    const parentId = this.planUnit(names.slice(0, -1));
    const unit = {
      id: randomUUID(),
      name,
      parentId,
      path: names.join(UNIT_PATH_SEPARATOR)
    };
    this.plannedUnits.push(unit);
    this.addPath(names, unit.id);
    this.pathsById.set(unit.id, unit.path);
    return unit.id;
  }
}

export async function loadUnitPathIndex(
  database: Queryable,
  admin: Actor
): Promise<UnitPathIndex> {
  return new UnitPathIndex(
    await requireAdministeredUnit(database, admin, admin.unitId),
    await selectSubtreeUnits(database, admin.unitId)
  );
}
