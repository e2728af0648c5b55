import {
  leaveAllowanceSchema,
  leaveKindSchema,
  type LeaveAllowance,
  type LeaveKind
} from "@chancery/shared";
import type { TFunction } from "i18next";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NumberField, useSchemaForm } from "../../../components/form";
import {
  Banner,
  Button,
  PeriodSwitcher,
  Row,
  RowGroup,
  Sheet,
  type RowProps
} from "../../../components/ui";

interface YearSwitcherProps {
  year: number;
  onChange: (year: number) => void;
}

/** Goes back as far as a ledger has usage: to last year. */
export function YearSwitcher({ year, onChange }: YearSwitcherProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PeriodSwitcher
      title={String(year)}
      previous={{
        label: t("approvals.allowances.previousYear"),
        isDisabled: year < new Date().getFullYear(),
        onPress: () => onChange(year - 1)
      }}
      next={{
        label: t("approvals.allowances.nextYear"),
        onPress: () => onChange(year + 1)
      }}
    />
  );
}

interface AllowanceSheetProps {
  allowance: LeaveAllowance;
  warning?: string;
  onSave: (allowance: LeaveAllowance) => Promise<unknown>;
  onClose: () => void;
}

function AllowanceSheet({
  allowance,
  warning,
  onSave,
  onClose
}: AllowanceSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: leaveAllowanceSchema,
    defaultValues: allowance,
    onSubmit: async values => {
      await onSave(values);
      onClose();
    }
  });
  return (
    <Sheet
      isPadded
      title={t(`approvals.leave.kinds.${allowance.kind}`)}
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={onClose}
    >
      {warning ? <Banner tone="warning" message={warning} /> : null}
      <NumberField
        control={form.control}
        name="days"
        label={t("approvals.allowances.daysFrom", { year: allowance.fromYear })}
        hint={t("approvals.allowances.hint")}
        placeholder={t("approvals.allowances.noLimit")}
      />
      <Button label={t("common.save")} onPress={form.submit} />
    </Sheet>
  );
}

export interface AllowanceRow extends Pick<RowProps, "subtitle" | "value"> {
  /** The value with which the editor opens. */
  days: number | null;
}

interface AllowanceEditorProps extends Pick<
  AllowanceSheetProps,
  "warning" | "onSave"
> {
  year: number;
  footnote: string;
  getRow: (kind: LeaveKind) => AllowanceRow;
}

/** One row for each kind of leave. A tap edits its allowance. */
export function AllowanceEditor({
  year,
  footnote,
  getRow,
  ...sheetProps
}: AllowanceEditorProps): ReactNode {
  const { t } = useTranslation();
  const [editedAllowance, setEditedAllowance] = useState<LeaveAllowance>();
  return (
    <>
      <RowGroup footnote={footnote}>
        {leaveKindSchema.options.map(kind => {
          const { days, ...rowProps } = getRow(kind);
          return (
            <Row
              key={kind}
              title={t(`approvals.leave.kinds.${kind}`)}
              value={formatAllowance(t, days)}
              onPress={() => setEditedAllowance({ kind, fromYear: year, days })}
              {...rowProps}
            />
          );
        })}
      </RowGroup>
      {editedAllowance && (
        <AllowanceSheet
          allowance={editedAllowance}
          onClose={() => setEditedAllowance(undefined)}
          {...sheetProps}
        />
      )}
    </>
  );
}

export function formatAllowance(t: TFunction, days: number | null): string {
  return days === null
    ? t("approvals.allowances.noLimit")
    : t("approvals.days", { count: days });
}
