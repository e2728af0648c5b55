import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useHandlerRunner, useToast } from "../../../components/ui";
import { subscribeToAppState } from "../../../hooks";
import { usePlatform, type VoiceClip } from "../../../platform";
import { VoiceRecorderController } from "./voice-recorder-controller";

/** The recorder that a `HoldToTalkButton` and a `RecordingPill` share. Recording does not re-render the caller. */
export function useVoiceRecorder(
  onRecorded: (clip: VoiceClip) => unknown
): VoiceRecorderController {
  const { t } = useTranslation();
  const { showError, showToast } = useToast();
  const runHandler = useHandlerRunner();
  const platform = usePlatform();
  const [recorder] = useState(() => new VoiceRecorderController(platform));
  const deliverClip = useEffectEvent((clip: VoiceClip) =>
    runHandler(() => onRecorded(clip))
  );

  useEffect(() => {
    const unsubscribers = [
      subscribeToAppState(state => {
        if (state === "background") recorder.interruptRecording();
      }),
      recorder.events.subscribe("recorded", clip => void deliverClip(clip)),
      recorder.events.subscribe("failed", showError),
      recorder.events.subscribe("tooShort", () =>
        showToast(t("files.voice.tooShort"), { tone: "info" })
      )
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [recorder, showError, showToast, t]);

  useFocusEffect(
    useCallback(() => () => recorder.interruptRecording(), [recorder])
  );
  return recorder;
}

/** True from the start of a recording until it is finished or discarded. */
export function useIsRecording(recorder: VoiceRecorderController): boolean {
  return useStore(recorder.store, state => state.phase !== "idle");
}
