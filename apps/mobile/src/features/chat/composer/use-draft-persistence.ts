import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useHandlerRunner } from "../../../components/ui";
import { subscribeToAppState, useSession } from "../../../hooks";
import { EMPTY_DRAFT, useChatScreen } from "../chat-screen-context";

const SAVE_INTERVAL_MS = 500;

/** Stores the composer's content while typing, and at once when it is cleared, on blur and in the background. */
export function useDraftPersistence(): void {
  const { chat } = useSession();
  const { conversationId, composerStore } = useChatScreen();
  const runHandler = useHandlerRunner();

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;

      function flushDraft(): void {
        if (timer === undefined) return;
        clearTimeout(timer);
        timer = undefined;
        void runHandler(() =>
          chat.saveDraft(conversationId, composerStore.getState())
        );
      }

      // The same chat may be open twice in the stack, and the other screen may have changed the draft.
      composerStore.setState(
        chat.draftStore.getState()[conversationId] ?? EMPTY_DRAFT,
        true
      );
      const unsubscribeFromAppState = subscribeToAppState(flushDraft);
      const unsubscribeFromStore = composerStore.subscribe(({ text }) => {
        timer ??= setTimeout(flushDraft, SAVE_INTERVAL_MS);
        if (text === "") flushDraft();
      });
      return () => {
        unsubscribeFromAppState();
        unsubscribeFromStore();
        flushDraft();
      };
    }, [chat, conversationId, composerStore, runHandler])
  );
}
