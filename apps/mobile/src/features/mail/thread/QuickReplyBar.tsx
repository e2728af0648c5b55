import type { Mail } from "@chancery/shared";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Chip,
  ChipGroup,
  ComposerField,
  IconButton,
  Text
} from "../../../components/ui";
import { useDraft, useSession } from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import { spacing } from "../../../styles";
import { useUsers } from "../../directory";
import { createLocalDraft, type MailContent } from "../drafts/local-draft";
import { useLocalDrafts, useLocalDraftStore } from "../drafts/use-local-drafts";
import { useFormatNames } from "../use-format-names";
import { buildReplyContent } from "./reply-content";

const QUICK_REPLIES = ["received", "willHandle", "agreed"] as const;

interface QuickReplyBarProps {
  target: Mail;
  /** The loaded mails of the thread. */
  mails: Mail[];
}

export function QuickReplyBar({
  target,
  mails
}: QuickReplyBarProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const navigation = useAppNavigation();
  const store = useLocalDraftStore();
  const formatNames = useFormatNames();
  // The text is stored with its recipients, so that it never goes to the author of a later mail.
  const { draft, saveDraft, deleteDraft } = useDraft<MailContent>(
    `mail/replies/${target.threadId}`
  );
  const content = draft ?? buildReplyContent(target, userId, "author");
  const recipients = [...useUsers(content.toIds.slice(0, 1)).values()];

  function openEditor(): void {
    const editorDraft = createLocalDraft(content);
    if (draft) store.editDraft(editorDraft, content);
    deleteDraft();
    navigation.navigate("MailEditor", { draft: editorDraft });
  }

  function sendReply(): void {
    if (content.body.trim() === "") return;
    store.queueSend(createLocalDraft(content));
    deleteDraft();
  }

  return (
    <View style={styles.bar}>
      <Text variant="label" color="textSecondary" numberOfLines={1}>
        {recipients.length > 0
          ? t("mail.replyTo", {
              names: formatNames(recipients, content.toIds.length)
            })
          : t("mail.reply")}
      </Text>
      {!draft && target.fromId !== userId && (
        <QuickReplyChips target={target} mails={mails} />
      )}
      <View style={styles.controls}>
        <View style={styles.field}>
          <ComposerField
            label={t("mail.replyPlaceholder")}
            background="fill"
            value={content.body}
            onChangeText={body =>
              body === "" ? deleteDraft() : saveDraft({ ...content, body })
            }
            onSend={sendReply}
          >
            <IconButton
              icon={Maximize2}
              color="textSecondary"
              label={t("mail.openEditor")}
              onPress={openEditor}
            />
          </ComposerField>
        </View>
        <IconButton
          variant="filled"
          icon={SendHorizontal}
          label={t("mail.sendReply")}
          isDisabled={content.body.trim() === ""}
          onPress={sendReply}
        />
      </View>
    </View>
  );
}

/** One tap sends. The chips are hidden once `target` is answered, so a double tap sends once. */
function QuickReplyChips({ target, mails }: QuickReplyBarProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const store = useLocalDraftStore();
  const queuedMails = useLocalDrafts(({ status }) => status === "sending");
  const isAnswered = [
    ...mails,
    ...queuedMails.map(({ content }) => content)
  ].some(({ replyToId }) => replyToId === target.id);
  if (isAnswered) return null;

  function sendReply(body: string): void {
    const content = buildReplyContent(target, userId, "author");
    store.queueSend(createLocalDraft({ ...content, body }));
  }

  return (
    <ChipGroup>
      {QUICK_REPLIES.map(key => {
        const label = t(`mail.quickReplies.${key}`);
        return (
          <Chip key={key} label={label} onPress={() => sendReply(label)} />
        );
      })}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  controls: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  field: { flex: 1 }
});
