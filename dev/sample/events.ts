import { randomUUID } from "node:crypto";
import { convertToInstant, convertToLocal } from "@chancery/server/time_zones";
import {
  addLocalDays,
  getFirstDateOfWeek,
  type EventInput,
  type TimeSpan
} from "@chancery/shared";
import { addMinutes } from "date-fns/addMinutes";
import { SAMPLE_TIME_ZONE } from "./attendance";
import type { SampleOffice } from "./sample_office";
import { FEATURED_WORK_IDS } from "./staff";

const { staff, colleague, approver, admin } = FEATURED_WORK_IDS;
const BUDGET_TEAM = [staff, colleague, "0214", "0215", "0216"];

/** `day` counts from this week's Monday. */
type Slot = [day: number | "today", time: string, minutes: number];

interface SampleEvent extends Partial<EventInput> {
  title: string;
  slot: Slot;
  workIds: [owner: string, ...attendees: string[]];
  /** Moves the occurrence on that slot's day. */
  movedSlot?: Slot;
}

const EVENTS: SampleEvent[] = [
  {
    title: "Team meeting",
    location: "Room 304",
    slot: [-28, "09:30", 60],
    rrule: "weekly",
    workIds: [approver, ...BUDGET_TEAM],
    movedSlot: [7, "14:00", 60]
  },
  {
    title: "Grants panel",
    location: "Room 210",
    slot: [-12, "14:00", 120],
    rrule: "weekly",
    workIds: [staff, "0216", colleague]
  },
  {
    title: "Month-end close",
    slot: [-20, "15:00", 150],
    rrule: "monthly",
    workIds: ["0221", staff, approver]
  },
  {
    title: "Heads of unit",
    location: "Boardroom",
    slot: [-27, "10:00", 90],
    rrule: "weekly",
    visibility: "busy-only",
    workIds: [admin, approver, "0101", "0201"]
  },
  {
    title: "Draft the forecast",
    slot: [1, "09:00", 150],
    visibility: "busy-only",
    workIds: [staff]
  },
  {
    title: "Site visit",
    location: "Mill Road bridge",
    slot: [3, "09:30", 150],
    workIds: ["0402", staff, "0215"]
  },
  {
    title: "Plan next week",
    slot: [4, "15:00", 90],
    workIds: [staff]
  },
  {
    title: "Ledger cutover",
    location: "Data centre",
    slot: [10, "22:00", 270],
    reminderMin: 60,
    workIds: ["0221", staff]
  },
  {
    title: "Audit training",
    location: "Civil Service College",
    slot: [15, "09:00", 3360],
    reminderMin: 1440,
    workIds: [staff]
  },
  {
    title: "Budget review",
    location: "Room 304",
    slot: ["today", "10:30", 90],
    workIds: [staff, colleague, approver]
  },
  {
    title: "绩效目标评审会",
    location: "三楼会议室",
    slot: ["today", "11:00", 90],
    workIds: [colleague, staff]
  },
  {
    title: "Call with Treasury",
    slot: ["today", "13:30", 30],
    workIds: [approver, staff]
  },
  {
    title: "Interviews",
    slot: ["today", "14:00", 120],
    visibility: "busy-only",
    workIds: [approver, colleague]
  },
  {
    title: "Dentist",
    slot: ["today", "16:30", 60],
    visibility: "private",
    workIds: [staff]
  }
];

function resolveSlot(
  [day, time, minutes]: Slot,
  now: Date
): TimeSpan & { date: string } {
  const today = convertToLocal(now, SAMPLE_TIME_ZONE).date;
  const date =
    day === "today" ? today : addLocalDays(getFirstDateOfWeek(today), day);
  const start = convertToInstant(date, time, SAMPLE_TIME_ZONE);
  return {
    date,
    start: start.toISOString(),
    end: addMinutes(start, minutes).toISOString()
  };
}

export async function loadSampleEvents(office: SampleOffice): Promise<void> {
  for (const { slot, movedSlot, workIds, ...fields } of EVENTS) {
    const [ownerWorkId, ...attendeeWorkIds] = workIds;
    const owner = office.getUser(ownerWorkId);
    const { id } = await owner.call("createEvent", {
      body: {
        id: randomUUID(),
        timeZone: SAMPLE_TIME_ZONE,
        rrule: "none",
        visibility: "unit",
        attendeeIds: attendeeWorkIds.map(workId => office.getUser(workId).id),
        ...resolveSlot(slot, office.now),
        ...fields
      }
    });
    if (!movedSlot) continue;
    const { date, ...span } = resolveSlot(movedSlot, office.now);
    await owner.call("updateEvent", {
      params: { id },
      query: { only: date },
      body: span
    });
  }
}
