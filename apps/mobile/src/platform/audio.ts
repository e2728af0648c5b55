import type { LocalFile } from "@chancery/client";

export const AUDIO_PROGRESS_INTERVAL_MS = 100;

export interface RecordingProgress {
  durationMs: number;
  /** Loudness from 0 to 1. */
  level: number;
}

export interface VoiceClip {
  file: LocalFile;
  durationMs: number;
  /** One level from 0 to 1 per AUDIO_PROGRESS_INTERVAL_MS. */
  levels: number[];
}

/** Call exactly one of the two methods. The caller enforces any maximum duration. */
export interface Recording {
  finishRecording(): Promise<VoiceClip>;
  discardRecording(): Promise<void>;
}

export interface VoiceRecorder {
  /** May wait on a permission prompt, so the user's finger may have lifted by the time it resolves. */
  startRecording(
    onProgress: (progress: RecordingProgress) => void
  ): Promise<Recording>;
}

interface PlaybackOptions {
  onProgress?: (positionMs: number) => void;
  signal?: AbortSignal;
}

export interface AudioPlayer {
  /** Resolves at the end of the clip. Aborting `signal`, or playing another clip, rejects it as "cancelled". */
  playFile(file: LocalFile, options?: PlaybackOptions): Promise<void>;
}

interface SpeechOptions {
  /** A BCP 47 tag with a region, such as "en-US" or "zh-CN". */
  language: string;
  signal?: AbortSignal;
}

export interface SpeechSynthesizer {
  /** Resolves at the end of `text`, of any length. Aborting `signal`, or another call, rejects it as "cancelled". */
  speakText(text: string, options: SpeechOptions): Promise<void>;
}
