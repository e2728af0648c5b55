import type { OutgoingContent } from "@chancery/client";
import { useSession } from "../../../hooks";
import { useChatScreen } from "../chat-screen-context";

/** Returns a function that queues `content` with the composer's quote, and scrolls to it. */
export function useSendContent(): (content: OutgoingContent) => void {
  const { chat } = useSession();
  const { conversationId, composerStore, controller } = useChatScreen();
  return content => {
    chat.sendMessage(conversationId, content, composerStore.getState().replyTo);
    composerStore.setState({ replyTo: undefined });
    controller.showLatestMessage();
  };
}
