import { randomUUID } from "node:crypto";
import { convertToInstant } from "@chancery/server/time_zones";
import { listAttendedDates, SAMPLE_TIME_ZONE } from "./attendance";
import { generatePicture } from "./documents/picture";
import { SAMPLE_RULE } from "./generated_punches";
import type { SampleOffice } from "./sample_office";
import { FEATURED_WORK_IDS } from "./staff";

const { staff, colleague, approver, admin } = FEATURED_WORK_IDS;

type Visit = [
  workId: string,
  attendedDaysAgo: number,
  time: string,
  photoCount: number,
  address: string,
  note: string
];

const VISITS: Visit[] = [
  [
    staff,
    2,
    "16:35",
    3,
    "North Bridge works, Gate 2",
    "Checked progress against the second payment claim. The deck is poured; the railings are not fitted yet."
  ],
  [
    staff,
    9,
    "10:20",
    0,
    "Lakeside Central Library",
    "Went through next year's budget request with the librarian."
  ],
  [
    colleague,
    3,
    "09:05",
    2,
    "市财政局三楼会议室",
    "参加部门预算评审会，需补充两个项目的绩效目标。"
  ],
  [
    approver,
    7,
    "14:10",
    0,
    "Willow Park depot",
    "Equipment count for the asset register."
  ],
  [
    admin,
    4,
    "11:00",
    0,
    "East District service hall",
    "Opening of the new permit counters."
  ],
  ["0412", 1, "09:45", 1, "滨湖路 3 号桥", "伸缩缝有轻微渗水，已通知养护单位。"]
];

export async function loadSampleCheckIns(office: SampleOffice): Promise<void> {
  for (const [
    visitIndex,
    [workId, attendedDaysAgo, time, photoCount, address, note]
  ] of VISITS.entries()) {
    const user = office.getUser(workId);
    const date = (await listAttendedDates(office, user))[attendedDaysAgo - 1];
    if (!date) continue;
    office.clock.setTime(convertToInstant(date, time, SAMPLE_TIME_ZONE));
    const photos = await Promise.all(
      Array.from({ length: photoCount }, async (_value, index) =>
        user.call("uploadAttachment", {
          query: { name: `visit-${index + 1}.jpg` },
          body: await generatePicture({ seed: visitIndex * 3 + index })
        })
      )
    );
    await user.call("createCheckIn", {
      body: {
        id: randomUUID(),
        lat: SAMPLE_RULE.lat + 0.021,
        lng: SAMPLE_RULE.lng + visitIndex * 0.00713,
        address,
        note,
        photoUrls: photos.map(photo => photo.url)
      }
    });
  }
}
