export * from "./restrict-to-admins";
export * from "./use-share-export";
