import { EventEmitter } from "@chancery/client";
import { MAX_VOICE_CLIP_DURATION_MS } from "@chancery/shared";
import { createStore } from "zustand/vanilla";
import type {
  Platform,
  Recording,
  RecordingProgress,
  VoiceClip
} from "../../../platform";
import { resampleLevels } from "./levels";

const MIN_CLIP_DURATION_MS = 500;
const CLIP_LEVEL_COUNT = 40;

interface RecorderState {
  /** "held" lasts while the finger is down. "handsFree" and "stopped" wait for a tap. */
  phase: "idle" | "held" | "handsFree" | "stopped";
  /** Lifting the finger now would discard the recording. */
  isCancelling: boolean;
  durationMs: number;
  levels: number[];
}

const IDLE_STATE: RecorderState = {
  phase: "idle",
  isCancelling: false,
  durationMs: 0,
  levels: []
};

interface Attempt {
  recording: Promise<Recording>;
  /** Set once the microphone has been stopped. */
  clip?: Promise<VoiceClip>;
}

/** The state machine behind hold-to-talk. Only a release or a tap by the user delivers a clip. */
export class VoiceRecorderController {
  readonly store = createStore(() => IDLE_STATE);
  readonly events = new EventEmitter<{
    recorded: VoiceClip;
    tooShort: null;
    failed: unknown;
  }>();
  private attempt: Attempt | null = null;
  /** Settles when the previous attempt has released the microphone. */
  private cleanup: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly platform: Pick<
      Platform,
      "voiceRecorder" | "haptics" | "files"
    >
  ) {}

  startRecording(phase: "held" | "handsFree"): void {
    if (this.attempt) return;
    const attempt: Attempt = {
      recording: this.cleanup.then(() =>
        this.platform.voiceRecorder.startRecording(progress =>
          this.handleProgress(attempt, progress)
        )
      )
    };
    this.attempt = attempt;
    this.store.setState({ phase });
    this.platform.haptics.playEffect("impact");
    attempt.recording.catch(error => this.failAttempt(attempt, error));
  }

  continueHandsFree(): void {
    if (this.store.getState().phase === "held") {
      this.store.setState({ phase: "handsFree", isCancelling: false });
    }
  }

  setCancelling(isCancelling: boolean): void {
    if (isCancelling === this.store.getState().isCancelling) return;
    this.store.setState({ isCancelling });
    this.platform.haptics.playEffect("selection");
  }

  /** Stops the microphone, and keeps what was said for the user to finish or discard. */
  interruptRecording(): void {
    const { attempt } = this;
    if (!attempt) return;
    if (this.isTooShort()) return this.discardRecording();
    this.store.setState({ phase: "stopped", isCancelling: false });
    this.stopMicrophone(attempt).catch(error =>
      this.failAttempt(attempt, error)
    );
  }

  finishRecording(): void {
    const { attempt } = this;
    if (!attempt) return;
    if (this.isTooShort()) {
      this.discardRecording();
      this.events.emit("tooShort", null);
      return;
    }
    this.resetState();
    this.cleanup = this.stopMicrophone(attempt).then(
      clip => this.events.emit("recorded", clip),
      error => this.events.emit("failed", error)
    );
  }

  discardRecording(): void {
    if (!this.attempt) return;
    const { recording, clip } = this.attempt;
    this.resetState();
    const deletion = clip
      ? clip.then(({ file }) => this.platform.files.deleteFile(file))
      : recording.then(started => started.discardRecording());
    this.cleanup = Promise.allSettled([deletion]);
  }

  private isTooShort(): boolean {
    return this.store.getState().durationMs < MIN_CLIP_DURATION_MS;
  }

  private resetState(): void {
    this.attempt = null;
    this.store.setState(IDLE_STATE);
  }

  private failAttempt(attempt: Attempt, error: unknown): void {
    if (this.attempt === attempt) this.resetState();
    this.events.emit("failed", error);
  }

  private stopMicrophone(attempt: Attempt): Promise<VoiceClip> {
    attempt.clip ??= attempt.recording
      .then(recording => recording.finishRecording())
      .then(({ file, durationMs, levels }) => ({
        file,
        durationMs: Math.min(
          Math.round(durationMs),
          MAX_VOICE_CLIP_DURATION_MS
        ),
        levels: resampleLevels(levels, CLIP_LEVEL_COUNT)
      }));
    return attempt.clip;
  }

  private handleProgress(
    attempt: Attempt,
    { durationMs, level }: RecordingProgress
  ): void {
    if (this.attempt !== attempt || attempt.clip) return;
    this.store.setState(({ levels }) => ({
      durationMs,
      levels: [...levels, level]
    }));
    if (durationMs < MAX_VOICE_CLIP_DURATION_MS) return;
    this.platform.haptics.playEffect("success");
    this.interruptRecording();
  }
}
