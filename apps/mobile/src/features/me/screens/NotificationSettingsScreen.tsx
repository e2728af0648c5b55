import {
  NOTIFICATION_CATEGORIES,
  type NotificationCategory
} from "@chancery/shared";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Eye from "lucide-react-native/icons/eye";
import Mail from "lucide-react-native/icons/mail";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageCircle from "lucide-react-native/icons/message-circle";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Stamp from "lucide-react-native/icons/stamp";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  RowGroup,
  Screen,
  SwitchRow,
  type RowProps
} from "../../../components/ui";
import { useUserSetting } from "../../../hooks";
import { usePlatform } from "../../../platform";
import { useNotificationPermission } from "../../notifications";

const CATEGORY_ICONS: Record<
  NotificationCategory,
  Pick<RowProps, "icon" | "iconColor">
> = {
  chat: { icon: MessageCircle, iconColor: "green" },
  approval: { icon: Stamp, iconColor: "blue" },
  mail: { icon: Mail, iconColor: "sky" },
  announcement: { icon: Megaphone, iconColor: "violet" },
  calendar: { icon: CalendarDays, iconColor: "coral" },
  workLog: { icon: NotebookPen, iconColor: "green" }
};

/** Reminders are scheduled on the phone, so they need no `PushService`. */
const LOCAL_CATEGORIES: NotificationCategory[] = ["calendar"];

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { isPermitted, requestPermission } = useNotificationPermission();
  const [isPreviewEnabled, setIsPreviewEnabled] = useUserSetting(
    "isNotificationPreviewEnabled"
  );
  return (
    <Screen isScrollable title={t("profile.notifications.title")}>
      {isPermitted === false && (
        <Banner
          tone="warning"
          message={t("profile.notifications.blocked")}
          action={{
            label: t("profile.notifications.allow"),
            onPress: requestPermission
          }}
        />
      )}
      <CategoryRows />
      <RowGroup footnote={t("profile.notifications.previewsHint")}>
        <SwitchRow
          title={t("profile.notifications.previews")}
          icon={Eye}
          iconColor="blue"
          isOn={isPreviewEnabled}
          onChange={setIsPreviewEnabled}
        />
      </RowGroup>
    </Screen>
  );
}

function CategoryRows(): ReactNode {
  const { t } = useTranslation();
  const hasPushService = usePlatform().createPushService !== undefined;
  const [disabledCategories, setDisabledCategories] = useUserSetting(
    "disabledNotificationCategories"
  );
  const categories = hasPushService
    ? NOTIFICATION_CATEGORIES
    : LOCAL_CATEGORIES;

  function setCategory(category: NotificationCategory, isOn: boolean): void {
    const others = disabledCategories.filter(other => other !== category);
    setDisabledCategories(isOn ? others : [...others, category]);
  }

  return (
    <RowGroup
      title={t("profile.notifications.categoriesTitle")}
      footnote={t(
        hasPushService
          ? "profile.notifications.categoriesHint"
          : "profile.notifications.remindersOnlyHint"
      )}
    >
      {categories.map(category => (
        <SwitchRow
          key={category}
          title={t(`profile.notifications.categories.${category}`)}
          {...CATEGORY_ICONS[category]}
          isOn={!disabledCategories.includes(category)}
          onChange={isOn => setCategory(category, isOn)}
        />
      ))}
    </RowGroup>
  );
}
