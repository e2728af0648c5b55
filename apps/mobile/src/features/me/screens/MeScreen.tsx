import IdCard from "lucide-react-native/icons/id-card";
import Info from "lucide-react-native/icons/info";
import LogOut from "lucide-react-native/icons/log-out";
import Send from "lucide-react-native/icons/send";
import Server from "lucide-react-native/icons/server";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Badge, Button, Row, RowGroup, Screen } from "../../../components/ui";
import {
  useApiQuery,
  useConnection,
  useCurrentUser,
  useSession
} from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import { usePlatform } from "../../../platform";
import { EmailChangeCard } from "../EmailChangeCard";
import { PreferenceRows } from "../PreferenceRows";
import { ProfileHeader } from "../ProfileHeader";
import { SecurityRows } from "../SecurityRows";
import { useFailedItemCount } from "../badge-counts";
import { useSignOut } from "../use-sign-out";

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const cachedUser = useCurrentUser();
  const { data: account, refetch } = useApiQuery("getAccount");
  const signOut = useSignOut();
  return (
    <Screen
      isScrollable
      variant="tab"
      title={t("common.tabs.Me")}
      onRefresh={refetch}
    >
      <ProfileHeader user={account ?? cachedUser} />
      {account?.pendingEmail ? (
        <EmailChangeCard
          currentEmail={account.email}
          pendingEmail={account.pendingEmail}
        />
      ) : null}
      <AccountRows />
      <PreferenceRows />
      <SecurityRows />
      <AboutRows />
      <Button
        variant="danger"
        icon={LogOut}
        label={t("profile.signOut.action")}
        onPress={signOut}
      />
    </Screen>
  );
}

function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId, sendQueue } = useSession();
  const unsentCount = useStore(sendQueue.store, ({ items }) => items.length);
  const hasFailedItems = useFailedItemCount() > 0;
  return (
    <RowGroup>
      <Row
        title={t("profile.myProfile")}
        icon={IdCard}
        iconColor="blue"
        onPress={() => navigation.navigate("Person", { userId })}
      />
      <Row
        title={t("profile.unsent.title")}
        icon={Send}
        trailing={
          <Badge
            count={unsentCount}
            variant={hasFailedItems ? "alert" : "muted"}
          />
        }
        hasChevron
        onPress={() => navigation.navigate("UnsentItems")}
      />
    </RowGroup>
  );
}

function AboutRows(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = usePlatform();
  const { serverUrl } = useConnection();
  return (
    <RowGroup title={t("profile.about.title")}>
      <Row
        title={t("profile.about.version")}
        value={appVersion}
        icon={Info}
        iconColor="sky"
      />
      <Row
        title={t("profile.about.server")}
        subtitle={serverUrl}
        icon={Server}
      />
    </RowGroup>
  );
}
