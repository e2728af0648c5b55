import { randomUUID } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { subHours } from "date-fns/subHours";
import type { SignedInUser } from "../server/route_caller";
import { generatePdf } from "./documents/pdf";
import type { SampleOffice } from "./sample_office";
import { FEATURED_WORK_IDS, FINANCE_ADMIN_WORK_ID } from "./staff";

const { staff, colleague, approver, admin } = FEATURED_WORK_IDS;

interface SampleAnnouncement {
  authorWorkId: string;
  hoursAgo: number;
  unitPaths: string[];
  unreadWorkIds: string[];
  title: string;
  body: string;
  pdf?: { name: string; text: string };
}

const ANNOUNCEMENTS: SampleAnnouncement[] = [
  {
    authorWorkId: admin,
    hoursAgo: 480,
    unitPaths: [""],
    unreadWorkIds: [],
    title: "The East District service hall is open",
    body: "Permits, payments and records requests are now handled at one set of counters, from 09:00 to 17:00 on working days.\n\nThank you to everyone who worked on the move."
  },
  {
    authorWorkId: FINANCE_ADMIN_WORK_ID,
    hoursAgo: 216,
    unitPaths: ["Finance"],
    unreadWorkIds: ["0233"],
    title: "关于规范差旅费报销的通知",
    body: "各科室：\n\n出差结束后，请在十个工作日内提交报销申请，每项费用须附票据照片。住宿费超出标准的，请在申请中说明原因。\n\n财务处"
  },
  {
    authorWorkId: admin,
    hoursAgo: 72,
    unitPaths: [""],
    unreadWorkIds: [staff, "0114", "0123", "0215", "0303", "0412", "0424"],
    title: "Fire drill in the main building next week",
    body: "The alarm will sound once next week, during working hours and without further notice.\n\nLeave by the nearest stairs, do not use the lifts, and report to your floor warden in the north car park. Take any visitors with you.\n\nIf you would need help to leave the building, tell the General Office beforehand.",
    pdf: {
      name: "Evacuation plan.pdf",
      text: "Evacuation plan\nFloors 1 to 3: east stairs\nFloors 4 to 6: west stairs\nAssembly point: north car park"
    }
  },
  {
    authorWorkId: FINANCE_ADMIN_WORK_ID,
    hoursAgo: 24,
    unitPaths: ["Finance/Budget", "Finance/Accounts"],
    unreadWorkIds: [staff, colleague, approver],
    title: "The ledger closes early this month",
    body: "Post all journals two working days before the end of the month, so that the auditors can start on time. Later entries go into next month."
  }
];

async function uploadAttachments(
  author: SignedInUser,
  { pdf }: SampleAnnouncement
): Promise<string[]> {
  if (!pdf) return [];
  const { url } = await author.call("uploadAttachment", {
    query: { name: pdf.name },
    body: await generatePdf([pdf.text])
  });
  return [url];
}

export async function loadSampleAnnouncements(
  office: SampleOffice
): Promise<void> {
  for (const sample of ANNOUNCEMENTS) {
    const author = office.getUser(sample.authorWorkId);
    office.clock.setTime(subHours(office.now, sample.hoursAgo));
    const { id, publishedAt } = await author.call("publishAnnouncement", {
      body: {
        id: randomUUID(),
        title: sample.title,
        body: sample.body,
        targetUnitIds: sample.unitPaths.map(office.getUnitId),
        attachments: await uploadAttachments(author, sample)
      }
    });
    await office.database.none(
      `UPDATE announcement_recipients SET read_at = $(readAt) FROM users
       WHERE announcement_id = $(id) AND users.id = user_id AND work_id <> ALL($(unreadWorkIds)::text[])`,
      {
        id,
        readAt: addMinutes(publishedAt, 40),
        unreadWorkIds: sample.unreadWorkIds
      }
    );
  }
}
