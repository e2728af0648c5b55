import { randomUUID } from "node:crypto";
import { runInTransaction } from "@chancery/server/db/database";
import {
  recordApprovedCorrection,
  recordApprovedLeave,
  recordApprovedTrip
} from "@chancery/server/service/attendance/approved_requests";
import {
  getLocalMonth,
  type AttendanceTotals,
  type HalfDay,
  type PunchCorrection,
  type PunchInput,
  type PunchType
} from "@chancery/shared";
import { EXAMPLE_CALENDAR, EXAMPLE_RULE } from "./example_office";
import type { TestServer, TestUser } from "./test_server";

export function omitZeroFigures(figures: AttendanceTotals) {
  return Object.fromEntries(
    Object.entries(figures).filter(([, value]) => value !== 0)
  );
}

/** A `time` without an offset is in the example office's zone. */
export function createAttendanceDriver(server: TestServer) {
  function setTime(time: string) {
    server.clock.setTime(/Z$|\+/.test(time) ? time : `${time}+08:00`);
  }

  function sendPunch(
    user: TestUser,
    type: PunchType,
    time: string,
    fields: Partial<PunchInput> = {}
  ) {
    setTime(time);
    const { lat, lng } = EXAMPLE_RULE;
    return user.call("createPunch", {
      body: { id: randomUUID(), type, lat, lng, ...fields }
    });
  }

  async function getDay(user: TestUser, date: string) {
    const { days } = await user.call("getAttendanceMonth", {
      params: { month: getLocalMonth(date) }
    });
    return days.find(day => day.date === date)!;
  }

  function recordRequest(recordApproved, user: TestUser, fields: object) {
    const request = { requestId: randomUUID(), userId: user.id, ...fields };
    return runInTransaction(server.context.database, transaction =>
      recordApproved(server.context, transaction, request)
    );
  }

  return {
    setTime,
    sendPunch,
    getDay,
    getFigures: async (user: TestUser, date: string) =>
      omitZeroFigures((await getDay(user, date)).figures),
    getTotals: async (user: TestUser, month = "2027-03") =>
      (await user.call("getAttendanceMonth", { params: { month } })).totals,
    recordLeave: (user: TestUser, ...halfDays: HalfDay[]) =>
      recordRequest(recordApprovedLeave, user, { halfDays }),
    recordTrip: (user: TestUser, start: string, end: string) =>
      recordRequest(recordApprovedTrip, user, { start, end }),
    recordCorrection: (
      user: TestUser,
      correction: Omit<PunchCorrection, "reason">
    ) =>
      recordRequest(recordApprovedCorrection, user, {
        reason: "Forgot",
        ...correction
      }),
    setRule: (id: string, fields: object) =>
      server.admin.call("setAttendanceRule", {
        params: { id },
        body: { ...EXAMPLE_RULE, ...fields }
      }),
    setCalendar: (id: string, fields: object) =>
      server.admin.call("setWorkCalendar", {
        params: { id },
        body: { ...EXAMPLE_CALENDAR, ...fields }
      }),
    updateUser: ({ id }: TestUser, body: object) =>
      server.admin.call("updateUser", { params: { id }, body }),
    async createHead(unitId: string) {
      const head = await server.createUser({ unitId, role: "approver" });
      await server.admin.call("updateUnit", {
        params: { id: unitId },
        body: { headId: head.id }
      });
      return head;
    }
  };
}
