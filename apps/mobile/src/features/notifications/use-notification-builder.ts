import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useUserSetting } from "../../hooks";
import type { LocalNotification } from "../../platform";

/** Returns null if the user has turned the category off. */
type NotificationBuilder = (
  content: Omit<LocalNotification, "categoryName">
) => LocalNotification | null;

/** Applies the user's settings to a notification. The function's identity changes with them and with the language. */
export function useNotificationBuilder(): NotificationBuilder {
  const { t } = useTranslation();
  const [disabledCategories] = useUserSetting("disabledNotificationCategories");
  const [isPreviewEnabled] = useUserSetting("isNotificationPreviewEnabled");
  return useCallback(
    content => {
      const { category } = content.target;
      if (disabledCategories.includes(category)) return null;
      const categoryName = t(`profile.notifications.categories.${category}`);
      if (isPreviewEnabled) return { ...content, categoryName };
      return {
        ...content,
        categoryName,
        title: categoryName,
        body: t(`profile.notifications.hiddenBodies.${category}`)
      };
    },
    [t, disabledCategories, isPreviewEnabled]
  );
}
