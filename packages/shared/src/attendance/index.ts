export * from "./day-rules";
export * from "./day-schemas";
export * from "./geofence";
export * from "./routes";
export * from "./schemas";
export * from "./shift-rules";
export * from "./work-calendar";
