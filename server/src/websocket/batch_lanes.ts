import { setImmediate as finishEventLoopPoll } from "node:timers/promises";
import { ApiError } from "@chancery/shared";
import { isStatementRefusal } from "../db/errors";

export const LANE_COUNT = 2;
const MAX_BATCH_SIZE = 200;
const MAX_PENDING_REQUESTS = 20_000;

/** The error of each request that failed. The other requests of the batch succeeded. */
export type BatchErrors<Request> = Map<Request, unknown>;

interface Batch<Request> {
  requests: Request[];
  result: Promise<BatchErrors<Request>>;
}

interface Lane<Request> {
  /** Resolves when all the work appended so far has settled. */
  tail: Promise<unknown>;
  /** The batch at the end of the lane, until its write starts. */
  openBatch: Batch<Request> | null;
}

/**
 * Group commit without a timer: an idle lane writes at once, and what arrives meanwhile is its next batch.
 * A conversation always uses the same lane, so its requests are written in order.
 */
export class BatchLanes<Request> {
  private readonly lanes = new Map<number, Lane<Request>>();
  private pendingCount = 0;

  /** `writeBatch` must be idempotent. */
  constructor(
    private readonly writeBatch: (
      requests: Request[]
    ) => Promise<BatchErrors<Request>>
  ) {}

  /** Resolves after the request's batch is written, or rejects with the request's own error. */
  async submitRequest(conversationId: string, request: Request): Promise<void> {
    this.reserveCapacity();
    const batch = this.getOpenBatch(this.getLane(conversationId));
    batch.requests.push(request);
    const errors = await batch.result;
    this.pendingCount -= 1;
    if (errors.has(request)) throw errors.get(request);
  }

  /** Runs work that cannot be batched, in order with the lane's batches. */
  async runTask(
    conversationId: string,
    task: () => Promise<void>
  ): Promise<void> {
    this.reserveCapacity();
    const lane = this.getLane(conversationId);
    const result = lane.tail.then(task).finally(() => (this.pendingCount -= 1));
    lane.openBatch = null;
    lane.tail = Promise.allSettled([result]);
    await result;
  }

  /** Waits for the work submitted so far. */
  async drainLanes(): Promise<void> {
    await Promise.all([...this.lanes.values()].map(lane => lane.tail));
  }

  private reserveCapacity(): void {
    if (this.pendingCount >= MAX_PENDING_REQUESTS) {
      throw new ApiError(
        429,
        "rate_limited",
        `${MAX_PENDING_REQUESTS} requests are already waiting for the database`
      );
    }
    this.pendingCount += 1;
  }

  private getLane(conversationId: string): Lane<Request> {
    const index = parseInt(conversationId.slice(-2), 16) % LANE_COUNT;
    const lane = this.lanes.get(index) ?? {
      tail: Promise.resolve(),
      openBatch: null
    };
    this.lanes.set(index, lane);
    return lane;
  }

  private getOpenBatch(lane: Lane<Request>): Batch<Request> {
    if (lane.openBatch && lane.openBatch.requests.length < MAX_BATCH_SIZE) {
      return lane.openBatch;
    }
    const requests: Request[] = [];
    const result = lane.tail.then(async () => {
      // Frames that have already arrived on other sockets join this batch.
      await finishEventLoopPoll();
      if (lane.openBatch?.requests === requests) lane.openBatch = null;
      return this.writeRequests(requests);
    });
    lane.tail = result;
    lane.openBatch = { requests, result };
    return lane.openBatch;
  }

  /** Never rejects. If PostgreSQL refuses a batch, each request is retried alone, so one cannot fail the others. */
  private async writeRequests(
    requests: Request[]
  ): Promise<BatchErrors<Request>> {
    try {
      return await this.writeBatch(requests);
    } catch (error) {
      return isStatementRefusal(error)
        ? this.writeRequestsSeparately(requests)
        : new Map(requests.map(request => [request, error]));
    }
  }

  private async writeRequestsSeparately(
    requests: Request[]
  ): Promise<BatchErrors<Request>> {
    const errors: BatchErrors<Request> = new Map();
    for (const request of requests) {
      try {
        const requestErrors = await this.writeBatch([request]);
        requestErrors.forEach(error => errors.set(request, error));
      } catch (error) {
        errors.set(request, error);
      }
    }
    return errors;
  }
}
