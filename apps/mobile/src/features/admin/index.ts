export type { ConsolePage } from "./console-pages";
export * from "./ChangeLabel";
export * from "./CountTiles";
export * from "./restrict-to-admins";
export * from "./SetupBanner";
