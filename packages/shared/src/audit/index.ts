export * from "./actions";
export * from "./details";
export * from "./routes";
export * from "./schemas";
