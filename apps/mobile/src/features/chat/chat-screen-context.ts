import type { ChatDraft } from "@chancery/client";
import { createContext, type RefObject } from "react";
import type { TextInput } from "react-native";
import type { StoreApi } from "zustand";
import { useRequiredContext } from "../../hooks";
import type { TimelineController } from "./timeline/timeline-controller";

/** What the list and the composer of one chat screen share. Its identity never changes, so it re-renders neither. */
export interface ChatScreenScope {
  conversationId: string;
  controller: TimelineController;
  /** The composer's content. `useDraftPersistence` copies it to storage. */
  composerStore: StoreApi<ChatDraft>;
  inputRef: RefObject<TextInput | null>;
}

export const EMPTY_DRAFT: ChatDraft = { text: "" };

export const ChatScreenContext = createContext<ChatScreenScope | null>(null);

export function useChatScreen(): ChatScreenScope {
  return useRequiredContext(ChatScreenContext, "ChatScreen");
}
