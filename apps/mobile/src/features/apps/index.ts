export * from "./AppsSection";
