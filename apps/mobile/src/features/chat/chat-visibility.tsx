import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactNode
} from "react";
import { createStore, type StoreApi } from "zustand";
import { useRequiredContext } from "../../hooks";

interface ChatVisibility {
  /** The chat whose screen is focused, while the app is in the foreground and unlocked. */
  visibleConversationId: string | null;
}

const ChatVisibilityContext = createContext<StoreApi<ChatVisibility> | null>(
  null
);

export function ChatVisibilityProvider({
  children
}: PropsWithChildren): ReactNode {
  const [store] = useState(() =>
    createStore<ChatVisibility>(() => ({ visibleConversationId: null }))
  );
  return (
    <ChatVisibilityContext value={store}>{children}</ChatVisibilityContext>
  );
}

export function useChatVisibility(): StoreApi<ChatVisibility> {
  return useRequiredContext(ChatVisibilityContext, "ChatVisibilityProvider");
}
