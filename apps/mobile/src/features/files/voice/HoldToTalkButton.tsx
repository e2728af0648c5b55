import Check from "lucide-react-native/icons/check";
import Mic from "lucide-react-native/icons/mic";
import Trash from "lucide-react-native/icons/trash";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type GestureResponderEvent } from "react-native";
import { useStore } from "zustand";
import { Icon } from "../../../components/ui";
import { createStyles, radius, sizes } from "../../../styles";
import type { VoiceRecorderController } from "./voice-recorder-controller";

const MAX_TAP_DURATION_MS = 300;
const CANCEL_DISTANCE = 80;

interface HoldToTalkButtonProps {
  recorder: VoiceRecorderController;
}

/**
 * Hold to record, release to finish, slide left to cancel. A tap records hands-free until the
 * next tap, which is also how a screen reader operates it. Keep it mounted while recording.
 */
export function HoldToTalkButton({
  recorder
}: HoldToTalkButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const phase = useStore(recorder.store, state => state.phase);
  const isCancelling = useStore(recorder.store, state => state.isCancelling);
  const touchStartRef = useRef({ pageX: 0, timestamp: 0 });
  const awaitsTap = phase === "handsFree" || phase === "stopped";

  function handleTouchStart({
    nativeEvent: { pageX, timestamp }
  }: GestureResponderEvent): boolean {
    touchStartRef.current = { pageX, timestamp };
    recorder.startRecording("held");
    // Keeps an enclosing Android scroll view from taking the touch.
    return true;
  }

  function handleTouchMove({ nativeEvent }: GestureResponderEvent): void {
    if (recorder.store.getState().phase === "held") {
      recorder.setCancelling(
        touchStartRef.current.pageX - nativeEvent.pageX > CANCEL_DISTANCE
      );
    }
  }

  function handleTouchEnd({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, timestamp } = touchStartRef.current;
    const isFirstTap =
      recorder.store.getState().phase === "held" &&
      nativeEvent.timestamp - timestamp < MAX_TAP_DURATION_MS;
    if (pageX - nativeEvent.pageX > CANCEL_DISTANCE) {
      recorder.discardRecording();
    } else if (isFirstTap) {
      recorder.continueHandsFree();
    } else {
      recorder.finishRecording();
    }
  }

  function toggleRecording(): void {
    if (phase === "idle") recorder.startRecording("handsFree");
    else recorder.finishRecording();
  }

  const recordingIcon = isCancelling ? Trash : Mic;
  return (
    <View
      accessible
      role="button"
      aria-label={
        awaitsTap ? t("files.voice.finish") : t("files.voice.holdToTalk")
      }
      accessibilityHint={phase === "idle" ? t("files.voice.hint") : undefined}
      accessibilityActions={[{ name: "activate" }]}
      // TalkBack's double tap arrives as the action, and VoiceOver's as the tap.
      onAccessibilityAction={toggleRecording}
      onAccessibilityTap={toggleRecording}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouchStart}
      onResponderMove={handleTouchMove}
      onResponderRelease={handleTouchEnd}
      onResponderTerminate={() => recorder.interruptRecording()}
      style={[
        styles.button,
        phase === "held" && styles.held,
        isCancelling && styles.cancelling
      ]}
    >
      <Icon
        icon={awaitsTap ? Check : recordingIcon}
        size={sizes.iconLarge}
        color="onAccent"
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.accentFill,
    // The icon is replaced during the touch, so it must not be the touch's target.
    pointerEvents: "box-only"
  },
  held: { transform: [{ scale: 1.2 }] },
  cancelling: { backgroundColor: colors.dangerFill }
}));
