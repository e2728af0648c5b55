import {
  addLocalDays,
  getWorkLogDateRange,
  WORK_LOG_PERIODS,
  type WorkLogPeriod
} from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PeriodSwitcher, RowGroup, SegmentedTabs } from "../../components/ui";
import { toLocalDate } from "../../i18n";
import { spacing } from "../../styles";
import { useFormatPeriod } from "./period-display";

interface PeriodPickerProps extends WorkLogPeriod {
  onChangePeriod: (period: WorkLogPeriod["period"]) => void;
  onChangeDate: (date: string) => void;
}

export function PeriodPicker({
  period,
  date,
  onChangePeriod,
  onChangeDate
}: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const formatPeriod = useFormatPeriod();
  const { firstDate, lastDate } = getWorkLogDateRange({ period, date });
  return (
    <RowGroup>
      <SegmentedTabs
        tabs={WORK_LOG_PERIODS.map(value => ({
          value,
          label: t(`workLogs.periods.${value}`)
        }))}
        value={period}
        onChange={onChangePeriod}
      />
      <View style={styles.switcher}>
        <PeriodSwitcher
          title={formatPeriod({ period, date })}
          previous={{
            label: t(`workLogs.previous.${period}`),
            onPress: () => onChangeDate(addLocalDays(firstDate, -1))
          }}
          next={{
            label: t(`workLogs.next.${period}`),
            isDisabled: lastDate >= toLocalDate(new Date()),
            onPress: () => onChangeDate(addLocalDays(lastDate, 1))
          }}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ switcher: { padding: spacing.xs } });
