export * from "./limits";
export * from "./record-ids";
export * from "./recurrence";
export * from "./routes";
export * from "./schemas";
