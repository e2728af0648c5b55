import type { ServerContext } from "../context";

/** Declared by the service that enqueues the job; `outbox/` binds it to a handler. */
export interface JobType<Payload extends object> {
  name: string;
  /** Never set: it carries `Payload` for type checking. */
  payloadType?: Payload;
}

interface WorkerOptions {
  concurrency: number;
  /** After this duration an unfinished job counts as failed and is retried. */
  timeoutSeconds: number;
}

export interface JobHandler extends WorkerOptions {
  name: string;
  cron?: string;
  runJob(context: ServerContext, payload: object): Promise<void>;
}

export function defineJobHandler<Payload extends object>(
  { name }: JobType<Payload>,
  runJob: (context: ServerContext, payload: Payload) => Promise<void>,
  options: WorkerOptions
): JobHandler {
  return { name, runJob, ...options };
}

/** `cron` is in UTC. With several servers, one of them runs each occurrence. */
export function defineScheduledJob(
  name: string,
  cron: string,
  runJob: (context: ServerContext) => Promise<void>
): JobHandler {
  return { name, cron, runJob, concurrency: 1, timeoutSeconds: 1800 };
}
