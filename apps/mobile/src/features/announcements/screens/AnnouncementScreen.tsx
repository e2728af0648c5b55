import type { Announcement } from "@chancery/shared";
import Pencil from "lucide-react-native/icons/pencil";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  QueryView,
  Screen,
  useConfirm,
  useToast
} from "../../../components/ui";
import {
  useApiMutation,
  useApiQuery,
  useCurrentUser,
  useMarkAsRead
} from "../../../hooks";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { AnnouncementView } from "../AnnouncementView";

export function AnnouncementScreen({
  navigation,
  route
}: StackScreenProps<"Announcement">): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery("getAnnouncement", {
    params: { id: route.params.announcementId }
  });
  useMarkAsRead("markAnnouncementRead", query);

  function renderFooter(announcement: Announcement): ReactNode {
    if (announcement.canWithdraw) {
      return <WithdrawButton announcement={announcement} />;
    }
    if (!announcement.withdrawnAt) return null;
    return (
      <Button
        icon={Pencil}
        label={t("announcements.republish")}
        onPress={() =>
          navigation.replace("AnnouncementEditor", { source: announcement })
        }
      />
    );
  }

  return (
    <Screen
      isScrollable
      title={t("announcements.detailTitle")}
      onRefresh={query.refetch}
      footer={query.data && renderFooter(query.data)}
    >
      <QueryView query={query}>
        {announcement => <AnnouncementView announcement={announcement} />}
      </QueryView>
    </Screen>
  );
}

function WithdrawButton({
  announcement
}: {
  announcement: Announcement;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const withdrawAnnouncement = useApiMutation("withdrawAnnouncement");
  const isOwn = useCurrentUser().id === announcement.authorId;

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("announcements.withdrawTitle"),
      message: t("announcements.withdrawMessage"),
      confirmLabel: t("announcements.withdraw"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    await withdrawAnnouncement.mutateAsync({ params: { id: announcement.id } });
    showToast(t("announcements.withdrawDone"));
    if (!isOwn && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Button
      variant="danger"
      icon={Undo2}
      label={t("announcements.withdraw")}
      onPress={confirmWithdrawal}
    />
  );
}
