export * from "./NotificationHandler";
export { useNotificationBuilder } from "./use-notification-builder";
export { useNotificationPermission } from "./use-notification-permission";
