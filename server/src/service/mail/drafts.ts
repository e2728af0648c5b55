import {
  ApiError,
  type MailDraftInput,
  type MailDraftVersion
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import { upsertDraftCopy } from "../../repository/mail/copies";
import { updateMailState, type LockedMail } from "../../repository/mail/mails";
import { lockAuthoredMail } from "./access";
import {
  createAlreadySentError,
  deleteOwnCopies,
  writeMailContent
} from "./content";

/** A writer may replace only its own revisions and the one from which it started. */
function assertDraftWritable(
  { id, state, writerId, revision }: LockedMail,
  version: MailDraftVersion
): void {
  if (state === "sent") throw createAlreadySentError(id);
  const hasConflictingRevision =
    writerId !== version.writerId && revision !== version.baseRevision;
  if (state === "discarded" || hasConflictingRevision) {
    throw new ApiError(
      409,
      "mail_draft_conflict",
      `Draft ${id} was changed or discarded after baseRevision ${version.baseRevision}`
    );
  }
}

export function saveMailDraft(
  context: ServerContext,
  actor: Actor,
  id: string,
  input: MailDraftInput
): Promise<void> {
  const { database, clock, hub } = context;
  return runInTransaction(database, async transaction => {
    const stored = await lockAuthoredMail(transaction, actor, id);
    assertDraftWritable(stored, input.version);
    const isSuperseded = input.version.revision < stored.revision;
    if (isSuperseded) return;

    await writeMailContent(context, transaction, actor, { ...input, id });
    await upsertDraftCopy(transaction, id, clock.now());
    transaction.afterCommit(() => hub.publishChange([actor.id], "mail"));
  });
}

export function discardMailDraft(
  context: ServerContext,
  actor: Actor,
  id: string
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    const stored = await lockAuthoredMail(transaction, actor, id);
    if (stored.state !== "draft") return;
    await updateMailState(transaction, id, "discarded");
    await deleteOwnCopies(context, transaction, actor, [id]);
  });
}
