import { runner } from "node-pg-migrate";
import { MIGRATIONS_DIRECTORY } from "../paths";

/** Applies pending migrations in one transaction. Concurrent servers wait for each other. */
export async function runMigrations(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: "up",
    migrationsTable: "schema_migrations",
    singleTransaction: true,
    advisoryLockMode: "wait",
    log: () => {}
  });
}
