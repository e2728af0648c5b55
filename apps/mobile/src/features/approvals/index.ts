export * from "./entry-points";
export { OfflineRequestSupport } from "./OfflineRequestSupport";
