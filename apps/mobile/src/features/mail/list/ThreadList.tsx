import type { MailFolder, MailThreadSummary } from "@chancery/shared";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Banner,
  PagedList,
  useConfirm,
  type EmptyStateProps,
  type SwipeAction
} from "../../../components/ui";
import { useApiMutation, useApiPages, useSession } from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import { spacing } from "../../../styles";
import { useLocalDrafts } from "../drafts/use-local-drafts";
import { useMailActions } from "../use-mail-actions";
import { getCorrespondents } from "./correspondents";
import { LocalDraftRow } from "./LocalDraftRow";
import { MailRow } from "./MailRow";

interface ThreadListProps {
  folder: Exclude<MailFolder, "drafts">;
  empty: EmptyStateProps;
}

export function ThreadList({ folder, empty }: ThreadListProps): ReactNode {
  const query = useApiPages("listMailThreads", { query: { folder } });
  const threads = query.data?.items ?? [];
  const queuedMails = useLocalDrafts(
    ({ id, status }) =>
      folder === "sent" &&
      status === "sending" &&
      !threads.some(thread => thread.mailIds.includes(id))
  );
  return (
    <PagedList
      query={query}
      header={
        <>
          {folder === "trash" && threads.length > 0 && <TrashBanner />}
          {queuedMails.map(draft => (
            <LocalDraftRow key={draft.id} draft={draft} />
          ))}
        </>
      }
      renderItem={thread => <ThreadRow thread={thread} />}
      empty={queuedMails.length > 0 ? null : empty}
    />
  );
}

function useThreadActions(thread: MailThreadSummary): SwipeAction[] {
  const { id, folder, mailIds, unreadIds } = thread;
  const actions = useMailActions();
  if (folder === "trash") {
    return [
      actions.createRestoreAction(mailIds),
      actions.createDeleteAction(mailIds)
    ];
  }
  const trashAction = actions.createTrashAction(mailIds);
  if (unreadIds.length > 0) {
    return [actions.createMarkReadAction(unreadIds), trashAction];
  }
  if (folder === "inbox") {
    return [actions.createMarkUnreadAction([id]), trashAction];
  }
  return [trashAction];
}

const ThreadRow = memo(function ThreadRow({
  thread
}: {
  thread: MailThreadSummary;
}): ReactNode {
  const { userId } = useSession();
  const navigation = useAppNavigation();
  const actions = useThreadActions(thread);
  return (
    <MailRow
      {...getCorrespondents(thread, userId)}
      id={thread.id}
      time={thread.listedAt}
      subject={thread.subject}
      preview={thread.preview}
      mailCount={thread.mailIds.length}
      isUnread={thread.unreadIds.length > 0}
      hasAttachments={thread.hasAttachments}
      actions={actions}
      onPress={() => navigation.navigate("MailThread", { mailId: thread.id })}
    />
  );
});

function TrashBanner(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const emptyMailTrash = useApiMutation("emptyMailTrash");

  async function emptyTrash(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("mail.emptyTrashTitle"),
      message: t("mail.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true
    });
    if (isConfirmed) await emptyMailTrash.mutateAsync();
  }

  return (
    <Banner
      isInset
      tone="neutral"
      message={t("mail.trashHint")}
      action={{ label: t("mail.emptyTrash"), onPress: emptyTrash }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
