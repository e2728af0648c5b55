import { randomUUID } from "node:crypto";
import type { Account } from "@chancery/shared";
import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import {
  hasActiveRootAdmin,
  selectAccount,
  selectCredentialsByLogin,
  updatePasswordHash
} from "../../repository/accounts/accounts";
import { insertAuditEvent } from "../../repository/audit/events";
import { insertUnit, lockOrganization } from "../../repository/directory/units";
import { insertUsers } from "../../repository/directory/users";
import { applyEmailChange } from "../accounts/email_change";
import { hashPassword } from "../accounts/secrets";
import { buildUserIndexFields } from "../directory/user_index";

export type OperatorContext = Pick<ServerContext, "database" | "clock">;

interface NewOrganization {
  unitName: string;
  workId: string;
  name: string;
  email: string;
  password: string;
}

/** Creates the root unit and returns its first admin. */
export async function createOrganization(
  { database, clock }: OperatorContext,
  { unitName, password, ...identity }: NewOrganization
): Promise<Account> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(database, async transaction => {
    await lockOrganization(transaction);
    if (await hasActiveRootAdmin(transaction)) {
      throw new Error(
        "This database already has an organization. Add further admins in the Admin Console."
      );
    }
    const root = await insertUnit(transaction, {
      id: randomUUID(),
      name: unitName,
      parentId: null
    });
    const admin = {
      ...identity,
      id: randomUUID(),
      unitId: root.id,
      title: "",
      phone: "",
      role: "admin",
      status: "active"
    } as const;
    await insertUsers(
      transaction,
      [{ ...admin, ...buildUserIndexFields(admin) }],
      clock.now()
    );
    await updatePasswordHash(transaction, admin.id, passwordHash);
    await insertAuditEvent(transaction, clock.now(), {
      action: "user_created",
      actorId: null,
      subjectUserId: admin.id,
      details: { role: admin.role }
    });
    return selectAccount(transaction, admin.id);
  });
}

/** For a user who has lost both their password and their old mailbox. */
export function overrideEmail(
  { database, clock }: OperatorContext,
  workId: string,
  email: string
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const credentials = await selectCredentialsByLogin(transaction, workId);
    if (!credentials) throw new Error(`No user has work ID ${workId}.`);
    await applyEmailChange(transaction, clock.now(), {
      userId: credentials.userId,
      email,
      actorId: null
    });
  });
}
