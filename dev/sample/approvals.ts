import { randomUUID } from "node:crypto";
import {
  addLocalDays,
  getFirstDateOfWeek,
  getWaitingStep,
  type ChainStepInput,
  type RequestFormData,
  type RequestType
} from "@chancery/shared";
import { subHours } from "date-fns/subHours";
import { uploadToDrive } from "../server/drive_caller";
import type { SignedInUser } from "../server/route_caller";
import {
  listSampleRequests,
  type SampleExpenseItem,
  type SampleRequest
} from "./approval_requests";
import { generatePdf } from "./documents/pdf";
import type { SampleOffice } from "./sample_office";
import { FEATURED_WORK_IDS } from "./staff";

const DECISION_INTERVAL_MS = 37 * 60_000;

async function loadChains({ getUser, getUnitId }: SampleOffice): Promise<void> {
  const deputyDirectorId = getUser("0002").id;
  const chains: [RequestType, Partial<ChainStepInput>[]][] = [
    ["leave", [{ headLevel: 1 }, { headLevel: 2, aboveDays: 1 }]],
    [
      "expense",
      [
        { headLevel: 1 },
        { headOfUnitId: getUnitId("Finance/Accounts") },
        { headOfUnitId: getUnitId(""), aboveAmount: 5000 }
      ]
    ],
    [
      "trip",
      [{ headLevel: 1 }, { approverId: deputyDirectorId, aboveDays: 3 }]
    ],
    ["document", [{ headLevel: 1 }, { headLevel: 2 }]]
  ];
  for (const [type, steps] of chains) {
    await getUser(FEATURED_WORK_IDS.admin).call("setApprovalChain", {
      params: { id: getUnitId(""), type },
      body: { steps }
    });
  }
}

async function loadAllowances({
  getUser,
  getUnitId,
  now
}: SampleOffice): Promise<void> {
  for (const [kind, days] of [
    ["annual", 15],
    ["personal", 5]
  ] as const) {
    await getUser(FEATURED_WORK_IDS.admin).call("setUnitLeaveAllowance", {
      params: { id: getUnitId("") },
      body: { kind, days, fromYear: now.getFullYear() - 1 }
    });
  }
}

async function attachReceipt(
  applicant: SignedInUser,
  item: SampleExpenseItem
): Promise<RequestFormData> {
  const { description, date, amount } = item;
  const { url } = await applicant.call("uploadAttachment", {
    query: { name: `Receipt ${date}.pdf` },
    body: await generatePdf([
      `Receipt\n${description}\nDate: ${date}\nPaid: ${amount.toFixed(2)}`
    ])
  });
  return { ...item, receiptUrl: url };
}

async function buildFormData(
  applicant: SignedInUser,
  sample: SampleRequest
): Promise<RequestFormData> {
  if (sample.type === "expense") {
    return {
      items: await Promise.all(
        sample.items.map(item => attachReceipt(applicant, item))
      )
    };
  }
  if (sample.type !== "document") return sample.formData;
  const { title, note, text } = sample;
  const file = await uploadToDrive(
    applicant,
    { name: `${title}.pdf` },
    await generatePdf([`${title}\n${text}`])
  );
  return { title, note, fileId: file.id };
}

async function loadRequest(
  { getUser, users, clock, now }: SampleOffice,
  sample: SampleRequest
): Promise<void> {
  const { type, status = "pending", decisions = [] } = sample;
  const applicant = getUser(sample.workId);
  const id = randomUUID();
  clock.setTime(subHours(now, sample.hoursAgo));
  let request = await applicant.call("saveApprovalRequest", {
    body: { id, type, status, formData: await buildFormData(applicant, sample) }
  });
  for (const [decision, comment] of decisions) {
    const approverId = getWaitingStep(request)?.approverId;
    const approver = users.find(user => user.id === approverId);
    // A holiday can shorten a leave below the threshold of its second step.
    if (!approver) return;
    clock.advanceTime(DECISION_INTERVAL_MS);
    request = await approver.call("decideApprovalRequest", {
      params: { id },
      body: { decision, comment }
    });
  }
}

export async function loadSampleApprovals(office: SampleOffice): Promise<void> {
  const approver = office.getUser(FEATURED_WORK_IDS.approver);
  const { today } = await approver.call("getLeaveLedger", {
    params: { id: approver.id }
  });
  await loadChains(office);
  await loadAllowances(office);
  await office.getUser("0231").call("setDelegation", {
    body: {
      deputyId: approver.id,
      startDate: today,
      endDate: addLocalDays(today, 7)
    }
  });
  const monday = getFirstDateOfWeek(today);
  for (const sample of listSampleRequests(dayCount =>
    addLocalDays(monday, dayCount)
  )) {
    await loadRequest(office, sample);
  }
}
