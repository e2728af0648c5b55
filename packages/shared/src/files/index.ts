export * from "./file-types";
export * from "./limits";
export * from "./previews";
export * from "./routes";
export * from "./schemas";
