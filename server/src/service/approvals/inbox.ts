import {
  createForbiddenError,
  hasMinimumRole,
  idSchema,
  instantSchema,
  isVisibleToAdmins,
  requestTypeSchema,
  type InboxEntry,
  type InboxQuery,
  type Page,
  type RequestListQuery
} from "@chancery/shared";
import { z } from "zod";
import type { Actor, ServerContext } from "../../context";
import { createPage, decodeCursor } from "../../db/pagination";
import {
  countDecidableRequests,
  selectInboxEntries,
  type InboxFilter
} from "../../repository/approvals/inbox";
import { requireAdministeredUser } from "../admin/scope";

const cursorSchema = z.tuple([instantSchema, idSchema]);

function buildFilter(
  { clock }: ServerContext,
  userId: string,
  { type, cursor, limit }: RequestListQuery
): InboxFilter {
  return {
    userId,
    types: type ? [type] : requestTypeSchema.options,
    after: decodeCursor(cursor, cursorSchema),
    limit: limit + 1,
    now: clock.now()
  };
}

function getSortKey({ listedAt, id }: InboxEntry): string[] {
  return [listedAt, id];
}

export async function listInbox(
  context: ServerContext,
  actor: Actor,
  { tab, ...query }: InboxQuery
): Promise<Page<InboxEntry>> {
  if (tab !== "submitted" && !hasMinimumRole(actor.role, "approver")) {
    throw createForbiddenError(`tab ${tab} requires the approver role`);
  }
  const entries = await selectInboxEntries(
    context.database,
    { tab, includesDrafts: true },
    buildFilter(context, actor.id, query)
  );
  return createPage(entries, query.limit, getSortKey);
}

export async function listMemberRequests(
  context: ServerContext,
  actor: Actor,
  userId: string,
  query: RequestListQuery
): Promise<Page<InboxEntry>> {
  await requireAdministeredUser(context.database, actor, userId);
  const filter = buildFilter(context, userId, query);
  const entries = await selectInboxEntries(
    context.database,
    { tab: "submitted", includesDrafts: false },
    { ...filter, types: filter.types.filter(isVisibleToAdmins) }
  );
  return createPage(entries, query.limit, getSortKey);
}

export function countPendingRequests(
  { database, clock }: ServerContext,
  actor: Actor
): Promise<{ count: number }> {
  return countDecidableRequests(database, actor.id, clock.now());
}
