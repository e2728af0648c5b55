export * from "./screenshot-action";
