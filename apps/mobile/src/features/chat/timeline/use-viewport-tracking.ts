import { useCallback, useEffect, useRef } from "react";
import { useHandlerRunner, useHasOpenOverlay } from "../../../components/ui";
import { useIsScreenVisible } from "../../../hooks";
import { useChatScreen } from "../chat-screen-context";
import { useChatVisibility } from "../chat-visibility";

const SAMPLE_INTERVAL_MS = 150;

/** Keeps `visibleConversationId` current. */
export function usePublishVisibility(conversationId: string): void {
  const visibility = useChatVisibility();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!isVisible) return;
    visibility.setState({ visibleConversationId: conversationId });
    return () => {
      if (visibility.getState().visibleConversationId === conversationId) {
        visibility.setState({ visibleConversationId: null });
      }
    };
  }, [visibility, conversationId, isVisible]);
}

/** Returns the list's scroll and layout handler. It samples the viewport, but only while nothing covers the list. */
export function useViewportTracking(): () => void {
  const { controller } = useChatScreen();
  const runHandler = useHandlerRunner();
  const hasOpenOverlay = useHasOpenOverlay();
  const isListVisible = useIsScreenVisible() && !hasOpenOverlay;
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasLayoutRef = useRef(false);

  const scheduleSample = useCallback(() => {
    hasLayoutRef.current = true;
    if (!isListVisible) return;
    timerRef.current ??= setTimeout(() => {
      timerRef.current = undefined;
      void runHandler(() => controller.processViewport());
    }, SAMPLE_INTERVAL_MS);
  }, [controller, isListVisible, runHandler]);

  useEffect(() => {
    if (hasLayoutRef.current) scheduleSample();
    return () => {
      clearTimeout(timerRef.current);
      timerRef.current = undefined;
    };
  }, [scheduleSample]);

  return scheduleSample;
}
