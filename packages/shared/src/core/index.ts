export * from "./collections";
export * from "./errors";
export * from "./local-dates";
export * from "./notifications";
export * from "./route";
export * from "./schemas";
export * from "./urls";
export * from "./validation";
