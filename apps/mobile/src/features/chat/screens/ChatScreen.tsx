import type { ChatClient } from "@chancery/client";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Lock from "lucide-react-native/icons/lock";
import { createRef, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { createStore } from "zustand";
import {
  Banner,
  GlobalHeaderActionContext,
  Screen,
  useHandlerRunner
} from "../../../components/ui";
import { useSession } from "../../../hooks";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { spacing } from "../../../styles";
import { useScreenshotAction } from "../../screenshot";
import {
  ChatScreenContext,
  EMPTY_DRAFT,
  type ChatScreenScope
} from "../chat-screen-context";
import { Composer } from "../composer/Composer";
import { ConversationAvatar } from "../ConversationAvatar";
import type { ChatParamList } from "../navigation";
import { NotMemberState } from "../NotMemberState";
import { EmptyTimeline, Timeline } from "../timeline/Timeline";
import { TimelineController } from "../timeline/timeline-controller";
import { usePublishVisibility } from "../timeline/use-viewport-tracking";
import {
  useConversationFields,
  useConversationSubtitle,
  useConversationTitle,
  usePeer
} from "../use-chat-records";
import { useConnectionHint } from "../use-connection-hint";

function createScope(
  chat: ChatClient,
  conversationId: string
): ChatScreenScope {
  const draft = chat.draftStore.getState()[conversationId];
  return {
    conversationId,
    controller: new TimelineController(chat, conversationId),
    composerStore: createStore(() => draft ?? EMPTY_DRAFT),
    inputRef: createRef()
  };
}

export function ChatScreen({ route }: StackScreenProps<"Chat">): ReactNode {
  // Navigating from one chat to another replaces the params of the same route.
  return <ChatLoader key={route.params.conversationId} {...route.params} />;
}

function ChatLoader({
  conversationId,
  messageId
}: ChatParamList["Chat"]): ReactNode {
  const { t } = useTranslation();
  const { chat } = useSession();
  const runHandler = useHandlerRunner();
  const [scope] = useState(() => createScope(chat, conversationId));
  const { controller } = scope;
  const isMember = useConversationFields(conversationId, () => true) ?? false;
  const [wasMember, setWasMember] = useState(isMember);
  if (isMember && !wasMember) setWasMember(true);

  usePublishVisibility(conversationId);
  useEffect(() => controller.timeline.start(), [controller]);
  useEffect(() => {
    if (!isMember) return;
    void runHandler(() =>
      messageId
        ? controller.highlightMessage({ id: messageId })
        : controller.showFirstUnread()
    );
  }, [controller, isMember, messageId, runHandler]);

  return (
    <ChatScreenContext value={scope}>
      {isMember ? (
        <ChatView conversationId={conversationId} />
      ) : (
        <Screen title={t("chatScreens.chat")}>
          {wasMember ? <NotMemberState /> : <EmptyTimeline />}
        </Screen>
      )}
    </ChatScreenContext>
  );
}

function ChatView({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const screenshotAction = useScreenshotAction();
  const connectionHint = useConnectionHint();
  const title = useConversationTitle(conversationId);
  const peer = usePeer(conversationId);
  const subtitle = useConversationSubtitle(conversationId);
  const isReadOnly = peer?.status === "disabled";

  return (
    // The composer has the screenshot action, which leaves the header's width to the title.
    <GlobalHeaderActionContext value={isReadOnly ? screenshotAction : null}>
      <Screen
        background="chatCanvas"
        title={title}
        subtitle={connectionHint ?? subtitle}
        titleLeading={
          <ConversationAvatar conversationId={conversationId} size="small" />
        }
        actions={[
          {
            icon: Ellipsis,
            label: t("chatScreens.details.title"),
            onPress: () =>
              navigation.navigate("ChatDetails", { conversationId })
          }
        ]}
      >
        <Timeline />
        {isReadOnly ? (
          <Banner
            tone="neutral"
            icon={Lock}
            message={t("chatScreens.peerDisabled", { name: title })}
            style={styles.notice}
          />
        ) : (
          <Composer />
        )}
      </Screen>
    </GlobalHeaderActionContext>
  );
}

const styles = StyleSheet.create({ notice: { margin: spacing.md } });
