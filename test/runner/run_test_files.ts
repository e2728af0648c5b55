// Runs the node:test files named by the arguments in a few long-lived processes.
// `node --test` starts a process for each file, and loading the server takes longer than most files' tests.
import { mkdtemp, rm } from "node:fs/promises";
import { availableParallelism, tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { pipeline } from "node:stream/promises";
import { run } from "node:test";
import { spec } from "node:test/reporters";

// Each worker's server opens up to 20 of PostgreSQL's default 100 connections.
const workerCount = Math.min(availableParallelism(), 3);

const claimDirectory = await mkdtemp(join(tmpdir(), "chancery-test-claims-"));
process.env.TEST_CLAIM_DIRECTORY = claimDirectory;
process.env.TEST_FILES = JSON.stringify(process.argv.slice(2));

const testEvents = run({
  files: Array(workerCount).fill(resolve(import.meta.dirname, "worker.ts")),
  concurrency: workerCount
});
testEvents.on("test:fail", () => (process.exitCode = 1));
await pipeline(testEvents, new spec(), process.stdout, { end: false });
await rm(claimDirectory, { recursive: true });
