import { randomInt } from "node:crypto";
import { createFieldError, type AccountCodeInput } from "@chancery/shared";
import { addMinutes } from "date-fns/addMinutes";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/database";
import type { JobType } from "../../outbox/job_definitions";
import {
  lockCredentials,
  selectCredentialsByLogin
} from "../../repository/accounts/accounts";
import {
  deleteMatchingCode,
  selectCodeRequest,
  updateCodeHash,
  upsertCodeRequests,
  type CodePurpose
} from "../../repository/accounts/codes";
import { CODE_MAIL_TEMPLATES, formatCodeMailText } from "./code_mail";
import { computeKeyedHash } from "./secrets";

// Omits 0, 1, I and O, which are easily misread. Twelve characters hold 60 bits.
const CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";

export const sendAccountCodeJob: JobType<{ requestId: string }> = {
  name: "send-account-code"
};

/** A queue of its own, so that a reset code never waits behind the invitations of an import. */
export const sendBulkAccountCodeJob: typeof sendAccountCodeJob = {
  name: "send-bulk-account-code"
};

function generateCodeGroup(): string {
  return Array.from(
    { length: 4 },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]
  ).join("");
}

/** Ignores case, spaces and separators, which people type inconsistently. */
function hashCode({ settings }: ServerContext, code: string): string {
  return computeKeyedHash(
    settings,
    "account-code",
    code
      .normalize("NFKC")
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, "")
  );
}

export async function enqueueAccountCodes(
  context: ServerContext,
  transaction: Transaction,
  userIds: string[],
  purpose: CodePurpose
): Promise<void> {
  const requestIds = await upsertCodeRequests(
    transaction,
    userIds,
    purpose,
    context.clock.now()
  );
  await context.jobs.enqueueJobs(
    transaction,
    userIds.length > 1 ? sendBulkAccountCodeJob : sendAccountCodeJob,
    requestIds.map(requestId => ({ requestId }))
  );
}

/** The job generates the code, so that its plain text is never stored. */
export async function sendAccountCode(
  context: ServerContext,
  { requestId }: { requestId: string }
): Promise<void> {
  const request = await selectCodeRequest(context.database, requestId);
  if (!request) return;

  const { subject, ttlMinutes } = CODE_MAIL_TEMPLATES[request.purpose];
  const code = Array.from({ length: 3 }, generateCodeGroup).join("-");
  await updateCodeHash(
    context.database,
    requestId,
    hashCode(context, code),
    addMinutes(context.clock.now(), ttlMinutes)
  );
  await context.mailer.send({
    from: context.settings.MAIL_FROM,
    to: { name: request.name, address: request.email },
    subject,
    text: formatCodeMailText(request, code)
  });
}

/** Deletes the code and returns its user's id. */
export async function consumeAccountCode(
  context: ServerContext,
  transaction: Transaction,
  { login, code }: AccountCodeInput,
  purposes: CodePurpose[]
): Promise<string> {
  const candidate = await selectCredentialsByLogin(transaction, login);
  if (candidate) {
    const { userId } = await lockCredentials(transaction, candidate.userId);
    const match = {
      userId,
      purposes,
      codeHash: hashCode(context, code),
      now: context.clock.now()
    };
    if (await deleteMatchingCode(transaction, match)) return userId;
  }
  throw createFieldError("code", "invalid_code");
}
