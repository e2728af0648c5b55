import { addMonths } from "date-fns/addMonths";
import { parseISO } from "date-fns/parseISO";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { toLocalMonth, useFormatters } from "../../i18n";
import { IconButton, type IconButtonProps } from "./IconButton";
import { Text } from "./Text";

type StepAction = Pick<IconButtonProps, "label" | "onPress" | "isDisabled">;

interface PeriodSwitcherProps {
  title: string;
  previous: StepAction;
  next: StepAction;
}

export function PeriodSwitcher({
  title,
  previous,
  next
}: PeriodSwitcherProps): ReactNode {
  return (
    <View style={styles.switcher}>
      <IconButton icon={ChevronLeft} {...previous} />
      <Text
        role="heading"
        aria-live="polite"
        variant="pageTitle"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton icon={ChevronRight} {...next} />
    </View>
  );
}

/** Every month is `yyyy-MM`. */
interface MonthSwitcherProps {
  month: string;
  onChange: (month: string) => void;
}

export function MonthSwitcher({
  month,
  onChange
}: MonthSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const shiftMonth = (monthCount: number): void =>
    onChange(toLocalMonth(addMonths(parseISO(month), monthCount)));
  return (
    <PeriodSwitcher
      title={formatMonth(month)}
      previous={{
        label: t("common.previousMonth"),
        onPress: () => shiftMonth(-1)
      }}
      next={{
        label: t("common.nextMonth"),
        onPress: () => shiftMonth(1)
      }}
    />
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 }
});
