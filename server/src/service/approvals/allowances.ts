import {
  computeLeaveBalance,
  getLocalYear,
  listWorkingHalfDays,
  type LeaveAllowance,
  type LeaveLedger,
  type UnitAllowances,
  type WorkCalendar
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import {
  replaceUnitAllowance,
  selectAllowanceExceptions,
  selectLeaveAllowances,
  selectUnitAllowances,
  upsertLeaveAllowance
} from "../../repository/approvals/allowances";
import {
  selectLeaveReservations,
  type LeaveReservation
} from "../../repository/approvals/leave";
import { insertAuditEvent } from "../../repository/audit/events";
import { lockOrganization } from "../../repository/directory/units";
import { selectUserIdsWithinUnits } from "../../repository/directory/users";
import { convertToLocal } from "../../time_zones";
import {
  requireAdministeredUnit,
  requireAdministeredUser
} from "../admin/scope";
import { loadWorkCalendars } from "../attendance/schedule";

type LeaveUsage = LeaveLedger["usage"][number];

export function sumLeaveUsage(
  getCalendar: (date: string) => WorkCalendar,
  reservations: LeaveReservation[]
): LeaveUsage[] {
  const usageByKey = new Map<string, LeaveUsage>();
  for (const { kind, isApproved, ...span } of reservations) {
    for (const { date } of listWorkingHalfDays(getCalendar, span)) {
      const year = getLocalYear(date);
      const key = `${kind} ${year}`;
      const usage = usageByKey.get(key) ?? {
        kind,
        year,
        takenDays: 0,
        pendingDays: 0
      };
      usage[isApproved ? "takenDays" : "pendingDays"] += 0.5;
      usageByKey.set(key, usage);
    }
  }
  return [...usageByKey.values()];
}

export async function getLeaveLedger(
  { database, clock }: ServerContext,
  actor: Actor,
  userId: string
): Promise<LeaveLedger> {
  if (userId !== actor.id) {
    await requireAdministeredUser(database, actor, userId);
  }
  const getCalendar = await loadWorkCalendars(database, userId);
  const calendar = getCalendar();
  const today = convertToLocal(clock.now(), calendar.timeZone).date;
  const fromYear = getLocalYear(today) - 1;
  const reservations = await selectLeaveReservations(
    database,
    userId,
    fromYear
  );
  return {
    calendar,
    today,
    allowances: await selectLeaveAllowances(database, userId),
    usage: sumLeaveUsage(getCalendar, reservations).filter(
      ({ year }) => year >= fromYear
    )
  };
}

export function setMemberAllowance(
  context: ServerContext,
  actor: Actor,
  userId: string,
  allowance: LeaveAllowance
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    await requireAdministeredUser(transaction, actor, userId);
    const { allowedDays: previousDays } = computeLeaveBalance(
      {
        allowances: await selectLeaveAllowances(transaction, userId),
        usage: []
      },
      allowance.kind,
      allowance.fromYear
    );
    await upsertLeaveAllowance(transaction, userId, allowance);
    await insertAuditEvent(transaction, context.clock.now(), {
      action: "leave_allowance_changed",
      actorId: actor.id,
      subjectUserId: userId,
      details: { ...allowance, previousDays }
    });
    transaction.afterCommit(() =>
      context.hub.publishChange([actor.id, userId], "approvals")
    );
  });
}

export async function listUnitAllowances(
  { database }: ServerContext,
  actor: Actor,
  unitId: string,
  year: number
): Promise<UnitAllowances> {
  await requireAdministeredUnit(database, actor, unitId);
  return {
    items: await selectUnitAllowances(database, unitId, year),
    exceptions: await selectAllowanceExceptions(database, unitId, year)
  };
}

export function setUnitAllowance(
  context: ServerContext,
  actor: Actor,
  unitId: string,
  allowance: LeaveAllowance
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    await lockOrganization(transaction);
    await requireAdministeredUnit(transaction, actor, unitId);
    await replaceUnitAllowance(transaction, unitId, allowance);
    const userIds = await selectUserIdsWithinUnits(transaction, [unitId]);
    await insertAuditEvent(transaction, context.clock.now(), {
      action: "leave_allowance_changed",
      actorId: actor.id,
      unitId,
      details: { ...allowance, memberCount: userIds.length }
    });
    transaction.afterCommit(() =>
      context.hub.publishChange([actor.id, ...userIds], "approvals")
    );
  });
}
