export type * from "./types";
export * from "./use-app-navigation";
