import {
  computeLeaveBalance,
  getLocalYear,
  leaveKindSchema,
  type LeaveBalance
} from "@chancery/shared";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, ProgressBar, Text } from "../../../components/ui";
import { joinParts } from "../../../i18n";
import { spacing } from "../../../styles";
import { useOwnLeaveLedger } from "../use-leave-ledger";

export function describeLeaveUsage(
  t: TFunction,
  { takenDays, pendingDays }: LeaveBalance
): string {
  return joinParts(
    takenDays > 0 && t("approvals.leave.taken", { days: takenDays }),
    pendingDays > 0 && t("approvals.leave.pending", { days: pendingDays })
  );
}

function BalanceLine({
  label,
  balance
}: {
  label: string;
  balance: LeaveBalance;
}): ReactNode {
  const { t } = useTranslation();
  const { allowedDays, remainingDays } = balance;
  const hasLimit = allowedDays !== null && remainingDays !== null;
  return (
    <View style={styles.balance}>
      <View style={styles.line}>
        <Text variant="bodyStrong">{label}</Text>
        {hasLimit && (
          <Text variant="sectionTitle" color="accent">
            {t("approvals.leave.daysLeft", { count: remainingDays })}
          </Text>
        )}
      </View>
      {hasLimit && allowedDays > 0 && (
        <ProgressBar
          label={label}
          progress={Math.max(remainingDays, 0) / allowedDays}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {joinParts(
          hasLimit
            ? t("approvals.leave.allowed", { days: allowedDays })
            : t("approvals.allowances.noLimit"),
          describeLeaveUsage(t, balance)
        )}
      </Text>
    </View>
  );
}

/** This year's balance for each kind that has an allowance or has been used. */
export function LeaveBalanceCard(): ReactNode {
  const { t } = useTranslation();
  const ledger = useOwnLeaveLedger().data;
  if (!ledger) return null;

  const year = getLocalYear(ledger.today);
  const balances = leaveKindSchema.options
    .map(kind => ({ kind, ...computeLeaveBalance(ledger, kind, year) }))
    .filter(
      ({ allowedDays, takenDays, pendingDays }) =>
        allowedDays !== null || takenDays + pendingDays > 0
    );
  if (balances.length === 0) return null;
  return (
    <View style={styles.container}>
      <Card title={t("approvals.leave.balanceTitle", { year })}>
        {balances.map(({ kind, ...balance }) => (
          <BalanceLine
            key={kind}
            label={t(`approvals.leave.kinds.${kind}`)}
            balance={balance}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.gutter, paddingTop: spacing.sm },
  balance: { gap: spacing.xs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between"
  }
});
