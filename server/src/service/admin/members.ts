import {
  idSchema,
  type Member,
  type MemberCounts,
  type MemberListQuery,
  type Page
} from "@chancery/shared";
import { z } from "zod";
import type { Actor, ServerContext } from "../../context";
import { createPage, decodeCursor } from "../../db/pagination";
import {
  countMembersByState,
  selectMember,
  selectMembers
} from "../../repository/admin/members";
import { buildSearchQuery, parseQueryTerms } from "../search/tokenizer";
import { requireAdministeredUnit, requireAdministeredUser } from "./scope";

const cursorSchema = z.tuple([idSchema]);

export async function listMembers(
  { database, clock }: ServerContext,
  actor: Actor,
  {
    q,
    unitId,
    withinUnitId = unitId ?? actor.unitId,
    state,
    cursor,
    limit
  }: MemberListQuery
): Promise<Page<Member>> {
  await requireAdministeredUnit(database, actor, withinUnitId);
  const filter = {
    withinUnitId,
    unitId,
    state,
    searchQuery: q ? buildSearchQuery(parseQueryTerms(q, "names")) : undefined,
    afterId: decodeCursor(cursor, cursorSchema)?.[0],
    limit: limit + 1
  };
  const members = await selectMembers(database, filter, clock.now());
  return createPage(members, limit, member => [member.id]);
}

export async function getMemberCounts(
  { database, clock }: ServerContext,
  actor: Actor
): Promise<MemberCounts> {
  const counts = { active: 0, invited: 0, locked: 0, disabled: 0 };
  const rows = await countMembersByState(database, actor.unitId, clock.now());
  for (const { state, count } of rows) counts[state] = count;
  return counts;
}

export async function getMember(
  { database, clock }: ServerContext,
  actor: Actor,
  userId: string
): Promise<Member> {
  await requireAdministeredUser(database, actor, userId);
  return selectMember(database, userId, clock.now());
}
