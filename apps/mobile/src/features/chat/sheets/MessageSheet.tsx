import type { ChatMessage } from "@chancery/client";
import { createMessageQuote, REACTION_EMOJIS } from "@chancery/shared";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import {
  ActionSheetRow,
  SheetPanel,
  Text,
  Touchable,
  useHandlerRunner,
  type PressHandler,
  type SheetAction
} from "../../../components/ui";
import { useSession } from "../../../hooks";
import { createStyles, radius, sizes, spacing } from "../../../styles";
import { useSaveToDriveAction } from "../../drive";
import { Quote } from "../bubbles/Quote";
import { useChatScreen } from "../chat-screen-context";
import { getMessageAttachment } from "../message-attachments";
import { usePeer } from "../use-chat-records";
import {
  useExportActions,
  useRemovalAction,
  useSendActions
} from "./use-message-actions";

interface MessageSheetProps {
  message: ChatMessage;
  onClose: () => void;
}

/** What a long press offers. It follows the message, which may be delivered or recalled while the sheet is open. */
export function MessageSheet({
  message: pressedMessage,
  onClose
}: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const runHandler = useHandlerRunner();
  const { conversationId, controller } = useChatScreen();
  const message = useStore(
    controller.timeline.store,
    ({ messages }) =>
      messages.find(({ id }) => id === pressedMessage.id) ?? pressedMessage
  );
  const isSent = message.state === "sent";
  const isRecalled = message.state === "recalled";
  const canReply = usePeer(conversationId)?.status !== "disabled" && isSent;
  const attachment = isSent ? getMessageAttachment(message) : undefined;
  const sendActions = useSendActions(message, canReply);
  const exportActions = useExportActions(message);
  const createSaveToDriveAction = useSaveToDriveAction();
  const removalAction = useRemovalAction(message);

  useEffect(() => {
    if (isRecalled) onClose();
  }, [isRecalled, onClose]);

  function selectAction(handler: PressHandler): void {
    onClose();
    void runHandler(handler);
  }

  function renderAction(action: SheetAction): ReactNode {
    return (
      <ActionSheetRow
        key={action.label}
        {...action}
        onPress={() => selectAction(action.onPress)}
      />
    );
  }

  if (isRecalled) return null;
  return (
    <SheetPanel title={t("chatScreens.actions.title")} isTitleHidden>
      <View style={styles.preview}>
        <Quote quote={createMessageQuote(message)} />
      </View>
      {canReply && <ReactionBar message={message} onSelect={selectAction} />}
      {[...sendActions, ...exportActions].map(renderAction)}
      {attachment && renderAction(createSaveToDriveAction(attachment))}
      {removalAction && renderAction({ ...removalAction, isDestructive: true })}
    </SheetPanel>
  );
}

interface ReactionBarProps {
  message: ChatMessage;
  onSelect: (handler: PressHandler) => void;
}

function ReactionBar({ message, onSelect }: ReactionBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chat, userId } = useSession();
  return (
    <View style={styles.bar}>
      {REACTION_EMOJIS.map(emoji => {
        const isActive = message.reactions?.some(
          reaction =>
            reaction.emoji === emoji && reaction.userIds.includes(userId)
        );
        return (
          <Touchable
            key={emoji}
            feedback="scale"
            aria-label={t(
              isActive
                ? "chatScreens.reactions.remove"
                : "chatScreens.reactions.add",
              { emoji }
            )}
            onPress={() => onSelect(() => chat.toggleReaction(message, emoji))}
            style={[styles.reaction, isActive && styles.activeReaction]}
          >
            <Text variant="headline" allowFontScaling={false}>
              {emoji}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  bar: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider
  },
  reaction: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full
  },
  activeReaction: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint
  }
}));
