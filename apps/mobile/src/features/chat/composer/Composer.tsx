import { MAX_MESSAGE_LENGTH, type ChatPerson } from "@chancery/shared";
import Paperclip from "lucide-react-native/icons/paperclip";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import {
  ComposerField,
  IconButton,
  Text,
  useOverlay
} from "../../../components/ui";
import { createStyles, radius, spacing } from "../../../styles";
import {
  HoldToTalkButton,
  RecordingPill,
  useIsRecording,
  useVoiceRecorder
} from "../../files";
import { useScreenshotAction } from "../../screenshot";
import { EMPTY_DRAFT, useChatScreen } from "../chat-screen-context";
import { useConversationMembers, useIsGroup } from "../use-chat-records";
import { ContentPickerSheet, type ContentPicker } from "./ContentPickerSheet";
import {
  findMentionQuery,
  completeMention,
  listMentionedIds
} from "./mentions";
import { MentionSuggestions } from "./MentionSuggestions";
import { ReplyBar } from "./ReplyBar";
import { useDraftPersistence } from "./use-draft-persistence";
import { useSendContent } from "./use-send-content";

export const Composer = memo(function Composer(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { conversationId, composerStore, inputRef } = useChatScreen();
  const { text, replyTo, mentionIds } = useStore(composerStore);
  const [selectionEnd, setSelectionEnd] = useState(Infinity);
  const sendContent = useSendContent();
  const recorder = useVoiceRecorder(clip =>
    sendContent({ kind: "voice", ...clip })
  );
  const isRecording = useIsRecording(recorder);
  const isGroup = useIsGroup(conversationId);
  const caretIndex = Math.min(selectionEnd, text.length);
  const mentionQuery = isGroup ? findMentionQuery(text, caretIndex) : undefined;
  const members = useConversationMembers(conversationId, {
    isEnabled: mentionQuery !== undefined || mentionIds !== undefined
  }).data?.items;
  const bodyLength = text.trim().length;
  const isTooLong = bodyLength > MAX_MESSAGE_LENGTH;
  useDraftPersistence();

  function sendText(): void {
    // Reads the store, so that a second tap before the next render sends nothing.
    const draft = composerStore.getState();
    const body = draft.text.trim();
    if (body === "" || body.length > MAX_MESSAGE_LENGTH) return;
    sendContent({
      kind: "text",
      body,
      mentionIds: listMentionedIds(draft, members)
    });
    composerStore.setState(EMPTY_DRAFT, true);
  }

  function mentionMember(member: ChatPerson): void {
    composerStore.setState(draft => completeMention(draft, caretIndex, member));
    setSelectionEnd(Infinity);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.composer}>
      {members && mentionQuery !== undefined && (
        <MentionSuggestions
          members={members}
          query={mentionQuery}
          onSelect={mentionMember}
        />
      )}
      {replyTo && <ReplyBar replyTo={replyTo} />}
      {isTooLong && (
        <Text
          role="alert"
          variant="captionStrong"
          color="danger"
          style={styles.error}
        >
          {t("chatScreens.composer.tooLong", {
            length: bodyLength,
            limit: MAX_MESSAGE_LENGTH
          })}
        </Text>
      )}
      <View style={styles.controls}>
        <View style={styles.fill}>
          {/* The field stays mounted in one native parent: closing the keyboard would move the button from under the finger. */}
          <View
            collapsable={false}
            aria-hidden={isRecording}
            style={isRecording && styles.invisible}
          >
            <MessageField
              text={text}
              onSend={sendText}
              onSelectionEndChange={setSelectionEnd}
            />
          </View>
          {isRecording && (
            <View style={StyleSheet.absoluteFill}>
              <RecordingPill recorder={recorder} />
            </View>
          )}
        </View>
        {bodyLength > 0 && !isRecording ? (
          <IconButton
            variant="filled"
            icon={SendHorizontal}
            label={t("common.send")}
            isDisabled={isTooLong}
            onPress={sendText}
          />
        ) : (
          <HoldToTalkButton recorder={recorder} />
        )}
      </View>
    </View>
  );
});

interface MessageFieldProps {
  text: string;
  onSend: () => void;
  onSelectionEndChange: (index: number) => void;
}

function MessageField({
  text,
  onSend,
  onSelectionEndChange
}: MessageFieldProps): ReactNode {
  const { t } = useTranslation();
  const { composerStore, inputRef } = useChatScreen();
  return (
    <ComposerField
      ref={inputRef}
      label={t("chatScreens.composer.label")}
      background="surface"
      value={text}
      onChangeText={newText => composerStore.setState({ text: newText })}
      onSelectionChange={event =>
        onSelectionEndChange(event.nativeEvent.selection.end)
      }
      onSend={onSend}
    >
      <FieldButtons />
    </ComposerField>
  );
}

const FieldButtons = memo(function FieldButtons(): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  const sendContent = useSendContent();
  const screenshotAction = useScreenshotAction();

  async function attachContents(): Promise<void> {
    const pickContents = await openOverlay<ContentPicker>(close => (
      <ContentPickerSheet onSelect={close} />
    ));
    for (const content of (await pickContents?.()) ?? []) sendContent(content);
  }

  return (
    <>
      <IconButton color="textSecondary" {...screenshotAction} />
      <IconButton
        icon={Paperclip}
        color="textSecondary"
        label={t("chatScreens.attach.title")}
        onPress={attachContents}
      />
    </>
  );
});

const useStyles = createStyles(({ colors }) => ({
  composer: {
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingTop: 6,
    paddingBottom: spacing.sm
  },
  error: {
    padding: spacing.md,
    borderRadius: radius.md,
    overflow: "hidden",
    backgroundColor: colors.surface
  },
  controls: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  fill: { flex: 1 },
  invisible: { opacity: 0 }
}));
