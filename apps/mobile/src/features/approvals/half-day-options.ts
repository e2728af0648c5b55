import { leaveHalfSchema, type HalfDay } from "@chancery/shared";
import type { TFunction } from "i18next";

export function listHalfDayOptions(
  t: TFunction
): { value: HalfDay["half"]; label: string }[] {
  return leaveHalfSchema.options.map(value => ({
    value,
    label: t(`approvals.leave.halves.${value}`)
  }));
}
