import { randomUUID } from "node:crypto";
import { convertToInstant } from "@chancery/server/time_zones";
import type { WorkLogContent } from "@chancery/shared";
import { listAttendedDates, SAMPLE_TIME_ZONE } from "./attendance";
import type { SampleOffice } from "./sample_office";
import { FEATURED_WORK_IDS } from "./staff";

const { staff, colleague, approver, admin } = FEATURED_WORK_IDS;

interface SampleWorkLog extends Pick<
  WorkLogContent,
  "period" | "done" | "planned"
> {
  issues?: string;
  authorWorkId: string;
  attendedDaysAgo: number;
  recipientWorkIds: string[];
  readerWorkIds: string[];
}

const WORK_LOGS: SampleWorkLog[] = [
  {
    authorWorkId: staff,
    attendedDaysAgo: 1,
    period: "day",
    recipientWorkIds: [approver, colleague],
    readerWorkIds: [colleague],
    done: "Reconciled the Parks capital ledger with Accounts.\nDrafted the briefing for the budget hearing.",
    planned: "Go through the library's request line by line.",
    issues: "Roads and Bridges has not sent its revised forecast."
  },
  {
    authorWorkId: staff,
    attendedDaysAgo: 2,
    period: "day",
    recipientWorkIds: [],
    readerWorkIds: [],
    done: "Visited the North Bridge works to check the second payment claim.",
    planned: ""
  },
  {
    authorWorkId: staff,
    attendedDaysAgo: 5,
    period: "week",
    recipientWorkIds: [approver],
    readerWorkIds: [approver],
    done: "Reviewed 14 of the 19 unit budget requests.\nAgreed the staffing assumptions with Human Resources.",
    planned: "Finish the remaining five and circulate the summary table."
  },
  {
    authorWorkId: colleague,
    attendedDaysAgo: 1,
    period: "day",
    recipientWorkIds: [approver, staff],
    readerWorkIds: [],
    done: "完成三个项目的绩效目标初审，整理评审会意见。",
    planned: "与采购科核对明年的合同续签金额。",
    issues: "两个项目缺少立项批复，需要主管部门补充。"
  },
  {
    authorWorkId: "0214",
    attendedDaysAgo: 3,
    period: "week",
    recipientWorkIds: [approver, staff],
    readerWorkIds: [approver, staff],
    done: "Updated the grants tracker and closed six finished projects.",
    planned: "Prepare the quarterly variance report."
  },
  {
    authorWorkId: approver,
    attendedDaysAgo: 4,
    period: "month",
    recipientWorkIds: ["0201", admin],
    readerWorkIds: ["0201"],
    done: "Issued the budget guidelines and held review meetings with every department.",
    planned: "Submit the consolidated draft to the Director General.",
    issues:
      "Requests exceed the ceiling by 4%. We need a decision on priorities."
  }
];

export async function loadSampleWorkLogs(office: SampleOffice): Promise<void> {
  for (const {
    authorWorkId,
    attendedDaysAgo,
    recipientWorkIds,
    readerWorkIds,
    ...content
  } of WORK_LOGS) {
    const author = office.getUser(authorWorkId);
    const date = (await listAttendedDates(office, author))[attendedDaysAgo - 1];
    if (!date) continue;
    office.clock.setTime(convertToInstant(date, "17:45", SAMPLE_TIME_ZONE));
    const params = { id: randomUUID() };
    const recipientIds = recipientWorkIds.map(
      workId => office.getUser(workId).id
    );
    await author.call("saveWorkLog", {
      params,
      body: { ...content, date, recipientIds }
    });
    for (const workId of readerWorkIds) {
      await office.getUser(workId).call("markWorkLogRead", { params });
    }
  }
}
