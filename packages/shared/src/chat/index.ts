export * from "./conversation-rules";
export * from "./conversation-schemas";
export * from "./events";
export * from "./limits";
export * from "./message-rules";
export * from "./message-schemas";
export * from "./routes";
export * from "./seq-ranges";
