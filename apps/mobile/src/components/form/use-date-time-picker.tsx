import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toLocalDate, toLocalTime, useLanguage } from "../../i18n";
import { usePlatform, type DateTimePickerProps } from "../../platform";
import { useTheme } from "../../styles";
import { Button, SheetPanel, useOverlay } from "../ui";

export interface DateTimePickerOptions extends Pick<
  DateTimePickerProps,
  "mode" | "minimumDate" | "maximumDate"
> {
  title: string;
  /** `yyyy-MM-dd` in date mode and `HH:mm` in time mode. Defaults to now. */
  value?: string | null;
}

function getInitialValue({
  mode,
  value,
  minimumDate,
  maximumDate
}: DateTimePickerOptions): string {
  if (mode === "time") return value || toLocalTime(new Date());
  const date = value || toLocalDate(new Date());
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

interface DateTimePickerPanelProps {
  options: DateTimePickerOptions;
  onClose: (value: string | null) => void;
}

function DateTimePickerPanel({
  options,
  onClose
}: DateTimePickerPanelProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker, dateTimePickerPresentation } =
    usePlatform().components;
  const { scheme, colors } = useTheme();
  const language = useLanguage();
  const [value, setValue] = useState(() => getInitialValue(options));
  const isDialog = dateTimePickerPresentation === "dialog";

  const picker = (
    <DateTimePicker
      mode={options.mode}
      value={value}
      minimumDate={options.minimumDate || undefined}
      maximumDate={options.maximumDate || undefined}
      accessibilityLabel={options.title}
      locale={language}
      colorScheme={scheme}
      accentColor={colors.accent}
      onChange={isDialog ? onClose : setValue}
      onDismiss={() => onClose(null)}
    />
  );
  if (isDialog) return picker;
  return (
    <SheetPanel isPadded title={options.title} hasOwnGestures>
      {picker}
      <Button label={t("common.done")} onPress={() => onClose(value)} />
    </SheetPanel>
  );
}

/** Returns a function that opens the system's picker and resolves with the choice, or with null. */
export function useDateTimePicker(): (
  options: DateTimePickerOptions
) => Promise<string | null> {
  const openOverlay = useOverlay();
  return options =>
    openOverlay<string>(close => (
      <DateTimePickerPanel options={options} onClose={close} />
    ));
}
