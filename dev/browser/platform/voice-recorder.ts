import {
  AUDIO_PROGRESS_INTERVAL_MS,
  runDeviceCall,
  type Recording,
  type RecordingProgress,
  type VoiceRecorder
} from "@chancery/mobile/platform";
import {
  convertDecibelsToLevel,
  createTimestampedName
} from "@chancery/mobile/platform/common";
import type { BrowserFiles } from "./browser-files";
import { getDomErrorReason } from "./dom-errors";

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const peak = Math.max(...samples.map(Math.abs));
  return convertDecibelsToLevel(20 * Math.log10(peak));
}

async function startRecording(
  files: BrowserFiles,
  onProgress: (progress: RecordingProgress) => void
): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const recorder = new MediaRecorder(stream, { mimeType: "audio/webm" });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const recordedBlob = new Promise<Blob>(resolve => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });

  recorder.start();
  const startedAt = performance.now();
  const getDurationMs = (): number => Math.round(performance.now() - startedAt);
  const levels: number[] = [];
  const progressTimer = setInterval(() => {
    const level = measureLevel(analyser);
    levels.push(level);
    onProgress({ durationMs: getDurationMs(), level });
  }, AUDIO_PROGRESS_INTERVAL_MS);

  async function releaseMicrophone(): Promise<void> {
    clearInterval(progressTimer);
    recorder.stop();
    for (const track of stream.getTracks()) track.stop();
    await audioContext.close();
  }

  return {
    discardRecording: () => runDeviceCall("microphone", releaseMicrophone),
    finishRecording: () =>
      runDeviceCall("microphone", async () => {
        const durationMs = getDurationMs();
        await releaseMicrophone();
        const file = await files.importBlob(
          await recordedBlob,
          createTimestampedName("voice", "webm")
        );
        return { file, durationMs, levels };
      })
  };
}

export function createVoiceRecorder(files: BrowserFiles): VoiceRecorder {
  return {
    startRecording: onProgress =>
      runDeviceCall(
        "microphone",
        () => startRecording(files, onProgress),
        getDomErrorReason
      )
  };
}
