import type { ChatTimeline } from "@chancery/client";
import type { MessageRecipient } from "@chancery/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import {
  QueryView,
  SegmentedTabs,
  SheetPanel,
  Text
} from "../../../components/ui";
import { useApiQuery } from "../../../hooks";
import { spacing } from "../../../styles";
import { PeopleList } from "./PeopleList";

interface ReceiptsSheetProps {
  timeline: ChatTimeline;
  messageId: string;
}

/** The names come from the server once. The read state follows the live message. */
export function ReceiptsSheet({
  timeline,
  messageId
}: ReceiptsSheetProps): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery("listMessageRecipients", {
    params: { id: messageId }
  });
  const message = useStore(timeline.store, ({ messages }) =>
    messages.find(({ id }) => id === messageId)
  );
  const readerIds = new Set(message?.readBy);
  const total = message?.recipientCount ?? 0;
  const counts = { read: readerIds.size, unread: total - readerIds.size };
  const [tab, setTab] = useState<keyof typeof counts>(
    counts.unread > 0 ? "unread" : "read"
  );

  function renderRecipients(recipients: MessageRecipient[]): ReactNode {
    const people = recipients.filter(
      ({ id }) => readerIds.has(id) === (tab === "read")
    );
    if (people.length > 0) return <PeopleList key={tab} people={people} />;
    return (
      <Text color="textSecondary" align="center" style={styles.empty}>
        {t(`chatScreens.receipts.empty.${tab}`)}
      </Text>
    );
  }

  return (
    <SheetPanel
      title={t("chatScreens.receipts.title", { count: counts.read, total })}
    >
      <SegmentedTabs
        value={tab}
        onChange={setTab}
        tabs={(["read", "unread"] as const).map(value => ({
          value,
          label: t(`chatScreens.receipts.tabs.${value}`, {
            count: counts[value]
          })
        }))}
      />
      <View style={styles.list}>
        <QueryView query={query}>
          {({ items }) => renderRecipients(items)}
        </QueryView>
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  list: { minHeight: 240 },
  empty: { padding: spacing.xxl }
});
