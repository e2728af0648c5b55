import type { ChatMessage } from "@chancery/client";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, Touchable, useOverlay } from "../../../components/ui";
import { COMPACT_FONT_SCALE, sizes, spacing } from "../../../styles";
import { useChatScreen } from "../chat-screen-context";
import { ReceiptsSheet } from "../sheets/ReceiptsSheet";
import { countUnreadRecipients } from "./bubble-props";

interface ReadReceiptProps {
  message: ChatMessage;
  isGroup: boolean;
}

/** "unread", "read" or "3 unread" beside a sent message. In a group it opens the list of recipients. */
export function ReadReceipt({ message, isGroup }: ReadReceiptProps): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  const { timeline } = useChatScreen().controller;
  if (message.recipientCount === 0) return null;

  const count = countUnreadRecipients(message);
  const unreadText = isGroup
    ? t("chatScreens.receipts.unreadCount", { count })
    : t("chatScreens.receipts.unread");
  const label = (
    <Text
      variant="micro"
      color={count > 0 ? "info" : "textSecondary"}
      align="right"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {count > 0 ? unreadText : t("chatScreens.receipts.read")}
    </Text>
  );
  if (!isGroup) return <View style={styles.receipt}>{label}</View>;
  return (
    <Touchable
      feedback="scale"
      hitSlop={spacing.sm}
      onPress={() =>
        openOverlay(() => (
          <ReceiptsSheet timeline={timeline} messageId={message.id} />
        ))
      }
      style={styles.receipt}
    >
      {label}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  receipt: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignSelf: "stretch",
    justifyContent: "flex-end",
    paddingRight: 6,
    paddingBottom: spacing.xs
  }
});
