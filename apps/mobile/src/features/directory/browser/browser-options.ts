import type { DirectoryUnit, Role, User } from "@chancery/shared";
import type { ReactElement, ReactNode } from "react";
import type { UnitTree } from "../unit-tree";

export interface UnitEntry {
  unit: DirectoryUnit;
  /** The unit's size, or its path in a search result. */
  subtitle: string;
  /** Undefined if opening the unit would show nothing. */
  onOpen: (() => void) | undefined;
}

/** What the Directory tab and the picker each decide about the browser. */
export interface BrowserOptions {
  /** Limits the browser to this unit and its descendants. */
  withinUnitId?: string;
  minimumRole?: Role;
  /** Without it, only units are listed. */
  renderPerson?: (user: User, subtitle: string) => ReactElement;
  renderUnit: (entry: UnitEntry) => ReactElement;
  /** Rendered above a unit's contents. */
  renderUnitHeader?: (unit: DirectoryUnit) => ReactNode;
}

export type BrowserLocation =
  { type: "unit"; unitId: string } | { type: "contacts" };

export interface BrowserListProps {
  options: BrowserOptions;
  tree: UnitTree;
  rootUnit: DirectoryUnit;
  onNavigate: (location: BrowserLocation) => void;
}
