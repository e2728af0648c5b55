import type { DriveSortOrder } from "@chancery/shared";
import { create } from "zustand";

/** One order for every listing, until the app restarts. */
export const useSortStore = create<{ sort: DriveSortOrder }>(() => ({
  sort: "name"
}));
