import type { MessageReference } from "@chancery/client";
import { createMessageQuote } from "@chancery/shared";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton, Text } from "../../../components/ui";
import { useSession } from "../../../hooks";
import { createStyles, radius, spacing } from "../../../styles";
import { Quote } from "../bubbles/Quote";
import { useChatScreen } from "../chat-screen-context";

/** The quote is derived on each change of the timeline, so a recall also erases it here. */
export function ReplyBar({
  replyTo
}: {
  replyTo: MessageReference;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chat } = useSession();
  const { conversationId, controller, composerStore } = useChatScreen();
  const { messages } = useStore(controller.timeline.store);
  const source = messages.find(({ id }) => id === replyTo.id);
  const quote = source
    ? createMessageQuote(source)
    : chat.findQuote(conversationId, replyTo);
  return (
    <View style={styles.bar}>
      <View style={styles.quote}>
        {quote ? (
          <Quote quote={quote} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {t("chatScreens.composer.replyingToEarlier")}
          </Text>
        )}
      </View>
      <IconButton
        icon={X}
        color="textSecondary"
        label={t("chatScreens.composer.cancelReply")}
        onPress={() => composerStore.setState({ replyTo: undefined })}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.surface
  },
  quote: { flex: 1 }
}));
