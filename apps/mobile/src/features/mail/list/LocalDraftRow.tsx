import { buildMailPreview, listMailRecipientIds } from "@chancery/shared";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  QueueStatusPill,
  StatusPill,
  type SwipeAction
} from "../../../components/ui";
import { useSession } from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import { useUsers } from "../../directory";
import type { LocalDraft } from "../drafts/local-draft";
import { useDiscardAction } from "../drafts/use-discard-action";
import { useLocalDraftStore, useQueueItem } from "../drafts/use-local-drafts";
import { MailRow } from "./MailRow";

const MAX_NAME_COUNT = 3;

interface DraftProps {
  draft: LocalDraft;
}

/** A draft with unsynced changes, or a mail that waits in the send queue. */
export function LocalDraftRow({ draft }: DraftProps): ReactNode {
  const { content } = draft;
  const navigation = useAppNavigation();
  const recipientIds = listMailRecipientIds(content);
  const namedIds = recipientIds.slice(0, MAX_NAME_COUNT);
  const usersById = useUsers(namedIds);
  const openEditor = (): void => navigation.navigate("MailEditor", { draft });
  const discardAction = useDiscardAction(() => draft);
  const queuedActions = useQueuedMailActions(draft, openEditor);
  const isQueued = draft.status === "sending";
  return (
    <MailRow
      id={draft.id}
      people={namedIds.flatMap(id => usersById.get(id) ?? [])}
      recipientCount={recipientIds.length}
      time={draft.editedAt}
      subject={content.subject}
      preview={buildMailPreview(content.body)}
      hasAttachments={content.attachments.length > 0}
      status={<DraftStatus draft={draft} />}
      actions={isQueued ? queuedActions : [discardAction]}
      onPress={isQueued ? undefined : openEditor}
    />
  );
}

function useQueuedMailActions(
  draft: LocalDraft,
  openEditor: () => void
): SwipeAction[] {
  const { t } = useTranslation();
  const { sendQueue } = useSession();
  const store = useLocalDraftStore();
  return [
    {
      label: t("common.retry"),
      icon: RotateCw,
      tone: "info",
      onPress: () => sendQueue.skipBackoff()
    },
    {
      label: t("common.edit"),
      icon: Pencil,
      tone: "neutral",
      onPress: () => {
        if (store.cancelSend(draft)) openEditor();
      }
    }
  ];
}

function DraftStatus({ draft }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const queueItem = useQueueItem(draft);
  if (draft.failure) {
    return (
      <StatusPill
        tone="danger"
        icon={CircleAlert}
        label={t("common.queue.failed")}
      />
    );
  }
  return (
    draft.status === "sending" &&
    queueItem && <QueueStatusPill item={queueItem} />
  );
}
