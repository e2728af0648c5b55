import Lock from "lucide-react-native/icons/lock";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "../../components/ui";
import { useCurrentUser } from "../../hooks";
import { useAppNavigation } from "../../navigation";

function AdminsOnlyScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen isScrollable title={t("admin.title")}>
      <EmptyState
        tone="neutral"
        icon={Lock}
        message={t("admin.adminsOnly")}
        action={{
          label: t("admin.leaveConsole"),
          onPress: () => navigation.popToTop()
        }}
      />
    </Screen>
  );
}

/** Replaces a screen with a no-access state, also when the user loses the admin role while it is open. */
export function restrictToAdmins<Props extends object>(
  AdminScreen: ComponentType<Props>
): ComponentType<Props> {
  return function RestrictedScreen(props: Props): ReactNode {
    const { role } = useCurrentUser();
    return role === "admin" ? <AdminScreen {...props} /> : <AdminsOnlyScreen />;
  };
}
