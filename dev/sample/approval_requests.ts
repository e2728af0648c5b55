import type { ApprovalDecision, RequestFormData } from "@chancery/shared";
import { FEATURED_WORK_IDS } from "./staff";

export interface SampleExpenseItem {
  category: string;
  description: string;
  amount: number;
  date: string;
}

export type SampleRequest = {
  workId: string;
  hoursAgo: number;
  status?: "draft";
  decisions?: [ApprovalDecision, comment?: string][];
} & (
  | { type: "leave" | "trip" | "correction"; formData: RequestFormData }
  | { type: "expense"; items: SampleExpenseItem[] }
  | { type: "document"; title: string; note: string; text: string }
);

/** Returns the date that is `dayCount` days after this week's Monday. */
type DateLookup = (dayCount: number) => string;

function listFeaturedRequests(getDate: DateLookup): SampleRequest[] {
  const workId = FEATURED_WORK_IDS.staff;
  return [
    {
      workId,
      hoursAgo: 16 * 24,
      type: "trip",
      formData: {
        destination: "North District",
        start: getDate(-6),
        end: getDate(-5),
        purpose: "Check the district's year-end figures.",
        estCost: 700
      },
      decisions: [["approved"]]
    },
    {
      workId,
      hoursAgo: 13 * 24,
      type: "leave",
      formData: {
        kind: "annual",
        startDate: getDate(21),
        endDate: getDate(24),
        reason: "Visiting my parents."
      },
      decisions: [
        ["approved", "Ben will cover the monthly return."],
        ["approved"]
      ]
    },
    {
      workId,
      hoursAgo: 10 * 24,
      type: "expense",
      items: [
        {
          category: "supplies",
          description: "Binders for the hearing",
          amount: 92,
          date: getDate(-14)
        }
      ],
      decisions: [["approved"], ["approved"]]
    },
    {
      workId,
      hoursAgo: 8 * 24,
      type: "document",
      title: "Grants review summary",
      note: "For circulation to the heads of department.",
      text: "Eleven of twelve grants met their targets.\nOne is extended by six months.",
      decisions: [["approved", "Very clear."], ["approved"]]
    },
    {
      workId,
      hoursAgo: 6 * 24,
      type: "trip",
      formData: {
        destination: "Provincial capital",
        start: getDate(28),
        end: getDate(32),
        purpose: "Workshop on the new budget classification.",
        estCost: 4200
      },
      decisions: [
        ["approved"],
        [
          "rejected",
          "Only the first two days concern us. Please shorten the trip."
        ]
      ]
    },
    {
      workId,
      hoursAgo: 50,
      type: "expense",
      items: [
        {
          category: "transport",
          description: "Train to North District",
          amount: 186.5,
          date: getDate(-6)
        },
        {
          category: "lodging",
          description: "One night, Lakeview Inn",
          amount: 420,
          date: getDate(-5)
        }
      ],
      decisions: [["approved"]]
    },
    {
      workId,
      hoursAgo: 5,
      type: "leave",
      formData: {
        kind: "personal",
        startDate: getDate(10),
        startHalf: "afternoon",
        endDate: getDate(11),
        reason: "Moving house."
      }
    },
    {
      workId,
      hoursAgo: 3,
      type: "trip",
      status: "draft",
      formData: {
        destination: "East County",
        start: getDate(36),
        end: getDate(37),
        purpose: "Review of the flood works grant."
      }
    }
  ];
}

function listColleagueRequests(getDate: DateLookup): SampleRequest[] {
  return [
    {
      workId: FEATURED_WORK_IDS.colleague,
      hoursAgo: 27,
      type: "document",
      title: "关于编制下一年度部门预算的通知",
      note: "已按上次会议意见修改第二部分，请审阅后印发。",
      text: "各部门：\n请于月底前报送下一年度预算草案。\n项目支出须附绩效目标和测算依据。"
    },
    {
      workId: "0214",
      hoursAgo: 22,
      type: "expense",
      items: [
        {
          category: "training",
          description: "Public finance course",
          amount: 1280,
          date: getDate(-7)
        },
        {
          category: "transport",
          description: "Taxi from the station",
          amount: 46.8,
          date: getDate(-7)
        },
        {
          category: "meals",
          description: "Lunch on the course",
          amount: 58,
          date: getDate(-6)
        }
      ]
    },
    {
      workId: "0216",
      hoursAgo: 20,
      type: "correction",
      formData: {
        type: "in",
        date: getDate(-4),
        time: "08:30",
        reason: "早上直接去了审计局，未能及时打卡。"
      }
    },
    {
      workId: "0232",
      hoursAgo: 2,
      type: "trip",
      formData: {
        destination: "Harbour Industrial Park",
        start: getDate(8),
        end: getDate(10),
        purpose: "Factory acceptance test for the street lighting contract.",
        estCost: 1650
      }
    },
    {
      workId: "0215",
      hoursAgo: 74,
      type: "expense",
      items: [
        {
          category: "supplies",
          description: "Printing the capital programme",
          amount: 6840,
          date: getDate(-10)
        }
      ],
      decisions: [["approved"], ["approved", "Three quotations are on file."]]
    },
    {
      workId: "0301",
      hoursAgo: 8,
      type: "leave",
      formData: {
        kind: "annual",
        startDate: getDate(14),
        endDate: getDate(18),
        reason: "Family holiday."
      }
    }
  ];
}

export function listSampleRequests(getDate: DateLookup): SampleRequest[] {
  return [...listFeaturedRequests(getDate), ...listColleagueRequests(getDate)];
}
