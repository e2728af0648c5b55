import { generateWav } from "./documents/audio";
import { generateDocx, generateXlsx } from "./documents/office";
import { generatePdf } from "./documents/pdf";
import { generatePicture } from "./documents/picture";
import { FEATURED_WORK_IDS } from "./staff";

const { staff, colleague, approver } = FEATURED_WORK_IDS;

export const DOCUMENT_TYPE = {
  name: "Document type",
  values: ["Notice", "Report", "Contract", "Minutes"]
};

export interface SampleFile {
  /** Folders and the file's name, joined by `/`. */
  path: string;
  /** The unit whose space holds the file. Without it, the uploader's My files. */
  unitPath?: string;
  uploaderWorkId: string;
  daysAgo: number;
  tags?: string[];
  documentType?: string;
  generateBytes: () => Buffer | Promise<Buffer>;
}

export function generateForecast(roadsAmount: number): Promise<Buffer> {
  return generateXlsx([
    ["Programme", "Approved", "Forecast"],
    ["Roads and bridges", 4_200_000, roadsAmount],
    ["Parks", 1_150_000, 1_090_000],
    ["Citizen services", 860_000, 905_000]
  ]);
}

export const SAMPLE_FILES: SampleFile[] = [
  {
    path: "Policies/Travel and expenses policy.pdf",
    unitPath: "",
    uploaderWorkId: "0101",
    daysAgo: 60,
    tags: ["policy", "travel"],
    documentType: "Notice",
    generateBytes: () =>
      generatePdf([
        "Travel and expenses policy\nBook travel only after the trip request is approved.\nTake the train for journeys under four hours.",
        "Claims\nSubmit a claim within 30 days, with a receipt for each item.\nEach unit's travel budget is reviewed every quarter."
      ])
  },
  {
    path: "Policies/关于做好年度预算编制工作的通知.pdf",
    unitPath: "",
    uploaderWorkId: "0002",
    daysAgo: 21,
    tags: ["预算"],
    documentType: "Notice",
    generateBytes: () =>
      generatePdf([
        "关于做好年度预算编制工作的通知\n各科室：\n请于周五前提交预算报告，并附项目绩效目标。\n新增项目须说明资金来源和实施计划。\n逾期未报的，按上年度基数核定。"
      ])
  },
  {
    path: "Reviews/Quarterly review.pdf",
    unitPath: "Finance/Budget",
    uploaderWorkId: approver,
    daysAgo: 9,
    tags: ["quarterly"],
    documentType: "Report",
    generateBytes: () =>
      generatePdf([
        "Quarterly review\nSpending is 2.1% below plan across the bureau.\nPermit fees are ahead of forecast for the third quarter running.",
        "Findings\nThe budget review found two programmes at risk.\nNorth Bridge repairs need a further 180,000.\nThe hotline contract ends before its replacement is ready.",
        "Recommendations\nMove the unspent parks allocation to bridge repairs.\nExtend the hotline contract by three months."
      ])
  },
  {
    path: "Reviews/Drafts/Savings options.pdf",
    unitPath: "Finance/Budget",
    uploaderWorkId: approver,
    daysAgo: 3,
    tags: ["draft"],
    documentType: "Report",
    generateBytes: () =>
      generatePdf([
        "Savings options (draft)\nShare one vehicle pool between Parks and Roads.\nDefer the archive move to next year's budget."
      ])
  },
  {
    path: "Team meeting minutes.docx",
    unitPath: "Finance/Budget",
    uploaderWorkId: colleague,
    daysAgo: 2,
    documentType: "Minutes",
    generateBytes: () =>
      generateDocx([
        "Team meeting minutes",
        "Anna will update the spending forecast before the budget hearing.",
        "张伟负责汇总各科室的预算报告。"
      ])
  },
  {
    path: "Contracts/North Bridge repair contract.pdf",
    unitPath: "Finance",
    uploaderWorkId: "0232",
    daysAgo: 30,
    tags: ["North Bridge"],
    documentType: "Contract",
    generateBytes: () =>
      generatePdf([
        "North Bridge repair contract\nThe contractor replaces both expansion joints.\nPayment follows inspection of each stage."
      ])
  },
  {
    path: "Spending forecast.xlsx",
    uploaderWorkId: staff,
    daysAgo: 8,
    tags: ["quarterly", "draft"],
    generateBytes: () => generateForecast(4_250_000)
  },
  {
    path: "Hearing briefing.pdf",
    uploaderWorkId: staff,
    daysAgo: 4,
    generateBytes: () =>
      generatePdf([
        "Hearing briefing\nThe budget hearing opens with capital projects.\nExpect questions on bridge repairs and permit fees."
      ])
  },
  {
    path: "Variance notes.docx",
    uploaderWorkId: staff,
    daysAgo: 2,
    generateBytes: () =>
      generateDocx([
        "Variance notes",
        "Roads and bridges is over plan because four bearings need replacing."
      ])
  },
  {
    path: "North Bridge deck.jpg",
    uploaderWorkId: staff,
    daysAgo: 3,
    tags: ["North Bridge"],
    generateBytes: () => generatePicture({ seed: 8 })
  },
  {
    path: "Training/Procurement law course.pdf",
    uploaderWorkId: staff,
    daysAgo: 20,
    generateBytes: () =>
      generatePdf([
        "Procurement law course\nTwo half days on tenders and framework contracts."
      ])
  },
  {
    path: "Site visits/Market Street.jpg",
    uploaderWorkId: staff,
    daysAgo: 12,
    generateBytes: () => generatePicture({ seed: 3 })
  },
  {
    path: "Site visits/Crossing signal.wav",
    uploaderWorkId: staff,
    daysAgo: 12,
    generateBytes: generateWav
  },
  {
    path: "Staffing plan.pdf",
    uploaderWorkId: approver,
    daysAgo: 5,
    tags: ["confidential"],
    generateBytes: () =>
      generatePdf([
        "Staffing plan\nThe team adds one analyst for capital programmes.\nGrant reporting moves to Accounts after the audit."
      ])
  },
  {
    path: "项目资料/绩效评价要点.txt",
    uploaderWorkId: colleague,
    daysAgo: 6,
    tags: ["预算"],
    generateBytes: () =>
      Buffer.from(
        "绩效评价要点\n\n一、预算执行率不低于百分之九十。\n二、项目产出须有验收记录。\n三、群众满意度以抽样调查为准。\n"
      )
  },
  {
    path: "Old checklist.txt",
    uploaderWorkId: staff,
    daysAgo: 40,
    generateBytes: () => Buffer.from("Collect returns\nCheck totals\n")
  }
];
