import {
  createFieldError,
  hasRequestMeasure,
  requestTypeSchema,
  type ApprovalChain,
  type ChainStep,
  type ChainStepInput,
  type List,
  type RequestType
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Queryable } from "../../db/database";
import {
  replaceChainSteps,
  selectEffectiveChainSteps,
  type ChainStepRow
} from "../../repository/approvals/chains";
import { insertAuditEvent } from "../../repository/audit/events";
import { lockOrganization, selectUnit } from "../../repository/directory/units";
import { requireAdministeredUnit } from "../admin/scope";
import { requireApprovers } from "./approvers";

function buildChain(type: RequestType, rows: ChainStepRow[]): ApprovalChain {
  const steps = rows.filter(row => row.type === type);
  const [firstStep] = steps;
  return {
    type,
    sourceUnit: firstStep
      ? { id: firstStep.unitId, name: firstStep.unitName }
      : null,
    steps: steps.map(step => ({
      approverId: step.approverId,
      approver: step.approver,
      headOfUnitId: step.headOfUnitId,
      headOfUnitName: step.headOfUnitName,
      headLevel: step.headLevel,
      aboveAmount: step.aboveAmount,
      aboveDays: step.aboveDays
    }))
  };
}

export async function listChains(
  { database }: ServerContext,
  actor: Actor,
  unitId: string
): Promise<List<ApprovalChain>> {
  await requireAdministeredUnit(database, actor, unitId);
  const rows = await selectEffectiveChainSteps(database, unitId);
  return {
    items: requestTypeSchema.options.map(type => buildChain(type, rows))
  };
}

async function validateStep(
  database: Queryable,
  type: RequestType,
  step: ChainStepInput,
  path: string
): Promise<void> {
  // A threshold on a measure that the type lacks would disable the step without anyone noticing.
  if (step.aboveAmount !== null && !hasRequestMeasure(type, "amount")) {
    throw createFieldError(`${path}.aboveAmount`, "threshold_not_applicable");
  }
  if (step.aboveDays !== null && !hasRequestMeasure(type, "days")) {
    throw createFieldError(`${path}.aboveDays`, "threshold_not_applicable");
  }
  if (step.approverId) {
    await requireApprovers(database, [step.approverId], `${path}.approverId`);
  }
  if (step.headOfUnitId && !(await selectUnit(database, step.headOfUnitId))) {
    throw createFieldError(`${path}.headOfUnitId`, "unknown_unit");
  }
}

/** For the audit log, which stores plain values. */
function describeStep(step: ChainStep): string {
  const { approver, headOfUnitName, headLevel, aboveAmount, aboveDays } = step;
  const head = headOfUnitName
    ? `Head of ${headOfUnitName}`
    : `Head, level ${headLevel}`;
  return [
    approver?.name ?? head,
    aboveAmount === null ? "" : ` (> ${aboveAmount})`,
    aboveDays === null ? "" : ` (> ${aboveDays} days)`
  ].join("");
}

export function setChain(
  context: ServerContext,
  actor: Actor,
  { id: unitId, type }: { id: string; type: RequestType },
  steps: ChainStepInput[]
): Promise<ApprovalChain> {
  return runInTransaction(context.database, async transaction => {
    await lockOrganization(transaction);
    await requireAdministeredUnit(transaction, actor, unitId);
    for (const [index, step] of steps.entries()) {
      await validateStep(transaction, type, step, `steps.${index}`);
    }

    await replaceChainSteps(transaction, unitId, type, steps);
    const chain = buildChain(
      type,
      await selectEffectiveChainSteps(transaction, unitId)
    );
    await insertAuditEvent(transaction, context.clock.now(), {
      action: "approval_chain_changed",
      actorId: actor.id,
      unitId,
      details: {
        type,
        steps:
          steps.length > 0 ? chain.steps.map(describeStep).join("; ") : null
      }
    });
    transaction.afterCommit(() =>
      context.hub.publishChange([actor.id], "approvals")
    );
    return chain;
  });
}
