export * from "./TileGrid";
export type { WorkbenchTile } from "./tiles";
export type { TodaySummary } from "./today-summary";
