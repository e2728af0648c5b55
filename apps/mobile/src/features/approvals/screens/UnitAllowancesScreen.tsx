import type { LeaveKind, UnitAllowances } from "@chancery/shared";
import type { TFunction } from "i18next";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView, Screen } from "../../../components/ui";
import { useApiMutation, useApiQuery } from "../../../hooks";
import { joinParts } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import { useUnit } from "../../directory";
import {
  AllowanceEditor,
  formatAllowance,
  YearSwitcher,
  type AllowanceRow
} from "../admin/AllowanceEditor";

function buildRow(
  t: TFunction,
  { items, exceptions }: UnitAllowances,
  kind: LeaveKind
): AllowanceRow {
  const tallies = exceptions
    .filter(exception => exception.kind === kind)
    .map(({ days, memberCount }) =>
      t("approvals.allowances.tally", {
        allowance: formatAllowance(t, days),
        count: memberCount
      })
    );
  return {
    days: items.find(allowance => allowance.kind === kind)?.days ?? null,
    subtitle: joinParts(...tallies)
  };
}

export function UnitAllowancesScreen({
  route
}: StackScreenProps<"UnitAllowances">): ReactNode {
  const { t } = useTranslation();
  const params = { id: route.params.unitId };
  const [year, setYear] = useState(new Date().getFullYear());
  const query = useApiQuery("listUnitLeaveAllowances", {
    params,
    query: { year }
  });
  const setAllowance = useApiMutation("setUnitLeaveAllowance");
  return (
    <Screen
      isScrollable
      title={t("approvals.allowances.title")}
      subtitle={useUnit(params.id)?.name}
    >
      <YearSwitcher year={year} onChange={setYear} />
      <QueryView query={query}>
        {allowances => (
          <AllowanceEditor
            year={year}
            footnote={t("approvals.allowances.unitFootnote")}
            warning={t("approvals.allowances.unitWarning")}
            getRow={kind => buildRow(t, allowances, kind)}
            onSave={body => setAllowance.mutateAsync({ params, body })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
