export * from "./entry-points";
