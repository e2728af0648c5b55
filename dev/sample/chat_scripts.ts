import type { ReactionEmoji } from "@chancery/shared";
import { generateXlsx } from "./documents/office";
import { generatePdf } from "./documents/pdf";
import { generatePicture } from "./documents/picture";
import { FEATURED_WORK_IDS } from "./staff";

const {
  staff: ANNA,
  colleague: ZHANG,
  approver: GRACE,
  admin: MARGARET
} = FEATURED_WORK_IDS;

/** People are given by work ID. */
interface LineOptions {
  /** Sends this file, under the line's text as its name. */
  generateFile?: () => Promise<Buffer>;
  cardOf?: string;
  mentions?: string[];
  replyToIndex?: number;
  reactions?: [emoji: ReactionEmoji, workIds: string[]];
  isRecalled?: boolean;
}

export type ScriptLine = [
  minutesAgo: number,
  senderWorkId: string,
  text: string,
  options?: LineOptions
];

export interface ChatScript {
  /** A chat without a name is direct. */
  name?: string;
  /** The creator first. */
  workIds: [string, ...string[]];
  lines: ScriptLine[];
  /** How many of the last lines each member has not read. */
  unreadCounts?: Record<string, number>;
  pinnedBy?: string[];
}

function generateForecast(): Promise<Buffer> {
  return generateXlsx([
    ["Department", "Budget", "Forecast", "Variance"],
    ["Public Works", 4_200_000, 4_386_000, 186_000],
    ["Citizen Services", 1_650_000, 1_598_000, -52_000],
    ["Information Technology", 980_000, 974_500, -5500]
  ]);
}

function generateAgenda(): Promise<Buffer> {
  return generatePdf([
    "Heads of department: agenda\n1. Budget forecast\n2. Mill Road bridge repairs\n3. Front desk waiting times"
  ]);
}

export const CHAT_SCRIPTS: ChatScript[] = [
  {
    name: "Budget team",
    workIds: [GRACE, ANNA, ZHANG, "0214", "0215", "0216"],
    pinnedBy: [ANNA, GRACE],
    unreadCounts: { [ANNA]: 2, [ZHANG]: 1, "0215": 4, "0216": 6 },
    lines: [
      [
        1560,
        GRACE,
        "David needs the revised budget forecast before the heads' meeting. Where are we?"
      ],
      [
        1555,
        "0214",
        "Citizen Services and IT are in. Still waiting for Public Works."
      ],
      [
        1549,
        "0215",
        "Their bridge estimate changed after the inspection. Emma promised it by close of business."
      ],
      [95, ANNA, "Revised forecast.xlsx", { generateFile: generateForecast }],
      [
        94,
        ANNA,
        "All three are in now. Public Works is 186,000 over, the other two slightly under.",
        { reactions: ["👍", [GRACE, "0214", ZHANG]] }
      ],
      [
        71,
        ZHANG,
        "That is the new bearings. The contingency reserve can cover it.",
        { replyToIndex: 4 }
      ],
      [66, ANNA, "Thanks, I will add a note on that."],
      [
        12,
        GRACE,
        "@Anna Novak could you present the variance table? Ten minutes is plenty.",
        { mentions: [ANNA] }
      ],
      [8, "0214", "I have booked room 304 and the projector."]
    ]
  },
  {
    workIds: [ZHANG, ANNA],
    unreadCounts: { [ANNA]: 1 },
    lines: [
      [2950, ANNA, "Who handles the framework contracts in Procurement now?"],
      [2946, ZHANG, "", { cardOf: "0232" }],
      [
        2945,
        ZHANG,
        "刘洋 took them over from Seán. He usually answers within the hour."
      ],
      [2940, ANNA, "Perfect, 谢谢!", { reactions: ["😄", [ZHANG]] }],
      [41, ZHANG, "The reserve stands at 420,000.", { isRecalled: true }],
      [40, ZHANG, "For your note: the reserve stands at 240,000."],
      [37, ANNA, "Got it. That leaves 54,000 after the bridge."],
      [25, ZHANG, "Exactly. Shall we go through the slides together later?"]
    ]
  },
  {
    workIds: [GRACE, ANNA],
    unreadCounts: { [GRACE]: 1 },
    lines: [
      [
        1700,
        GRACE,
        "Your summary of the grants review was very clear. David read all of it."
      ],
      [1692, ANNA, "That is good to hear, thank you."],
      [
        180,
        ANNA,
        "May I join the procurement law course next month? It takes two half days."
      ]
    ]
  },
  {
    name: "财务处工作群",
    workIds: [
      "0201",
      GRACE,
      ANNA,
      ZHANG,
      "0202",
      "0216",
      "0221",
      "0222",
      "0224",
      "0232"
    ],
    pinnedBy: [ZHANG],
    unreadCounts: { [ANNA]: 3, [ZHANG]: 2, "0221": 5, "0202": 4 },
    lines: [
      [1620, ZHANG, "各位同事，请于周五前提交预算报告，模板已放在部门云盘。"],
      [
        1611,
        "0216",
        "收到，专项资金部分我来汇总。",
        { reactions: ["🙏", [ZHANG]] }
      ],
      [320, "0232", "跨年度的采购合同按签订日期还是付款日期填报？"],
      [311, ZHANG, "按付款日期，并在备注里写明合同总额。", { replyToIndex: 2 }],
      [140, "0222", "本月工资已核对完毕，差旅报销请尽量在月底前提交。"],
      [
        132,
        "0224",
        "@张伟 上周的三笔报销已经付款，请查收。",
        { mentions: [ZHANG] }
      ]
    ]
  },
  {
    name: "Mill Road bridge repairs",
    workIds: ["0402", "0411", "0412", "0414", "0215", ANNA, MARGARET],
    lines: [
      [
        4400,
        "0412",
        "Mill Road approach.jpg",
        { generateFile: generatePicture }
      ],
      [
        4398,
        "0412",
        "Inspection finished. The deck is sound, but four bearings need replacing."
      ],
      [
        4370,
        "0411",
        "We can do it with one lane open. About three weeks of night work."
      ],
      [
        4310,
        ANNA,
        "Please send me the estimate once you have it, so it makes this forecast."
      ],
      [
        1480,
        "0402",
        "Sent just now. Sorry for the wait!",
        { reactions: ["✅", [ANNA]] }
      ]
    ]
  },
  {
    name: "Heads of department",
    workIds: [
      MARGARET,
      "0002",
      "0101",
      "0102",
      "0201",
      "0301",
      "0401",
      "0501",
      "0601"
    ],
    pinnedBy: [MARGARET],
    unreadCounts: { [MARGARET]: 2, "0601": 3 },
    lines: [
      [400, "0102", "Agenda.pdf", { generateFile: generateAgenda }],
      [
        385,
        MARGARET,
        "Please read the papers beforehand. I would like to finish within the hour.",
        { reactions: ["👍", ["0101", "0201", "0501"]] }
      ],
      [
        210,
        "0501",
        "Average waiting time at the front desk is down from 19 minutes to 11."
      ],
      [
        55,
        "0002",
        "很好。请把具体做法整理一下，供其他窗口参考。",
        { replyToIndex: 2 }
      ]
    ]
  },
  {
    workIds: ["0102", MARGARET],
    unreadCounts: { [MARGARET]: 1 },
    lines: [
      [
        1500,
        MARGARET,
        "Could you find half an hour for the auditors next week?"
      ],
      [
        30,
        "0102",
        "They can come any morning. I will hold a slot once you confirm."
      ]
    ]
  },
  {
    workIds: ["0215", ANNA],
    lines: [
      [
        1410,
        "0215",
        "Could I borrow your variance template for the capital report?"
      ],
      [1402, ANNA, "Of course. It is in the Budget drive, under Reviews."],
      [1398, "0215", "Found it. That saves me an afternoon."]
    ]
  },
  {
    name: "Open day volunteers",
    workIds: ["0121", ANNA, "0122", "0303", "0511"],
    lines: [
      [
        2860,
        "0121",
        "We need two more people for the budget stand on the open day."
      ],
      [2835, ANNA, "Count me in for the morning."],
      [2820, "0511", "I can take the afternoon."]
    ]
  },
  {
    workIds: ["0221", ANNA],
    lines: [
      [2990, ANNA, "My North District claim is in, with both receipts."],
      [2975, "0221", "Thanks. It will go out with the next payment run."]
    ]
  },
  {
    workIds: ["0216", ANNA],
    lines: [[5800, "0216", "专项资金台账已更新，请查收。"]]
  },
  {
    workIds: [ANNA, "0604"],
    lines: [
      [7300, ANNA, "The third-floor scanner jams on anything double-sided."],
      [7240, "0604", "Replaced the roller. Try it now."],
      [7225, ANNA, "Forty pages without a jam. Thank you!"]
    ]
  },
  {
    workIds: ["0302", ZHANG],
    lines: [
      [
        3100,
        "0302",
        "张老师，新员工培训想请您讲一节预算编制，大约四十分钟，方便吗？"
      ],
      [3080, ZHANG, "没问题，时间定了告诉我。"]
    ]
  }
];
