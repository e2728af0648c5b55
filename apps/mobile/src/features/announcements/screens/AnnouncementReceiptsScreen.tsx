import type {
  AnnouncementReceipts,
  AnnouncementRecipientQuery
} from "@chancery/shared";
import BellRing from "lucide-react-native/icons/bell-ring";
import Eye from "lucide-react-native/icons/eye";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  PagedList,
  Screen,
  SegmentedTabs,
  Text,
  useToast
} from "../../../components/ui";
import { useApiMutation, useApiPages } from "../../../hooks";
import { useFormatters } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import { PersonRow } from "../../directory";
import { useReceiptPolling, useReceipts } from "../use-receipts";

type Status = AnnouncementRecipientQuery["status"];
const STATUSES: Status[] = ["unread", "read"];

export function AnnouncementReceiptsScreen({
  navigation,
  route
}: StackScreenProps<"AnnouncementReceipts">): ReactNode {
  const { announcementId } = route.params;
  const { t } = useTranslation();
  const { formatListTime } = useFormatters();
  const [status, setStatus] = useState<Status>("unread");
  const receipts = useReceipts(announcementId).data;
  const query = useApiPages(
    "listAnnouncementRecipients",
    { params: { id: announcementId }, query: { status } },
    useReceiptPolling()
  );

  function getTabLabel(value: Status): string {
    const label = t(`announcements.${value}`);
    if (!receipts) return label;
    return t("announcements.statusTab", {
      label,
      count: receipts[`${value}Count`]
    });
  }

  return (
    <Screen
      title={t("announcements.receiptsTitle")}
      toolbar={
        <SegmentedTabs
          tabs={STATUSES.map(value => ({ value, label: getTabLabel(value) }))}
          value={status}
          onChange={setStatus}
        />
      }
      footer={
        receipts?.canRemind && (
          <ReminderFooter announcementId={announcementId} receipts={receipts} />
        )
      }
    >
      <PagedList
        key={status}
        query={query}
        renderItem={person => (
          <PersonRow
            person={person}
            value={person.readAt ? formatListTime(person.readAt) : undefined}
            onPress={() => navigation.navigate("Person", { userId: person.id })}
          />
        )}
        empty={{
          icon: Eye,
          message: t(`announcements.noRecipients.${status}`),
          action: {
            label: t("common.checkAgain"),
            onPress: () => query.refetch()
          }
        }}
      />
    </Screen>
  );
}

interface ReminderFooterProps {
  announcementId: string;
  receipts: AnnouncementReceipts;
}

function ReminderFooter({
  announcementId,
  receipts: { unreadCount, nextReminderAt }
}: ReminderFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { showToast } = useToast();
  const sendReminder = useApiMutation("sendAnnouncementReminder", {
    onSuccess: ({ remindedCount }) =>
      showToast(t("announcements.reminded", { count: remindedCount }))
  });
  return (
    <>
      {nextReminderAt !== null && (
        <Text variant="caption" color="textSecondary" align="center">
          {t("announcements.nextReminder", {
            time: formatTime(nextReminderAt)
          })}
        </Text>
      )}
      <Button
        icon={BellRing}
        label={t("announcements.remind", { count: unreadCount })}
        isDisabled={nextReminderAt !== null}
        onPress={() =>
          sendReminder.mutateAsync({ params: { id: announcementId } })
        }
      />
    </>
  );
}
