import PgBoss from "pg-boss";
import type { Logger } from "pino";
import type { ServerContext } from "../context";
import type { Transaction } from "../db/database";
import { JobDatabase } from "./job_database";
import type { JobHandler, JobType } from "./job_definitions";

// With exponential backoff from 1 s, 18 retries span about three days.
const RETRY_OPTIONS = { retryLimit: 18, retryDelay: 1, retryBackoff: true };
const POLLING_INTERVAL_SECONDS = 2;
const SCHEDULED_POLLING_INTERVAL_SECONDS = 60;

/** Durable background jobs in PostgreSQL. Delivery is at least once, so handlers must be idempotent. */
export class JobQueue {
  private readonly database: JobDatabase;
  private readonly boss: PgBoss;
  private readonly workerIds = new Map<string, string>();

  constructor(
    connectionString: string,
    private readonly logger: Logger
  ) {
    this.database = new JobDatabase(connectionString);
    this.boss = new PgBoss({
      db: this.database,
      maintenanceIntervalSeconds: 15,
      deleteAfterDays: 1
    });
    this.boss.on("error", error => logger.error({ error }, "Job queue error"));
  }

  async start(context: ServerContext, handlers: JobHandler[]): Promise<void> {
    await this.boss.start();
    for (const handler of handlers) await this.startWorker(context, handler);
  }

  /** The job exists only if `transaction` commits. `payload` holds ids, never content or secrets. */
  async enqueueJob<Payload extends object>(
    transaction: Transaction,
    type: JobType<Payload>,
    payload: Payload
  ): Promise<void> {
    await this.enqueueJobs(transaction, type, [payload]);
  }

  async enqueueJobs<Payload extends object>(
    transaction: Transaction,
    { name }: JobType<Payload>,
    payloads: Payload[]
  ): Promise<void> {
    if (payloads.length === 0) return;
    const db: PgBoss.Db = {
      executeSql: (text, values) => transaction.result({ text, values })
    };
    await this.boss.insert(
      payloads.map(data => ({ name, data })),
      { db }
    );
    transaction.afterCommit(() => this.notifyWorker(name));
  }

  /** The number of jobs that wait to start or to be retried, by job name. */
  async countWaitingJobs(): Promise<Map<string, number>> {
    const counts = new Map<string, number>();
    for (const name of this.workerIds.keys()) {
      counts.set(name, await this.boss.getQueueSize(name));
    }
    return counts;
  }

  async stop(): Promise<void> {
    for (const name of this.workerIds.keys()) await this.boss.offWork(name);
    // pg-boss does not wait for a fetch in flight, whose jobs would then stay claimed until they time out.
    await this.database.waitForQueries();
    await this.boss.stop({ graceful: true, wait: true, timeout: 10_000 });
    await this.database.close();
  }

  private async startWorker(
    context: ServerContext,
    handler: JobHandler
  ): Promise<void> {
    const { name, concurrency, timeoutSeconds, cron } = handler;
    await this.boss.createQueue(name, {
      name,
      ...RETRY_OPTIONS,
      expireInSeconds: timeoutSeconds
    });
    if (cron) await this.boss.schedule(name, cron);

    const pollingIntervalSeconds = cron
      ? SCHEDULED_POLLING_INTERVAL_SECONDS
      : POLLING_INTERVAL_SECONDS;
    const workerId = await this.boss.work<object>(
      name,
      { batchSize: concurrency, pollingIntervalSeconds },
      async jobs => {
        await Promise.all(jobs.map(job => this.runJob(context, handler, job)));
        // More jobs may be waiting; skip the polling delay.
        this.notifyWorker(name);
      }
    );
    this.workerIds.set(name, workerId);
  }

  /** Fails the single job: an exception that reached pg-boss would fail its whole batch. */
  private async runJob(
    context: ServerContext,
    handler: JobHandler,
    job: PgBoss.Job
  ): Promise<void> {
    try {
      await handler.runJob(context, job.data);
    } catch (error) {
      this.logger.warn(
        { error, jobName: job.name, jobId: job.id },
        "Job failed"
      );
      await this.boss.fail(job.name, job.id);
    }
  }

  private notifyWorker(name: string): void {
    const workerId = this.workerIds.get(name);
    if (workerId) this.boss.notifyWorker(workerId);
  }
}
