import { addLocalDays } from "@chancery/shared";
import { useTranslation } from "react-i18next";
import { useDateTimePicker } from "../../components/form";
import { useActionSheet } from "../../components/ui";
import { toLocalDate } from "../../i18n";
import type { AuditPeriod } from "./audit-filters";

const PRESET_DAY_COUNTS = [1, 7, 30];

/** Returns a function that offers recent periods and a custom one. */
export function usePeriodMenu(
  onChange: (period: AuditPeriod) => void
): () => void {
  const { t } = useTranslation();
  const showActionSheet = useActionSheet();
  const pickDate = useDateTimePicker();

  async function pickDates(maximumDate: string): Promise<void> {
    const firstDate = await pickDate({
      mode: "date",
      title: t("audit.filters.firstDay"),
      maximumDate
    });
    if (!firstDate) return;
    const lastDate = await pickDate({
      mode: "date",
      title: t("audit.filters.lastDay"),
      minimumDate: firstDate,
      maximumDate
    });
    if (lastDate) onChange({ firstDate, lastDate });
  }

  return () => {
    const today = toLocalDate(new Date());
    const presets = PRESET_DAY_COUNTS.map(days => ({
      label:
        days === 1 ? t("common.today") : t("audit.filters.lastDays", { days }),
      onPress: () =>
        onChange({ firstDate: addLocalDays(today, 1 - days), lastDate: today })
    }));
    showActionSheet({
      title: t("audit.filters.period"),
      actions: [
        ...presets,
        {
          label: t("audit.filters.chooseDates"),
          onPress: () => pickDates(today)
        }
      ]
    });
  };
}
