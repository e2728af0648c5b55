import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui";
import { useNotificationPermission } from "../../notifications";

export function ReminderPermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { isPermitted, requestPermission } = useNotificationPermission();
  if (isPermitted !== false) return null;
  return (
    <Banner
      tone="warning"
      message={t("calendar.reminders.notAllowed")}
      action={{
        label: t("calendar.reminders.allow"),
        onPress: requestPermission
      }}
    />
  );
}
