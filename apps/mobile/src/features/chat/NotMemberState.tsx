import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/ui";
import { useAppNavigation } from "../../navigation";

/** Replaces a group's content once the user has left it or has been removed. */
export function NotMemberState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      tone="neutral"
      icon={Lock}
      message={t("chatScreens.notMember")}
      action={{
        label: t("chatScreens.backToMessages"),
        onPress: () => navigation.popTo("Tabs", { screen: "Messages" })
      }}
    />
  );
}
