import { WorkerProcess, type WorkerOptions } from "./worker_process";

interface WorkerPoolOptions extends WorkerOptions {
  maxWorkerCount: number;
  /** Workers exit after the pool has been unused this long, which returns their memory. */
  idleTimeoutMs: number;
}

/** Starts workers on demand and reuses them. Callers are queued in FIFO order. */
export class WorkerPool {
  private readonly busyWorkers = new Set<WorkerProcess>();
  private readonly waitingCallers: (() => void)[] = [];
  private idleWorkers: WorkerProcess[] = [];
  private usedSlotCount = 0;
  private idleTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(private readonly options: WorkerPoolOptions) {}

  /** Gives `action` exclusive use of a worker. */
  async runWithWorker<Result>(
    action: (worker: WorkerProcess) => Promise<Result>
  ): Promise<Result> {
    await this.acquireSlot();
    try {
      const worker = this.acquireWorker();
      return await action(worker).finally(() => this.releaseWorker(worker));
    } finally {
      this.releaseSlot();
    }
  }

  /** Starts every worker ahead of tasks that are expected soon. */
  startWorkers(): void {
    const length = this.options.maxWorkerCount - this.usedSlotCount;
    const workers = Array.from({ length }, () => this.acquireWorker());
    for (const worker of workers.reverse()) this.releaseWorker(worker);
  }

  close(): void {
    this.isClosed = true;
    for (const worker of [...this.idleWorkers, ...this.busyWorkers]) {
      worker.stop();
    }
  }

  private async acquireSlot(): Promise<void> {
    if (this.usedSlotCount < this.options.maxWorkerCount) this.usedSlotCount++;
    else await new Promise<void>(resolve => this.waitingCallers.push(resolve));
  }

  private releaseSlot(): void {
    const resumeCaller = this.waitingCallers.shift();
    if (resumeCaller) resumeCaller();
    else this.usedSlotCount--;
  }

  /** Prefers the most recently used worker, which most likely has the document open. */
  private acquireWorker(): WorkerProcess {
    if (this.isClosed) throw new Error("The worker pool is closed");
    this.idleWorkers = this.idleWorkers.filter(worker => worker.isRunning);
    const worker = this.idleWorkers.pop() ?? new WorkerProcess(this.options);
    this.busyWorkers.add(worker);
    return worker;
  }

  private releaseWorker(worker: WorkerProcess): void {
    this.busyWorkers.delete(worker);
    this.idleWorkers.push(worker);
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(
      () => this.idleWorkers.forEach(idleWorker => idleWorker.stop()),
      this.options.idleTimeoutMs
    ).unref();
  }
}
