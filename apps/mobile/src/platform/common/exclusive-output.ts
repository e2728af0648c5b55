import {
  DeviceError,
  runDeviceCall,
  type DeviceAbility
} from "../device-error";

interface OutputEvents {
  onEnd: () => void;
  onError: (cause: unknown) => void;
}

export interface OutputTask {
  /** Resolves when the output has begun. */
  start(events: OutputEvents): Promise<void> | void;
  /** Runs after `start` has settled, however the output ended. */
  stop(): Promise<void> | void;
}

/** Runs one audio output at a time: a new task cancels the current one and waits until it has stopped. */
export class ExclusiveOutput {
  private currentController = new AbortController();
  private lastRun: Promise<unknown> = Promise.resolve();

  constructor(private readonly ability: DeviceAbility) {}

  runTask(task: OutputTask, signal?: AbortSignal): Promise<void> {
    if (signal?.aborted) return Promise.reject(this.createCancellation());
    const controller = new AbortController();
    const abortTask = (): void => controller.abort();
    signal?.addEventListener("abort", abortTask);
    this.currentController.abort();
    this.currentController = controller;

    const previousRun = this.lastRun;
    const run = runDeviceCall(this.ability, async () => {
      await previousRun;
      await this.runTaskUntilEnd(task, controller.signal);
    }).finally(() => signal?.removeEventListener("abort", abortTask));
    this.lastRun = run.catch(() => undefined);
    return run;
  }

  private async runTaskUntilEnd(
    task: OutputTask,
    signal: AbortSignal
  ): Promise<void> {
    if (signal.aborted) throw this.createCancellation();
    let endTask: (error: DeviceError | null) => void;
    const outcome = new Promise<DeviceError | null>(resolve => {
      endTask = resolve;
    });
    signal.addEventListener("abort", () => endTask(this.createCancellation()));
    try {
      await task.start({
        onEnd: () => endTask(null),
        onError: cause =>
          endTask(new DeviceError(this.ability, "unavailable", cause))
      });
      const error = await outcome;
      if (error) throw error;
    } finally {
      await task.stop();
    }
  }

  private createCancellation(): DeviceError {
    return new DeviceError(this.ability, "cancelled");
  }
}
