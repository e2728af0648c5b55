export * from "./use-unread-work-log-count";
