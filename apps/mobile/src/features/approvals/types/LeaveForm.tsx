import {
  countLeave,
  getLocalYear,
  leaveKindSchema,
  type DayHalf,
  type LeaveCount,
  type LeaveKind,
  type LeaveSpan,
  type ParsedForms,
  type RequestMeasures,
  type SubmittedForms
} from "@chancery/shared";
import TreePalm from "lucide-react-native/icons/tree-palm";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  DateField,
  FieldRow,
  SelectField,
  TextField
} from "../../../components/form";
import { Card } from "../../../components/ui";
import { joinParts } from "../../../i18n";
import { useFormData, type RequestFormProps } from "../form/form-values";
import { useEndDateSync } from "../form/use-end-date-sync";
import { listHalfDayOptions } from "../half-day-options";
import { useOwnLeaveLedger } from "../use-leave-ledger";
import { LeaveCountSummary } from "./LeaveCountSummary";
import type { RequestTypeView } from "./request-type-view";

type LeaveValues = LeaveSpan & { kind: LeaveKind; reason: string };

/** Null until both dates are picked and the calendar has loaded. */
function useLeaveCount(props: RequestFormProps): LeaveCount | null {
  const values = useFormData<LeaveValues>(props);
  const ledger = useOwnLeaveLedger().data;
  if (!ledger || !values.startDate || !values.endDate) return null;
  return countLeave(() => ledger.calendar, values);
}

function useLeaveMeasures(props: RequestFormProps): RequestMeasures {
  const count = useLeaveCount(props);
  return count?.error === null ? { days: count.days } : {};
}

function LeaveFields(props: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, clearErrors } = props.form;
  const { kind, startDate, startHalf, endDate, endHalf } =
    useFormData<LeaveValues>(props);
  const ledger = useOwnLeaveLedger().data;
  const count = useLeaveCount(props);
  const earliestDate = ledger && `${getLocalYear(ledger.today) - 1}-01-01`;
  const halfOptions = listHalfDayOptions(t);
  useEndDateSync(props, startDate, "formData.endDate");
  // An error on either date describes the whole period, so any change to the period outdates it.
  useEffect(
    () => clearErrors(["formData.startDate", "formData.endDate"]),
    [clearErrors, kind, startDate, startHalf, endDate, endHalf]
  );

  return (
    <Card>
      <SelectField
        control={control}
        name="formData.kind"
        label={t("approvals.leave.kind")}
        options={leaveKindSchema.options.map(value => ({
          value,
          label: t(`approvals.leave.kinds.${value}`)
        }))}
      />
      <FieldRow hasDates>
        <DateField
          control={control}
          name="formData.startDate"
          label={t("approvals.firstDay")}
          minimumDate={earliestDate}
        />
        <SelectField
          control={control}
          name="formData.startHalf"
          label={t("approvals.leave.from")}
          options={halfOptions}
        />
      </FieldRow>
      <FieldRow hasDates>
        <DateField
          control={control}
          name="formData.endDate"
          label={t("approvals.lastDay")}
          minimumDate={startDate || earliestDate}
        />
        <SelectField
          control={control}
          name="formData.endHalf"
          label={t("approvals.leave.through")}
          options={halfOptions}
        />
      </FieldRow>
      {ledger && (
        <LeaveCountSummary ledger={ledger} kind={kind} count={count} />
      )}
      <TextField
        multiline
        control={control}
        name="formData.reason"
        label={t("approvals.reason")}
        placeholder={t("approvals.form.optional")}
      />
    </Card>
  );
}

export const leaveView: RequestTypeView<
  ParsedForms["leave"],
  SubmittedForms["leave"]
> = {
  icon: TreePalm,
  color: "green",
  createDefaultValues: (): LeaveValues => ({
    kind: "annual",
    startDate: "",
    startHalf: "morning",
    endDate: "",
    endHalf: "afternoon",
    reason: ""
  }),
  Fields: LeaveFields,
  useMeasures: useLeaveMeasures,
  summarizeForm: ({ kind, days, startDate, endDate }, localizer) => ({
    headline: joinParts(
      localizer.t(`approvals.leave.kinds.${kind}`),
      days !== undefined && localizer.t("approvals.days", { count: days })
    ),
    caption:
      startDate && endDate ? localizer.formatDateRange(startDate, endDate) : ""
  }),
  listDetails(form, { t, formatDateWithWeekday }) {
    const formatHalfDay = (date: string, half: DayHalf): string =>
      t(`approvals.leave.dateWithHalf.${half}`, {
        date: formatDateWithWeekday(date)
      });
    return [
      {
        label: t("approvals.leave.from"),
        value: formatHalfDay(form.startDate, form.startHalf)
      },
      {
        label: t("approvals.leave.through"),
        value: formatHalfDay(form.endDate, form.endHalf)
      },
      { label: t("approvals.reason"), value: form.reason }
    ];
  }
};
