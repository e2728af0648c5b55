import { Pool, type QueryResult } from "pg";
import type PgBoss from "pg-boss";

/** The job queue's own small pool, so that polling never waits behind requests. */
export class JobDatabase implements PgBoss.Db {
  private readonly pool: Pool;
  private readonly pendingQueries = new Set<Promise<unknown>>();

  constructor(connectionString: string) {
    this.pool = new Pool({ connectionString, max: 3, keepAlive: true });
    // The pool discards a failed idle connection itself, and an unhandled event would end the process.
    this.pool.on("error", () => undefined);
  }

  executeSql(text: string, values: unknown[]): Promise<QueryResult> {
    const query = this.pool.query(text, values);
    this.pendingQueries.add(query);
    return query.finally(() => this.pendingQueries.delete(query));
  }

  async waitForQueries(): Promise<void> {
    await Promise.allSettled(this.pendingQueries);
  }

  async close(): Promise<void> {
    await this.waitForQueries();
    await this.pool.end();
  }
}
