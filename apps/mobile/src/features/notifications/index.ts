export * from "./NotificationHandler";
export * from "./use-dismiss-notification";
export * from "./use-mark-as-read";
export { useNotificationBuilder } from "./use-notification-builder";
export { useNotificationPermission } from "./use-notification-permission";
