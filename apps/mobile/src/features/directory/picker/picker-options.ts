import type { DirectoryUnit, User } from "@chancery/shared";
import type { BrowserOptions } from "../browser/browser-options";

export const DEFAULT_MAX_SELECTION_COUNT = 500;

export interface DirectorySelection {
  people: User[];
  units: DirectoryUnit[];
}

export interface DirectoryPickerOptions extends Pick<
  BrowserOptions,
  "withinUnitId" | "minimumRole"
> {
  title: string;
  /** What can be selected. Defaults to "people". */
  kind?: "people" | "units" | "both";
  /** Without it, the first tap resolves the picker. */
  isMultiple?: boolean;
  /** Defaults to 1. */
  minCount?: number;
  maxCount?: number;
  /** People and units that are listed but cannot be selected. Excluding a unit excludes the units below it. */
  excludedIds?: readonly string[];
  initialSelection?: Partial<DirectorySelection>;
  /** Defaults to "Done". */
  confirmLabel?: string;
}
