import {
  convertFromMinorUnits,
  convertToMinorUnits,
  type ChainStep,
  type ChainStepInput,
  type RequestType,
  type UserSummary
} from "@chancery/shared";
import type { Queryable, Transaction } from "../../db/database";
import { buildUserSummarySql } from "../directory/users";
import { buildHeadsSql, CAN_APPROVE } from "./approvers";

export interface ChainStepRow extends ChainStep {
  type: RequestType;
  unitId: string;
  unitName: string;
  /**
   * Who holds the step unless `headLevel` is set. The head of the chain's unit replaces
   * a named person who can no longer approve.
   */
  assignee: UserSummary | null;
}

type StoredChainStep = Omit<ChainStepRow, "aboveAmount"> & {
  aboveMinorUnits: number | null;
};

const ASSIGNEE_ID = `coalesce(
  (SELECT id FROM users WHERE id = step.approver_id AND ${CAN_APPROVE}),
  (SELECT id FROM (${buildHeadsSql("coalesce(step.head_of_unit_id, step.unit_id)")} LIMIT 1) head))`;

/** For each request type, the steps of the unit's own chain or of its nearest ancestor's. */
export function selectEffectiveChainSteps(
  database: Queryable,
  unitId: string
): Promise<ChainStepRow[]> {
  return database.map(
    `WITH ranked AS (
       SELECT step.*, rank() OVER (PARTITION BY type ORDER BY array_position(path_ids, unit_id) DESC)
       FROM units JOIN approval_chain_steps step ON step.unit_id = ANY(path_ids) WHERE units.id = $(unitId)
     )
     SELECT type, unit_id, approver_id, head_of_unit_id, head_level, above_minor_units, above_days,
       (SELECT name FROM units WHERE id = step.unit_id) AS unit_name,
       (SELECT name FROM units WHERE id = step.head_of_unit_id) AS head_of_unit_name,
       ${buildUserSummarySql("step.approver_id")} AS approver, ${buildUserSummarySql(ASSIGNEE_ID)} AS assignee
     FROM ranked step WHERE rank = 1 ORDER BY step_order`,
    { unitId },
    ({ aboveMinorUnits, ...step }: StoredChainStep) => ({
      ...step,
      aboveAmount:
        aboveMinorUnits === null ? null : convertFromMinorUnits(aboveMinorUnits)
    })
  );
}

export async function replaceChainSteps(
  transaction: Transaction,
  unitId: string,
  type: RequestType,
  steps: ChainStepInput[]
): Promise<void> {
  const rows = steps.map(({ aboveAmount, ...step }, index) => ({
    ...step,
    order: index + 1,
    aboveMinorUnits:
      aboveAmount === null ? null : convertToMinorUnits(aboveAmount)
  }));
  await transaction.none(
    `DELETE FROM approval_chain_steps WHERE unit_id = $(unitId) AND type = $(type);
     INSERT INTO approval_chain_steps
       (unit_id, type, step_order, approver_id, head_of_unit_id, head_level, above_minor_units, above_days)
     SELECT $(unitId), $(type), * FROM jsonb_to_recordset($(rows:json)) AS step ("order" integer, "approverId" uuid,
       "headOfUnitId" uuid, "headLevel" integer, "aboveMinorUnits" bigint, "aboveDays" real)`,
    { unitId, type, rows }
  );
}

interface NamedStepFilter {
  approverId: string;
  /** Only chains of this unit and its descendants. */
  withinUnitId: string;
}

const IS_NAMED_STEP = `approver_id = $(approverId)
  AND unit_id IN (SELECT id FROM units WHERE path_ids @> ARRAY[$(withinUnitId)::uuid])`;

export function countNamedChainSteps(
  database: Queryable,
  filter: NamedStepFilter
): Promise<number> {
  return database.one(
    `SELECT count(*) FROM approval_chain_steps WHERE ${IS_NAMED_STEP}`,
    filter,
    (row: { count: number }) => row.count
  );
}

/** Returns the chain of each changed step. */
export function reassignNamedChainSteps(
  transaction: Transaction,
  filter: NamedStepFilter,
  successorId: string
): Promise<{ unitId: string; type: RequestType }[]> {
  return transaction.any(
    `UPDATE approval_chain_steps SET approver_id = $(successorId) WHERE ${IS_NAMED_STEP} RETURNING unit_id, type`,
    { ...filter, successorId }
  );
}
