export * from "./file-types";
export * from "./limits";
export * from "./routes";
export * from "./schemas";
