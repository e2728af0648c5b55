import type { ChatMessage } from "@chancery/client";
import type { ChatPerson } from "@chancery/shared";
import { memo, useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Avatar, Text, Touchable, useOverlay } from "../../../components/ui";
import { useSession } from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import { createStyles, sizes, spacing } from "../../../styles";
import { ChatScreenContext, useChatScreen } from "../chat-screen-context";
import { MessageSheet } from "../sheets/MessageSheet";
import { useIsGroup, usePerson } from "../use-chat-records";
import { Bubble } from "./Bubble";
import { Reactions } from "./Reactions";
import { ReadReceipt } from "./ReadReceipt";
import { UnsentControls } from "./UnsentControls";

const HIGHLIGHT_DURATION_MS = 2500;

interface MessageRowProps {
  message: ChatMessage;
  isRunStart: boolean;
}

function useIsHighlighted(messageId: string): boolean {
  const { store } = useChatScreen().controller;
  const isHighlighted = useStore(
    store,
    state => state.highlightedId === messageId
  );
  useEffect(() => {
    if (!isHighlighted) return;
    const timer = setTimeout(
      () => store.setState({ highlightedId: null }),
      HIGHLIGHT_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [store, isHighlighted]);
  return isHighlighted;
}

export const MessageRow = memo(function MessageRow({
  message,
  isRunStart
}: MessageRowProps): ReactNode {
  const styles = useStyles();
  const scope = useChatScreen();
  const openOverlay = useOverlay();
  const isOwn = useSession().userId === message.senderId;
  const isGroup = useIsGroup(message.conversationId);
  const isHighlighted = useIsHighlighted(message.id);
  const hasSenderColumn = isGroup && !isOwn;
  const sender = usePerson(
    hasSenderColumn && isRunStart ? message.senderId : undefined
  );
  const isSent = message.state === "sent";

  function showActions(): void {
    void openOverlay(close => (
      <ChatScreenContext value={scope}>
        <MessageSheet message={message} onClose={() => close(null)} />
      </ChatScreenContext>
    ));
  }

  return (
    <View
      testID={isHighlighted ? "highlighted-message" : undefined}
      style={[
        styles.row,
        hasSenderColumn && styles.indented,
        isHighlighted && styles.highlighted
      ]}
    >
      {sender && <Sender person={sender} />}
      <View style={[styles.bubbleLine, isOwn && styles.ownBubbleLine]}>
        <Bubble message={message} isOwn={isOwn} onLongPress={showActions} />
        {isOwn && isSent && <ReadReceipt message={message} isGroup={isGroup} />}
      </View>
      {!isSent && <UnsentControls message={message} />}
      {message.reactions?.length ? (
        <Reactions message={message} isOwn={isOwn} />
      ) : null}
    </View>
  );
});

function Sender({ person }: { person: ChatPerson }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <>
      <Touchable
        feedback="scale"
        aria-label={person.name}
        onPress={() => navigation.navigate("Person", { userId: person.id })}
        style={styles.avatar}
      >
        <Avatar size="small" name={person.name} url={person.avatarUrl} />
      </Touchable>
      <Text
        aria-hidden
        variant="label"
        color="textSecondary"
        numberOfLines={1}
        style={styles.senderName}
      >
        {person.name}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: 3, paddingHorizontal: spacing.md, paddingVertical: 3 },
  indented: { paddingLeft: spacing.md + sizes.touchTarget },
  highlighted: { backgroundColor: colors.messageHighlight },
  bubbleLine: { flexDirection: "row" },
  ownBubbleLine: { flexDirection: "row-reverse" },
  avatar: {
    position: "absolute",
    top: spacing.xxs,
    left: spacing.sm,
    padding: spacing.xs
  },
  senderName: { marginTop: spacing.xxs, marginLeft: spacing.xxs }
}));
