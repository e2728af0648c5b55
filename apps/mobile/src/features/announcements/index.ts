export * from "./use-unread-announcement-count";
