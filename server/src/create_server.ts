import { once } from "node:events";
import { readFileSync } from "node:fs";
import http from "node:http";
import https from "node:https";
import type { AddressInfo } from "node:net";
import type { Express } from "express";
import type { ClusterMembership } from "./cluster/join_cluster";
import type { ServerContext } from "./context";
import { DocumentConverter } from "./converter/document_converter";
import { openDatabase } from "./db/database";
import { runMigrations } from "./db/migrate";
import { allJobHandlers } from "./outbox";
import type { JobHandler } from "./outbox/job_definitions";
import { JobQueue } from "./outbox/job_queue";
import { RateLimiter } from "./rate_limiter";
import { createHttpApp } from "./routers/http/app";
import { installMessageClasses } from "./routers/http/message_classes";
import type { Settings } from "./settings";
import type { BlobStore } from "./storage/blob_store";
import { DiskBlobStore } from "./storage/disk_blob_store";
import { deleteStaleTemporaryFiles } from "./storage/temporary_files";
import { SocketHub } from "./websocket/socket_hub";
import { attachSocketServer } from "./websocket/socket_server";

const SHUTDOWN_TIMEOUT_MS = 10_000;
const SOCKET_IDLE_TIMEOUT_MS = 180_000;
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const LISTEN_BACKLOG = 4096;

export interface ServerOptions extends Pick<
  ServerContext,
  "settings" | "clock" | "logger" | "mailer"
> {
  /** The background jobs that this server runs. Defaults to all of them. */
  jobHandlers?: JobHandler[];
}

export interface RunningServer {
  url: string;
  context: ServerContext;
  close(): Promise<void>;
}

function createListener(
  { TLS_CERT_FILE, TLS_KEY_FILE }: Settings,
  app: Express
): http.Server {
  // A large upload on a slow link has no upper duration; the idle timeout ends stalled ones.
  const options = {
    ...installMessageClasses(app),
    requestTimeout: 0,
    headersTimeout: 30_000,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS
  };
  const listener =
    TLS_CERT_FILE && TLS_KEY_FILE
      ? https.createServer(
          {
            ...options,
            cert: readFileSync(TLS_CERT_FILE),
            key: readFileSync(TLS_KEY_FILE)
          },
          app
        )
      : http.createServer(options, app);
  return listener.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
}

async function closeListener(listener: http.Server): Promise<void> {
  // A connection that finishes its request during shutdown would otherwise stay open for keep-alive.
  const idleCloseTimer = setInterval(() => listener.closeIdleConnections(), 50);
  const deadline = setTimeout(
    () => listener.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS
  );
  await new Promise(resolve => listener.close(resolve));
  clearInterval(idleCloseTimer);
  clearTimeout(deadline);
}

function getListenerUrl(listener: http.Server): string {
  const { address, family, port } = listener.address() as AddressInfo;
  const protocol = listener instanceof https.Server ? "https" : "http";
  return `${protocol}://${family === "IPv6" ? `[${address}]` : address}:${port}`;
}

// The S3 and Redis clients are slow to load, so a single server does not import them.
async function openBlobStore({
  S3_URL,
  DATA_DIR
}: Settings): Promise<BlobStore> {
  if (!S3_URL) return new DiskBlobStore(DATA_DIR);
  const { openS3BlobStore } = await import("./storage/s3_blob_store");
  return openS3BlobStore(S3_URL);
}

async function joinClusterIfConfigured(
  context: ServerContext
): Promise<ClusterMembership | null> {
  if (!context.settings.REDIS_URL) return null;
  const { joinCluster } = await import("./cluster/join_cluster");
  return joinCluster(context, context.settings.REDIS_URL);
}

/** Migrates the database, starts the job workers and listens. */
export async function createServer({
  jobHandlers = allJobHandlers,
  ...options
}: ServerOptions): Promise<RunningServer> {
  const { settings, logger } = options;
  await runMigrations(settings.DATABASE_URL);
  await deleteStaleTemporaryFiles(settings.DATA_DIR);

  const context: ServerContext = {
    ...options,
    database: openDatabase(settings.DATABASE_URL),
    blobStore: await openBlobStore(settings),
    converter: new DocumentConverter(settings.LIBREOFFICE_PATH),
    jobs: new JobQueue(settings.DATABASE_URL, logger),
    hub: new SocketHub(),
    userRateLimiter: new RateLimiter(settings.RATE_LIMIT_PER_MINUTE)
  };
  const cluster = await joinClusterIfConfigured(context);
  await context.jobs.start(context, jobHandlers);

  const listener = createListener(settings, createHttpApp(context));
  const socketServer = attachSocketServer(context, listener);
  listener.listen(settings.PORT, settings.HOST, LISTEN_BACKLOG);
  await once(listener, "listening");

  return {
    url: getListenerUrl(listener),
    context,
    async close() {
      await Promise.all([closeListener(listener), socketServer.close()]);
      context.converter.close();
      await context.jobs.stop();
      await cluster?.close();
      context.mailer.close();
      context.userRateLimiter.close();
      await context.database.$pool.end();
    }
  };
}
