import type { ChatConversation } from "@chancery/client";
import BellOff from "lucide-react-native/icons/bell-off";
import Pin from "lucide-react-native/icons/pin";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Badge,
  Icon,
  SwipeableRow,
  Text,
  Touchable,
  useActionSheet
} from "../../../components/ui";
import { useFormatters } from "../../../i18n";
import { useAppNavigation } from "../../../navigation";
import { createStyles, sizes, spacing } from "../../../styles";
import { ConversationAvatar } from "../ConversationAvatar";
import { useConversation, useConversationTitle } from "../use-chat-records";
import { ConversationPreview } from "./ConversationPreview";
import { useConversationActions } from "./use-conversation-actions";

interface ConversationProps {
  conversation: ChatConversation;
}

/** Subscribes to its own record, so a message in one chat re-renders one row. */
export const ConversationRow = memo(function ConversationRow({
  conversationId
}: {
  conversationId: string;
}): ReactNode {
  const conversation = useConversation(conversationId);
  return conversation && <RowContent conversation={conversation} />;
});

function RowContent({ conversation }: ConversationProps): ReactNode {
  const { id, lastMessageAt, unreadCount, isMuted } = conversation;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatListTime } = useFormatters();
  const showActionSheet = useActionSheet();
  const title = useConversationTitle(id);
  const actions = useConversationActions(conversation);

  return (
    <SwipeableRow itemId={id} actions={actions}>
      <Touchable
        onPress={() => navigation.navigate("Chat", { conversationId: id })}
        onLongPress={() => showActionSheet({ title, actions })}
        style={styles.row}
      >
        <ConversationAvatar conversationId={id} size="large" />
        <View style={styles.body}>
          <View style={styles.line}>
            <Text variant="rowTitle" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Text
              variant="caption"
              color={unreadCount > 0 && !isMuted ? "accent" : "textSecondary"}
            >
              {formatListTime(lastMessageAt)}
            </Text>
          </View>
          <View style={styles.line}>
            <ConversationPreview conversation={conversation} />
            <RowIndicators conversation={conversation} />
          </View>
        </View>
      </Touchable>
    </SwipeableRow>
  );
}

function RowIndicators({
  conversation: { isMuted, isPinned, unreadCount }
}: ConversationProps): ReactNode {
  const { t } = useTranslation();
  const iconProps = { size: sizes.iconSmall, color: "textSecondary" } as const;
  return (
    <>
      {isMuted && (
        <Icon
          icon={BellOff}
          label={t("chatScreens.list.muted")}
          {...iconProps}
        />
      )}
      {isPinned && (
        <Icon icon={Pin} label={t("chatScreens.list.pinned")} {...iconProps} />
      )}
      {unreadCount > 0 && (
        <View
          accessible
          role="img"
          aria-label={t("chatScreens.newMessageCount", { count: unreadCount })}
        >
          <Badge count={unreadCount} variant={isMuted ? "muted" : "accent"} />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.gutter
  },
  body: {
    flex: 1,
    gap: spacing.xxs,
    paddingVertical: 10,
    paddingRight: spacing.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider
  },
  line: { minHeight: 22, flexDirection: "row", alignItems: "center", gap: 6 },
  title: { flex: 1 }
}));
