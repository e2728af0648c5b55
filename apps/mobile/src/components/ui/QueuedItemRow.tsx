import type { QueueItem } from "@chancery/client";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../hooks";
import { translateFailure } from "../../i18n";
import { useActionSheet } from "./overlay/ActionSheet";
import { useConfirm } from "./overlay/use-confirm";
import { Row, type RowProps } from "./Row";
import { StatusPill } from "./StatusPill";
import type { PressHandler } from "./toast-context";
import { useCopyText } from "./use-copy-text";

export function QueueStatusPill({ item }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation();
  return item.failure ? (
    <StatusPill
      tone="danger"
      icon={CircleAlert}
      label={t("common.queue.failed")}
    />
  ) : (
    <StatusPill icon={Clock} label={t("common.queue.waiting")} />
  );
}

/** Returns a function that asks before it discards the send queue's item `id`. */
export function useDiscardQueuedItem(): (id: string) => Promise<void> {
  const { t } = useTranslation();
  const { sendQueue } = useSession();
  const confirm = useConfirm();
  return async id => {
    const isConfirmed = await confirm({
      title: t("common.queue.discardTitle"),
      message: t("common.queue.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true
    });
    if (isConfirmed) sendQueue.discardItem(id);
  };
}

interface QueuedItemRowProps extends Pick<
  RowProps,
  "subtitle" | "icon" | "iconColor" | "leading"
> {
  item: QueueItem;
  title: string;
  /** Offers Edit. Submitting again under the same id replaces the item. */
  onEdit?: PressHandler;
  /** Offers Copy, unless it is empty. */
  copyableText?: string;
}

/** An unsent item with its status. A press offers Retry, Edit and Discard. */
export function QueuedItemRow({
  item,
  subtitle,
  onEdit,
  copyableText = "",
  ...rowProps
}: QueuedItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { sendQueue } = useSession();
  const showActionSheet = useActionSheet();
  const discardItem = useDiscardQueuedItem();
  const copyText = useCopyText();

  function showActions(): void {
    showActionSheet({
      title: rowProps.title,
      actions: [
        {
          label: t("common.retry"),
          icon: RotateCw,
          onPress: () =>
            item.failure
              ? sendQueue.resendItem(item.id)
              : sendQueue.skipBackoff()
        },
        onEdit && { label: t("common.edit"), icon: Pencil, onPress: onEdit },
        copyableText !== "" && {
          label: t("common.copy"),
          icon: Copy,
          onPress: () => copyText(copyableText)
        },
        {
          label: t("common.discard"),
          icon: Trash,
          isDestructive: true,
          onPress: () => discardItem(item.id)
        }
      ]
    });
  }

  return (
    <Row
      {...rowProps}
      subtitle={item.failure ? translateFailure(t, item.failure) : subtitle}
      footer={<QueueStatusPill item={item} />}
      onPress={showActions}
    />
  );
}
