export * from "./history-schemas";
export * from "./item-schemas";
export * from "./limits";
export * from "./permissions";
export * from "./routes";
export * from "./search-schemas";
export * from "./upload-schemas";
