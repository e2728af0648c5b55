export * from "./location/location-text";
export * from "./location/LocationStatus";
export * from "./location/use-location-fix";
export * from "./use-attendance-summary";
export * from "./use-supervised-units";
