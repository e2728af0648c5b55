export { expect } from "@playwright/test";
export * from "./accessibility";
export * from "./app_actions";
export * from "./fixtures";
