export * from "./NotificationHandler";
export * from "./use-dismiss-notification";
export { useNotificationBuilder } from "./use-notification-builder";
export { useNotificationPermission } from "./use-notification-permission";
