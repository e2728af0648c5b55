export * from "./limits";
export * from "./reply-rules";
export * from "./routes";
export * from "./schemas";
