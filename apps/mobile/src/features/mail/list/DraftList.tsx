import type { Mail } from "@chancery/shared";
import type { ReactNode } from "react";
import { PagedList, type EmptyStateProps } from "../../../components/ui";
import { useAppNavigation } from "../../../navigation";
import { convertToLocalDraft, isEditable } from "../drafts/local-draft";
import { useDiscardAction } from "../drafts/use-discard-action";
import { useLocalDrafts, useServerDrafts } from "../drafts/use-local-drafts";
import { LocalDraftRow } from "./LocalDraftRow";
import { MailRow } from "./MailRow";

/** A local draft hides the server's version of it. */
export function DraftList({ empty }: { empty: EmptyStateProps }): ReactNode {
  const query = useServerDrafts();
  const localDrafts = useLocalDrafts();
  const localIds = new Set(localDrafts.map(draft => draft.id));
  const editableDrafts = localDrafts.filter(isEditable);
  return (
    <PagedList
      query={query}
      items={query.data?.items.filter(({ id }) => !localIds.has(id)) ?? []}
      header={editableDrafts.map(draft => (
        <LocalDraftRow key={draft.version.writerId} draft={draft} />
      ))}
      renderItem={mail => <ServerDraftRow mail={mail} />}
      empty={editableDrafts.length > 0 ? null : empty}
    />
  );
}

function ServerDraftRow({ mail }: { mail: Mail }): ReactNode {
  const navigation = useAppNavigation();
  const discardAction = useDiscardAction(() => convertToLocalDraft(mail));
  return (
    <MailRow
      id={mail.id}
      people={mail.firstRecipients}
      recipientCount={mail.recipientCount}
      time={mail.listedAt}
      subject={mail.subject}
      preview={mail.preview}
      hasAttachments={mail.attachments.length > 0}
      actions={[discardAction]}
      onPress={() =>
        navigation.navigate("MailEditor", { draft: convertToLocalDraft(mail) })
      }
    />
  );
}
