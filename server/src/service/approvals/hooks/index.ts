import {
  countTripDays,
  createFieldError,
  type PunchCorrection,
  type RequestType,
  type SubmittedForms
} from "@chancery/shared";
import { convertToInstant } from "../../../time_zones";
import {
  assertCorrectionAcceptable,
  recordApprovedCorrection,
  recordApprovedTrip
} from "../../attendance/approved_requests";
import { loadWorkCalendars } from "../../attendance/schedule";
import { documentHooks } from "./document";
import { leaveHooks } from "./leave";
import type { RequestHooks } from "./types";

const tripHooks: RequestHooks<SubmittedForms["trip"]> = {
  applyApproval: recordApprovedTrip,
  async getAbsenceStart(transaction, { userId, start }) {
    const getCalendar = await loadWorkCalendars(transaction, userId);
    const { dayStart, timeZone } = getCalendar(start);
    return convertToInstant(start, dayStart, timeZone);
  },
  shortenAbsence(_scope, { formData }, { date: end, half }) {
    if (half === "morning") throw createFieldError("half", "trip_whole_days");
    return { ...formData, end, days: countTripDays(formData.start, end) };
  }
};

const correctionHooks: RequestHooks<PunchCorrection> = {
  async prepareSubmission({ context, transaction, actor }, request) {
    await assertCorrectionAcceptable(
      context,
      transaction,
      actor.id,
      request.formData
    );
    return request;
  },
  applyApproval: recordApprovedCorrection
};

const HOOKS: Partial<Record<RequestType, RequestHooks>> = {
  leave: leaveHooks,
  trip: tripHooks,
  document: documentHooks,
  correction: correctionHooks
};

/** A type whose schema says everything needs no hooks. */
export function getRequestHooks(type: RequestType): RequestHooks {
  return HOOKS[type] ?? {};
}
