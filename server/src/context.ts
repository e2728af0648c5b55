import type { Role } from "@chancery/shared";
import type { Logger } from "pino";
import type { Clock } from "./clock";
import type { DocumentConverter } from "./converter/document_converter";
import type { Database } from "./db/database";
import type { Mailer } from "./mailer";
import type { JobQueue } from "./outbox/job_queue";
import type { RateLimiter } from "./rate_limiter";
import type { Settings } from "./settings";
import type { BlobStore } from "./storage/blob_store";
import type { SocketHub } from "./websocket/socket_hub";

/** The dependencies of every service function, which takes this as its first parameter. */
export interface ServerContext {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  database: Database;
  blobStore: BlobStore;
  converter: DocumentConverter;
  jobs: JobQueue;
  hub: SocketHub;
  userRateLimiter: RateLimiter;
}

/** The authenticated caller, read from the database for each request. */
export interface Actor {
  id: string;
  sessionId: string;
  workId: string;
  name: string;
  role: Role;
  unitId: string;
  /** Unit ids from the root down to and including `unitId`. */
  unitPathIds: string[];
  /** The time at which rights that expire, such as a deputy's, are judged for this request. */
  authenticatedAt: Date;
}
