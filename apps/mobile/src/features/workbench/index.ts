export * from "./TileGrid";
export type { WorkbenchTile } from "./tiles";
