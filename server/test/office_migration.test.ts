import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { createTestEnvironment } from "@chancery/test/support/test_environment";
import { runner } from "node-pg-migrate";
import { openDatabase } from "../src/db/database";
import { runMigrations } from "../src/db/migrate";
import { MIGRATIONS_DIRECTORY } from "../src/paths";
import { selectRecipients } from "../src/repository/announcements/recipients";
import { selectLeaveAllowances } from "../src/repository/approvals/allowances";

const EARLIER_MIGRATION_COUNT = 13;

/** The team was given 12 days, and then the whole office 10. Ann has 15 of her own, and Bo joined afterwards. */
const EARLIER_ROWS = `
  INSERT INTO units (id, name, parent_id, sort_order, path, path_ids) VALUES
    ($(officeId), 'Office', NULL, 0, 'Office', ARRAY[$(officeId)]::uuid[]),
    ($(teamId), 'Team', $(officeId), 0, 'Office/Team', ARRAY[$(officeId), $(teamId)]::uuid[]);
  INSERT INTO users (id, work_id, name, email, unit_id, title, phone, role, sort_name, search_vector, created_at)
    SELECT id::uuid, name, name, name, $(teamId), '', '', 'staff', lower(name), '', now()
    FROM (VALUES ($(annId), 'Ann'), ($(boId), 'Bo')) people (id, name);
  INSERT INTO audit_events (at, action, subject_user_id, unit_path_ids, unit_path, details)
    SELECT now(), 'leave_allowance_changed', user_id::uuid, path_ids::uuid[], '',
      jsonb_build_object('kind', 'annual', 'fromYear', 2027, 'days', days)
    FROM (VALUES (NULL, ARRAY[$(officeId), $(teamId)], 12), (NULL, ARRAY[$(officeId)], 10),
      ($(annId), ARRAY[$(officeId), $(teamId)], 15)) changes (user_id, path_ids, days);
  INSERT INTO leave_allowances VALUES ($(annId), 'annual', 2027, 15);
  INSERT INTO announcements (id, author_id, title, body, target_unit_ids, target_unit_names, input_hash, published_at)
    VALUES ($(announcementId), $(annId), '', '', '{}', '{}', '', now());
  INSERT INTO announcement_recipients VALUES ($(announcementId), $(boId)), ($(announcementId), $(annId))`;

const ids = {
  officeId: randomUUID(),
  teamId: randomUUID(),
  annId: randomUUID(),
  boId: randomUUID(),
  announcementId: randomUUID()
};
const environment = await createTestEnvironment();
const databaseUrl = environment.variables.DATABASE_URL;
const database = openDatabase(databaseUrl);
after(async () => {
  await database.$pool.end();
  await environment.destroy();
});

await runner({
  databaseUrl,
  dir: MIGRATIONS_DIRECTORY,
  direction: "up",
  count: EARLIER_MIGRATION_COUNT,
  migrationsTable: "schema_migrations",
  log: () => {}
});
await database.none(EARLIER_ROWS, ids);
await runMigrations(databaseUrl);

test("the last unit allowance from before the migration covers someone who joined after it was set", async () => {
  assert.deepEqual(await selectLeaveAllowances(database, ids.boId), [
    { kind: "annual", fromYear: 2027, days: 10 }
  ]);
});

test("a person keeps their allowance from before the migration", async () => {
  assert.deepEqual(await selectLeaveAllowances(database, ids.annId), [
    { kind: "annual", fromYear: 2027, days: 15 }
  ]);
});

test("recipients from before the migration are listed by name", async () => {
  const recipients = await selectRecipients(database, {
    announcementId: ids.announcementId,
    status: "unread",
    afterUserId: null,
    limit: 10
  });
  assert.deepEqual(
    recipients.map(({ name }) => name),
    ["Ann", "Bo"]
  );
});
