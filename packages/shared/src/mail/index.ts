export * from "./limits";
export * from "./preview";
export * from "./reply-rules";
export * from "./routes";
export * from "./schemas";
