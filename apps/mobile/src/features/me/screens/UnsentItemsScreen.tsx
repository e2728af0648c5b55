import type { QueueItem } from "@chancery/client";
import { FlashList } from "@shopify/flash-list";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { EmptyState, QueuedItemRow, Screen } from "../../../components/ui";
import { useSession } from "../../../hooks";
import { useFormatters } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import {
  getItemKind,
  getItemLabel,
  getItemPreview,
  getItemText
} from "../unsent-items";

export function UnsentItemsScreen({
  navigation
}: StackScreenProps<"UnsentItems">): ReactNode {
  const { t } = useTranslation();
  const items = useStore(useSession().sendQueue.store, state => state.items);
  return (
    <Screen title={t("profile.unsent.title")}>
      {items.length > 0 ? (
        <FlashList
          data={items}
          keyExtractor={item => item.id}
          renderItem={({ item }) => <UnsentItemRow item={item} />}
        />
      ) : (
        <EmptyState
          icon={CircleCheck}
          message={t("profile.unsent.empty")}
          action={{
            label: t("common.done"),
            onPress: () => navigation.goBack()
          }}
        />
      )}
    </Screen>
  );
}

function UnsentItemRow({ item }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation();
  const { chat } = useSession();
  const { formatDateTime } = useFormatters();
  const { icon, color } = getItemKind(item);
  const label = getItemLabel(t, chat, item);
  const text = getItemPreview(t, item);
  return (
    <QueuedItemRow
      item={item}
      title={text ? t("profile.unsent.labeledText", { label, text }) : label}
      subtitle={formatDateTime(new Date(item.queuedAt))}
      icon={icon}
      iconColor={color}
      copyableText={getItemText(item)}
    />
  );
}
