export * from "./errors";
export * from "./notifications";
export * from "./route";
export * from "./schemas";
export * from "./validation";
