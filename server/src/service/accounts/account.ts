import type { Account } from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { selectAccount } from "../../repository/accounts/accounts";

export function getAccount(
  { database }: ServerContext,
  actor: Actor
): Promise<Account> {
  return selectAccount(database, actor.id);
}
