import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { getPriority, setPriority } from "node:os";
import { dirname } from "node:path";
import { hasErrorCode } from "../error_code";
import { DOCUMENT_WORKER_PATH } from "../paths";
import { DocumentError } from "./document_error";
import { WORKER_HEAP_MEGABYTES, WORKER_WASM_MEGABYTES } from "./limits";
import type { TaskRequest, TaskResponse, WorkerTasks } from "./tasks";

const WASM_PAGES_PER_MEGABYTE = 16;

export interface WorkerOptions {
  taskTimeoutMs: number;
  /** From 0 to 19. A higher value leaves more CPU time to the server. */
  niceness: number;
}

function forkWorker(): ChildProcess {
  return fork(DOCUMENT_WORKER_PATH, {
    execArgv: [
      `--max-old-space-size=${WORKER_HEAP_MEGABYTES}`,
      `--wasm-max-mem-pages=${WORKER_WASM_MEGABYTES * WASM_PAGES_PER_MEGABYTE}`,
      ...(DOCUMENT_WORKER_PATH.endsWith(".ts") ? ["--import=tsx"] : [])
    ],
    cwd: dirname(DOCUMENT_WORKER_PATH),
    // The worker parses untrusted files, so it inherits none of the server's secrets.
    env: { PATH: process.env.PATH },
    // Its own process group, so that one signal also ends LibreOffice.
    detached: true,
    serialization: "advanced",
    stdio: ["ignore", "ignore", "ignore", "ipc"]
  });
}

/** V8 aborts at its heap limit, and the kernel kills a process when memory runs out. */
function createExitError(signal: NodeJS.Signals | null): Error {
  if (signal === "SIGABRT" || signal === "SIGKILL") {
    return new DocumentError("too_large");
  }
  if (signal === "SIGSEGV") return new DocumentError("damaged");
  return new Error(`The document worker exited: signal=${signal}`);
}

/** One child process, which runs one task at a time. */
export class WorkerProcess {
  private readonly child = forkWorker();
  private readonly lifetime = new AbortController();

  constructor(private readonly options: WorkerOptions) {
    this.child.on("error", error => this.stop(error));
    this.child.on("exit", (_code, signal) =>
      this.stop(createExitError(signal))
    );
    if (this.child.pid) {
      setPriority(this.child.pid, Math.max(getPriority(), options.niceness));
    }
  }

  get isRunning(): boolean {
    return !this.lifetime.signal.aborted;
  }

  /** Rejects with a `DocumentError` if the document is at fault, which includes exceeding a limit. */
  async runTask<Name extends keyof WorkerTasks>(
    name: Name,
    input: Parameters<WorkerTasks[Name]>[0]
  ): Promise<Awaited<ReturnType<WorkerTasks[Name]>>> {
    const response = await this.sendRequest({ name, input });
    if (response.type === "result") {
      return response.result as Awaited<ReturnType<WorkerTasks[Name]>>;
    }
    if (response.type === "document_error") {
      throw new DocumentError(response.reason);
    }
    // The WebAssembly heap may be inconsistent after an exception.
    this.stop();
    throw response.error;
  }

  /** A task in progress rejects with `reason`. */
  stop(reason = new Error("The document worker was stopped")): void {
    if (!this.isRunning) return;
    this.lifetime.abort(reason);
    try {
      if (this.child.pid) process.kill(-this.child.pid, "SIGKILL");
    } catch (error) {
      // macOS reports a group that has already exited as EPERM.
      if (!hasErrorCode(error, "ESRCH", "EPERM")) throw error;
    }
  }

  private async sendRequest(request: TaskRequest): Promise<TaskResponse> {
    const { signal } = this.lifetime;
    const timer = setTimeout(
      () => this.stop(new DocumentError("too_large")),
      this.options.taskTimeoutMs
    );
    try {
      this.child.send(request);
      const [response] = (await once(this.child, "message", { signal })) as [
        TaskResponse
      ];
      return response;
    } catch (error) {
      signal.throwIfAborted();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }
}
