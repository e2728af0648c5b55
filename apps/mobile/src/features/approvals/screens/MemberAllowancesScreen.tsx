import { computeLeaveBalance, type LeaveBalance } from "@chancery/shared";
import type { TFunction } from "i18next";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView, Screen } from "../../../components/ui";
import { useApiMutation, useApiQuery } from "../../../hooks";
import { joinParts } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import { useUser } from "../../directory";
import {
  AllowanceEditor,
  YearSwitcher,
  type AllowanceRow
} from "../admin/AllowanceEditor";
import { describeLeaveUsage } from "../list/LeaveBalanceCard";

function buildRow(t: TFunction, balance: LeaveBalance): AllowanceRow {
  const { allowedDays, remainingDays } = balance;
  return {
    days: allowedDays,
    subtitle: joinParts(
      describeLeaveUsage(t, balance),
      remainingDays !== null &&
        t("approvals.leave.daysLeft", { count: remainingDays })
    )
  };
}

export function MemberAllowancesScreen({
  route
}: StackScreenProps<"MemberAllowances">): ReactNode {
  const { t } = useTranslation();
  const { userId } = route.params;
  const params = { id: userId };
  const member = useUser(userId);
  const [year, setYear] = useState(new Date().getFullYear());
  const query = useApiQuery("getLeaveLedger", { params });
  const setAllowance = useApiMutation("setLeaveAllowance");
  return (
    <Screen
      isScrollable
      title={t("approvals.allowances.title")}
      subtitle={member?.name}
    >
      <YearSwitcher year={year} onChange={setYear} />
      <QueryView query={query}>
        {ledger => (
          <AllowanceEditor
            year={year}
            footnote={t("approvals.allowances.memberFootnote")}
            getRow={kind =>
              buildRow(t, computeLeaveBalance(ledger, kind, year))
            }
            onSave={body => setAllowance.mutateAsync({ params, body })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
