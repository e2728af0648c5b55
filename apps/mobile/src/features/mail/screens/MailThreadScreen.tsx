import type { Mail, MailThread } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  QueryFallback,
  Screen,
  type HeaderAction
} from "../../../components/ui";
import { useApiPages, useSession } from "../../../hooks";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { QuickReplyBar } from "../thread/QuickReplyBar";
import { findQuickReplyTarget } from "../thread/reply-content";
import { ThreadView } from "../thread/ThreadView";
import { useMarkRead } from "../thread/use-mark-read";
import { useMailActions } from "../use-mail-actions";

function listMailsOldestFirst({ mail, items }: MailThread): Mail[] {
  const isPaged = items.some(({ id }) => id === mail.id);
  return (isPaged ? [...items] : [...items, mail]).reverse();
}

function useHeaderActions(thread: MailThread | undefined): HeaderAction[] {
  const navigation = useAppNavigation();
  const actions = useMailActions(() => {
    if (navigation.isFocused()) navigation.goBack();
  });
  if (!thread) return [];
  const { mail, mailIds, items } = thread;
  if (mail.folder === "trash") {
    return [
      actions.createRestoreAction(mailIds),
      actions.createDeleteAction(mailIds)
    ];
  }
  const trashAction = actions.createTrashAction(mailIds);
  const receivedMail = [mail, ...items].find(
    ({ folder }) => folder === "inbox"
  );
  return receivedMail
    ? [actions.createMarkUnreadAction([receivedMail.id]), trashAction]
    : [trashAction];
}

export function MailThreadScreen({
  route
}: StackScreenProps<"MailThread">): ReactNode {
  // A notification that is opened from this screen changes only its params.
  return <Thread key={route.params.mailId} mailId={route.params.mailId} />;
}

function Thread({ mailId }: { mailId: string }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const query = useApiPages("getMailThread", {
    params: { id: mailId },
    query: {}
  });
  const thread = query.data;
  const mails = thread ? listMailsOldestFirst(thread) : [];
  const isTrashed = thread?.mail.folder === "trash";
  const headerActions = useHeaderActions(thread);
  useMarkRead(query, mails);

  return (
    <Screen
      title={t(isTrashed ? "mail.folders.trash" : "mail.title")}
      actions={headerActions}
      footer={
        thread &&
        !isTrashed && (
          <QuickReplyBar
            target={findQuickReplyTarget(mails, thread.mail, userId)}
            mails={mails}
          />
        )
      }
    >
      {thread ? (
        <ThreadView query={query} thread={thread} mails={mails} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
