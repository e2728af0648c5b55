import { generateDocx, generateXlsx } from "./documents/office";
import { generatePdf } from "./documents/pdf";
import { FEATURED_WORK_IDS } from "./staff";

export interface SampleMail {
  /** Work IDs. */
  from: string;
  to: string[];
  cc?: string[];
  hoursAgo: number;
  body: string;
  files?: Record<string, () => Buffer | Promise<Buffer>>;
}

export interface SampleThread {
  subject: string;
  /** Oldest first; each answers the one before it. */
  mails: SampleMail[];
  isTrashed?: boolean;
}

const { staff, colleague, approver, admin } = FEATURED_WORK_IDS;
const EVERYONE = [staff, colleague, approver, admin, "0214", "0215", "0216"];

export const SAMPLE_THREADS: SampleThread[] = [
  {
    subject: "Car park resurfacing",
    isTrashed: true,
    mails: [
      {
        from: "0402",
        to: EVERYONE,
        hoursAgo: 290,
        body: "The north car park is closed for two days. Please use the Mill Street entrance."
      }
    ]
  },
  {
    subject: "Records management course: places available",
    mails: [
      {
        from: "0303",
        to: EVERYONE,
        hoursAgo: 196,
        body: "Dear colleagues,\n\nSix places remain on the half-day records management course. The programme is attached, and you can enrol at https://training.lakeside.example/records.\n\nJonas",
        files: {
          "Course programme.docx": () =>
            generateDocx([
              "Records management course",
              "09:00 Retention schedules",
              "10:30 Handling access requests"
            ])
        }
      }
    ]
  },
  {
    subject: "Footbridge repair estimate",
    mails: [
      {
        from: staff,
        to: ["0411"],
        cc: [approver],
        hoursAgo: 99,
        body: "Viktor,\n\nDoes the footbridge estimate include traffic management? I need to know before we close the capital forecast.\n\nAnna"
      },
      {
        from: "0411",
        to: [staff],
        cc: [approver],
        hoursAgo: 75.5,
        body: "It does: 18,400 for six weeks of lane closures. Lighting is not included."
      },
      { from: staff, to: ["0411"], hoursAgo: 74.8, body: "Received" }
    ]
  },
  {
    subject: "Priorities for the coming quarter",
    mails: [
      {
        from: admin,
        to: ["0002", "0201", "0401", "0501"],
        cc: [approver, staff],
        hoursAgo: 52.3,
        body: "Colleagues,\n\nOur three priorities are shorter permit waiting times, the bridge inspections and a balanced budget. Please send me one page each on where your division stands.\n\nMargaret"
      },
      {
        from: "0501",
        to: [admin],
        hoursAgo: 6.4,
        body: "The median wait for a permit is down from 19 days to 12. The full page follows tomorrow."
      }
    ]
  },
  {
    subject: "Printer framework contract",
    mails: [
      {
        from: "0231",
        to: [staff, approver],
        hoursAgo: 28.6,
        body: "The new framework contract is signed. Unit prices fall by 7%, so the supplies line can come down accordingly."
      }
    ]
  },
  {
    subject: "关于报送年度预算报告的通知",
    mails: [
      {
        from: "0002",
        to: [staff, colleague, approver],
        cc: [admin],
        hoursAgo: 4.2,
        body: "各位同事：\n\n请于周五前提交预算报告，填报要求见附件。如有疑问，请联系财务处张伟。\n\n周建国",
        files: {
          "预算填报要求.pdf": () =>
            generatePdf([
              "预算填报要求\n一、按项目列明全年支出。\n二、变动超过百分之五的须说明原因。"
            ])
        }
      }
    ]
  },
  {
    subject: "Quarterly budget review",
    mails: [
      {
        from: approver,
        to: [staff, colleague],
        cc: ["0201"],
        hoursAgo: 27.1,
        body: "Anna, Wei,\n\nPlease check the forecast for your divisions before the review, and flag any variance above 5%.\n\nGrace"
      },
      {
        from: staff,
        to: [approver, colleague],
        cc: ["0201"],
        hoursAgo: 24.7,
        body: "Roads is 6% over because of the footbridge. Everything else is within range."
      },
      {
        from: approver,
        to: [staff, colleague],
        cc: ["0201"],
        hoursAgo: 0.6,
        body: "Thank you. I have added the footbridge to the attached forecast.\n\nCould you both confirm the figures today? David wants to sign them off before the review.\n\nGrace",
        files: {
          "Quarterly forecast.xlsx": () =>
            generateXlsx([
              ["Division", "Budget", "Forecast"],
              ["Roads and Bridges", 1_250_000, 1_325_000],
              ["Parks", 480_000, 471_500],
              ["Citizen Services", 620_000, 624_800]
            ])
        }
      }
    ]
  }
];
