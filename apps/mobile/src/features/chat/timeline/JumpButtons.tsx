import AtSign from "lucide-react-native/icons/at-sign";
import ChevronsDown from "lucide-react-native/icons/chevrons-down";
import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import {
  Badge,
  Icon,
  Spinner,
  Touchable,
  type IconComponent,
  type LabeledAction
} from "../../../components/ui";
import { useSession } from "../../../hooks";
import { createStyles, radius, sizes, spacing } from "../../../styles";
import { useChatScreen } from "../chat-screen-context";
import { useConversation } from "../use-chat-records";

/** Floating shortcuts to what is off screen: earlier unread messages, a mention, and the newest message. */
export function JumpButtons(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chat, realtime } = useSession();
  const { conversationId, controller } = useChatScreen();
  const { firstVisibleSeq, isAtEnd } = useStore(controller.store);
  const isJumping = useStore(
    controller.timeline.store,
    state => state.activeLoad === "jump"
  );
  const conversation = useConversation(conversationId);
  if (!conversation) return null;

  const { firstUnreadSeq, firstMentionSeq, unreadCount, lastSeq } =
    conversation;
  const isAbove = (seq: number | null): boolean =>
    seq !== null && firstVisibleSeq !== null && seq < firstVisibleSeq;
  const hasUnreadAbove = isAbove(firstUnreadSeq);

  /** Skipped messages leave the badge unless one mentions the user. Their senders still see them as unread. */
  async function skipToLatestMessage(): Promise<void> {
    controller.showLatestMessage();
    if (unreadCount > 0 && firstMentionSeq === null && realtime.isReady) {
      await chat.updateSettings(conversationId, { badgeClearedSeq: lastSeq });
    }
  }

  return (
    <View style={styles.column}>
      {isJumping && <Spinner style={styles.button} />}
      {hasUnreadAbove && (
        <JumpButton
          icon={ChevronsUp}
          label={t("chatScreens.timeline.jumpToUnread")}
          count={unreadCount}
          onPress={() => controller.showFirstUnread()}
        />
      )}
      {firstMentionSeq !== null && (!isAtEnd || isAbove(firstMentionSeq)) && (
        <JumpButton
          icon={AtSign}
          label={t("chatScreens.timeline.jumpToMention")}
          onPress={() => controller.highlightMessage({ seq: firstMentionSeq })}
        />
      )}
      {!isAtEnd && (
        <JumpButton
          icon={ChevronsDown}
          label={t("chatScreens.timeline.jumpToLatest")}
          count={hasUnreadAbove ? 0 : unreadCount}
          onPress={skipToLatestMessage}
        />
      )}
    </View>
  );
}

interface JumpButtonProps extends LabeledAction {
  icon: IconComponent;
  count?: number;
}

function JumpButton({
  icon,
  label,
  count = 0,
  onPress
}: JumpButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      feedback="scale"
      aria-label={label}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={icon} size={sizes.iconLarge} color="accent" />
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.sm,
    gap: spacing.lg,
    pointerEvents: "box-none"
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`
  },
  badge: { position: "absolute", top: -spacing.md }
}));
