import {
  computeLeaveBalance,
  computeLeaveCharges,
  getLocalYear,
  type LeaveCount,
  type LeaveKind,
  type LeaveLedger
} from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Text } from "../../../components/ui";
import { TotalPanel } from "../form/TotalPanel";

interface LeaveCountSummaryProps {
  ledger: LeaveLedger;
  kind: LeaveKind;
  count: LeaveCount | null;
}

/** The working days picked, and their effect on each year's balance. */
export function LeaveCountSummary({
  ledger,
  kind,
  count
}: LeaveCountSummaryProps): ReactNode {
  const { t } = useTranslation();
  if (count?.error) {
    return <Banner tone="warning" message={t(`errors.${count.error}`)} />;
  }

  const currentYear = getLocalYear(ledger.today);
  const charges = count
    ? computeLeaveCharges(ledger, kind, count.halfDays)
    : [
        {
          ...computeLeaveBalance(ledger, kind, currentYear),
          year: currentYear,
          requestedDays: 0,
          exceedsBalance: false
        }
      ];
  return (
    <TotalPanel
      label={t("approvals.leave.workingDays")}
      value={t("approvals.days", { count: count?.days ?? 0 })}
    >
      {charges.map(({ year, remainingDays, requestedDays, exceedsBalance }) => {
        if (remainingDays === null) return null;
        const outcome = exceedsBalance ? "exceeded" : "afterRequest";
        return (
          <Text
            key={year}
            variant="caption"
            color={exceedsBalance ? "danger" : "text"}
          >
            {t(`approvals.leave.balance.${count ? outcome : "current"}`, {
              year,
              days: t("approvals.days", {
                count: exceedsBalance
                  ? requestedDays - remainingDays
                  : remainingDays - requestedDays
              })
            })}
          </Text>
        );
      })}
    </TotalPanel>
  );
}
