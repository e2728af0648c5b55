import type { HalfDay, RequestFormData } from "@chancery/shared";
import type { Actor, ServerContext } from "../../../context";
import type { Transaction } from "../../../db/database";
import type { RequestContent } from "../../../repository/approvals/requests";

export interface SaveScope {
  context: ServerContext;
  transaction: Transaction;
  /** The applicant. */
  actor: Actor;
}

/** What a request type does on the server beyond its schema. Each hook runs in the transaction of the change. */
export interface RequestHooks<Parsed = RequestFormData, Complete = Parsed> {
  /** Adds fields that need the database. It also runs for drafts, so it must not write. */
  completeForm?(scope: SaveScope, form: Parsed): Promise<Complete>;
  /** May refuse the submission. Returns the content to store. */
  prepareSubmission?(
    scope: SaveScope,
    request: { id: string; formData: Complete; attachments: string[] }
  ): Promise<RequestContent>;
  /** Runs when the last step is approved. */
  applyApproval?(
    context: ServerContext,
    transaction: Transaction,
    request: Complete & { requestId: string; userId: string }
  ): Promise<void>;
  /** For a type that records an absence: its start, until which the applicant can cancel it. */
  getAbsenceStart?(
    transaction: Transaction,
    request: Complete & { userId: string }
  ): Date | Promise<Date>;
  /** For a type that records an absence: releases what follows `lastHalfDay`, and returns the shortened form. */
  shortenAbsence?(
    scope: SaveScope,
    request: { id: string; formData: Complete },
    lastHalfDay: HalfDay
  ): Complete | Promise<Complete>;
  /** Undoes `prepareSubmission` after a rejection, withdrawal or cancellation. */
  releaseRequest?(transaction: Transaction, requestId: string): Promise<void>;
}
