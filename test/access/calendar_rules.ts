import {
  buildEventInput,
  buildSpan,
  createWeeklySeries
} from "../support/test_calendar";
import { PRIVATE_MARKER, type AccessFixture } from "./access_fixture";
import {
  allowAllStaff,
  allowOwnData,
  allowParticipants,
  type AccessRules
} from "./access_rule";

async function createSeriesRequest({ owner, colleague }: AccessFixture) {
  const { id } = await createWeeklySeries(owner, {
    title: PRIVATE_MARKER,
    location: PRIVATE_MARKER,
    attendeeIds: [colleague.id],
    repeatUntil: null
  });
  return { params: { id } };
}

export const calendarRules: AccessRules = {
  createEvent: allowOwnData(() => ({
    body: buildEventInput({ rrule: "monthly", exceptions: ["2027-04-01"] })
  })),
  listEvents: allowOwnData(async fixture => {
    await createSeriesRequest(fixture);
    const { start, end } = buildSpan("2027-03-01", "00:00", "23:00");
    return { query: { from: start, to: end, userId: fixture.owner.id } };
  }),
  getEvent: allowParticipants(createSeriesRequest),
  updateEvent: allowParticipants(async fixture => ({
    ...(await createSeriesRequest(fixture)),
    body: { start: "2027-03-02T09:00:00+08:00" }
  })),
  deleteEvent: allowParticipants(createSeriesRequest),
  exportEvent: allowParticipants(createSeriesRequest),
  checkAvailability: allowAllStaff(async fixture => {
    await createSeriesRequest(fixture);
    return {
      body: {
        attendeeIds: [fixture.owner.id],
        proposal: buildSpan("2027-03-01", "09:00", "10:00"),
        day: buildSpan("2027-03-01", "00:00", "23:00"),
        timeZone: "Asia/Shanghai"
      }
    };
  }),
  listEventReminders: allowOwnData(createSeriesRequest),
  getUserWorkCalendar: allowAllStaff(({ owner }) => ({
    params: { id: owner.id }
  }))
};
