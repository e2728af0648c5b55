export * from "./periods";
export * from "./routes";
export * from "./schemas";
