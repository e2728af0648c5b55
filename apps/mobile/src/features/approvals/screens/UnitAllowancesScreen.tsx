import type { AllowanceCount } from "@chancery/shared";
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

function buildRow(t: TFunction, allowances: AllowanceCount[]): AllowanceRow {
  const days = allowances[0]?.days ?? null;
  if (allowances.length <= 1) return { days };
  return {
    days,
    value: t("approvals.allowances.varies"),
    subtitle: joinParts(
      ...allowances.map(allowance =>
        t("approvals.allowances.tally", {
          allowance: formatAllowance(t, allowance.days),
          count: allowance.memberCount
        })
      )
    )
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
        {({ items }) => (
          <AllowanceEditor
            year={year}
            footnote={t("approvals.allowances.unitFootnote")}
            warning={t("approvals.allowances.unitWarning")}
            getRow={kind =>
              buildRow(
                t,
                items.filter(allowance => allowance.kind === kind)
              )
            }
            onSave={body => setAllowance.mutateAsync({ params, body })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
