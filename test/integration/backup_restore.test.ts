import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { after, test } from "node:test";
import { promisify } from "node:util";
import { loadSampleDataOnce } from "@chancery/dev/sample/load_sample_data";
import { runWithDatabase } from "@chancery/dev/server/local_postgres";
import { systemClock } from "@chancery/server/clock";
import { createServer } from "@chancery/server/create_server";
import { createLogger } from "@chancery/server/logger";
import { parseSettings } from "@chancery/server/settings";
import { MemoryMailer } from "../support/memory_mailer";
import { createTestEnvironment } from "../support/test_environment";
import { computeSha256 } from "../support/test_files";

const manual = await readFile(
  new URL("../../docs/operations.md", import.meta.url),
  "utf8"
);
const backupDirectory = await mkdtemp(join(tmpdir(), "chancery-backup-"));
const [source, target] = [
  await createTestEnvironment(),
  await createTestEnvironment()
];
after(() =>
  Promise.all([
    source.destroy(),
    target.destroy(),
    rm(backupDirectory, { recursive: true })
  ])
);

/** Runs the first shell block under `heading` in the manual. */
async function runDocumentedSteps(heading, variables) {
  const [, script] = /```sh\n(.*?)```/s.exec(
    manual.split(`\n## ${heading}\n`)[1]
  );
  await promisify(execFile)("sh", ["-ec", script], {
    cwd: backupDirectory,
    env: { ...process.env, ...variables }
  });
}

function readTableChecksums({ DATABASE_URL }) {
  return runWithDatabase(DATABASE_URL, async database => {
    const tables = await database.any(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1"
    );
    return Promise.all(
      tables.map(table =>
        database.one(
          "SELECT $(tablename) AS name, md5(string_agg(record::text, '' ORDER BY record::text)) FROM $(tablename:name) record",
          table
        )
      )
    );
  });
}

await loadSampleDataOnce(
  parseSettings({ ...source.variables, LIBREOFFICE_PATH: "off" })
);
await runDocumentedSteps("Backup", source.variables);
await runDocumentedSteps("Restore", target.variables);

test("a restored database has the same records", async () => {
  assert.deepEqual(
    await readTableChecksums(target.variables),
    await readTableChecksums(source.variables)
  );
});

test("a restored server starts and has the bytes of every file", async context => {
  const server = await createServer({
    settings: parseSettings(target.variables),
    clock: systemClock,
    mailer: new MemoryMailer(),
    logger: createLogger("error")
  });
  context.after(() => server.close());
  const blobs = await server.context.database.many("SELECT sha256 FROM blobs");

  for (const { sha256 } of blobs) {
    const bytes = await buffer(
      await server.context.blobStore.openStream({ sha256, variant: "original" })
    );
    assert.equal(computeSha256(bytes), sha256);
  }
});
