import type { ChatConversation } from "@chancery/client";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Icon, Text } from "../../../components/ui";
import { useSession } from "../../../hooks";
import { collapseWhitespace } from "../../../i18n";
import { describeMessage, getPersonName } from "../message-descriptions";
import { usePeople } from "../use-chat-records";

/** The second line of a conversation's row: its marks, then the draft or the newest message. */
export function ConversationPreview({
  conversation
}: {
  conversation: ChatConversation;
}): ReactNode {
  const { id, type, lastMessage, firstMentionSeq } = conversation;
  const { t } = useTranslation();
  const { chat, userId } = useSession();
  const draft = useStore(chat.draftStore, drafts => drafts[id]);
  const unsentMessages = useStore(chat.unsentStore, unsent => unsent[id]);
  const failedMessage = unsentMessages?.find(({ state }) => state === "failed");
  const message = failedMessage ?? unsentMessages?.at(-1) ?? lastMessage;
  const shownDraft = failedMessage ? undefined : draft;

  const text = usePeople(peopleById => {
    if (shownDraft) return collapseWhitespace(shownDraft.text);
    if (!message) return "";
    const description = describeMessage(t, message, peopleById, userId);
    const hasSenderName =
      type === "group" &&
      message.kind !== "system" &&
      message.senderId !== userId;
    return hasSenderName
      ? t("chatScreens.list.senderAndText", {
          name: getPersonName(t, peopleById, message.senderId),
          text: description
        })
      : description;
  });
  const marks = [
    firstMentionSeq !== null && t("chatScreens.list.mentionMark"),
    failedMessage && t("chatScreens.list.failedMark"),
    shownDraft && t("chatScreens.list.draftMark")
  ].filter(Boolean);

  return (
    <>
      {!shownDraft && message?.state === "queued" && (
        <Icon
          icon={Clock}
          size={14}
          color="textSecondary"
          label={t("common.queue.waiting")}
        />
      )}
      <Text
        variant="subhead"
        color="textSecondary"
        numberOfLines={1}
        style={styles.text}
      >
        {marks.length > 0 && (
          <Text variant="subheadStrong" color="danger">
            {`${marks.join(" ")} `}
          </Text>
        )}
        {text}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
