import { createSound, type AudioSet } from "react-native-nitro-sound";
import {
  AUDIO_PROGRESS_INTERVAL_MS,
  type Recording,
  type RecordingProgress,
  type VoiceClip,
  type VoiceRecorder
} from "../audio";
import { convertDecibelsToLevel } from "../common/audio-level";
import { createTimestampedName } from "../common/file-names";
import { runDeviceCall } from "../device-error";
import { createTemporaryPath, deletePath, importFile } from "./file-system";
import { requirePermission } from "./permissions";

/** Both platforms default to AAC in an MPEG-4 container. */
const SPEECH_AUDIO: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 22_050,
  AudioEncodingBitRate: 32_000
};

async function startRecording(
  onProgress: (progress: RecordingProgress) => void
): Promise<Recording> {
  await requirePermission("microphone");
  const path = `${await createTemporaryPath()}.m4a`;
  const levels: number[] = [];
  let durationMs = 0;

  const sound = createSound();
  sound.setSubscriptionDuration(AUDIO_PROGRESS_INTERVAL_MS / 1000);
  await sound.startRecorder(path, SPEECH_AUDIO, true);
  sound.addRecordBackListener(({ currentPosition, currentMetering }) => {
    const level = convertDecibelsToLevel(currentMetering);
    levels.push(level);
    durationMs = Math.round(currentPosition);
    onProgress({ durationMs, level });
  });

  async function stopRecorder(): Promise<void> {
    sound.removeRecordBackListener();
    await sound.stopRecorder();
  }

  async function finishRecording(): Promise<VoiceClip> {
    await stopRecorder();
    const name = createTimestampedName("voice", "m4a");
    const file = await importFile(path, { name, mime: "audio/mp4" });
    return { file, durationMs, levels };
  }

  async function discardRecording(): Promise<void> {
    // Android rejects the stop of a recording that holds no audio yet.
    await stopRecorder().catch(() => undefined);
    await deletePath(path);
  }

  return {
    finishRecording: () => runDeviceCall("microphone", finishRecording),
    discardRecording: () => runDeviceCall("microphone", discardRecording)
  };
}

export const voiceRecorder: VoiceRecorder = {
  startRecording: onProgress =>
    runDeviceCall("microphone", () => startRecording(onProgress))
};
