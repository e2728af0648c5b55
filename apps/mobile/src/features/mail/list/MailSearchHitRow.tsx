import type { MailSearchHit } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HighlightedText, StatusPill } from "../../../components/ui";
import { useSession } from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import { getCorrespondents } from "./correspondents";
import { MailRow } from "./MailRow";

/** A press opens the mail in its thread. */
export function MailSearchHitRow({ hit }: { hit: MailSearchHit }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const navigation = useAppNavigation();
  return (
    <MailRow
      {...getCorrespondents(hit, userId)}
      id={hit.id}
      time={hit.listedAt}
      subject={
        <HighlightedText variant="subhead" snippet={hit.subjectSnippet} />
      }
      preview={
        <HighlightedText
          variant="subhead"
          color="textSecondary"
          snippet={hit.snippet}
        />
      }
      previewLineCount={2}
      isUnread={!hit.read}
      hasAttachments={hit.attachments.length > 0}
      status={
        hit.folder === "trash" && <StatusPill label={t("mail.folders.trash")} />
      }
      onPress={() => navigation.navigate("MailThread", { mailId: hit.id })}
    />
  );
}
