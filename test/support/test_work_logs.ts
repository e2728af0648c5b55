import { randomUUID } from "node:crypto";
import type { WorkLogInput } from "@chancery/shared";
import type { TestUser } from "./test_server";

/** Resolves with the log's id. */
export async function saveWorkLog(
  author: TestUser,
  { id = randomUUID(), ...fields }: Partial<WorkLogInput> & { id?: string } = {}
) {
  await author.call("saveWorkLog", {
    params: { id },
    body: {
      period: "day",
      date: "2027-03-01",
      done: "Checked the ledger",
      ...fields
    }
  });
  return id;
}
