import type { WorkCalendar } from "@chancery/shared";
import Globe from "lucide-react-native/icons/globe";
import { useState, type ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldFrame, PickerButton, useField } from "../../../components/form";
import {
  EmptyState,
  QueryView,
  RadioRow,
  SearchField,
  SheetPanel,
  useOverlay
} from "../../../components/ui";
import { useApiQuery } from "../../../hooks";
import { usePlatform } from "../../../platform";

const MAX_MATCH_COUNT = 20;

function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/_/g, " ");
}

interface TimeZonePanelProps {
  value: string;
  onSelect: (timeZone: string) => void;
}

function TimeZonePanel({ value, onSelect }: TimeZonePanelProps): ReactNode {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const [searchText, setSearchText] = useState("");
  const query = useApiQuery("listTimeZones");
  const term = formatTimeZone(searchText).trim().toLowerCase();

  function renderMatches(timeZones: string[]): ReactNode {
    const matches = term
      ? timeZones.filter(timeZone =>
          formatTimeZone(timeZone).toLowerCase().includes(term)
        )
      : [...new Set([value, device.getTimeZoneId(), "UTC"])];
    if (matches.length === 0) {
      return (
        <EmptyState
          icon={Globe}
          message={t("common.noMatches", { text: searchText })}
          action={{
            label: t("common.clearSearch"),
            onPress: () => setSearchText("")
          }}
        />
      );
    }
    return matches
      .slice(0, MAX_MATCH_COUNT)
      .map(timeZone => (
        <RadioRow
          key={timeZone}
          title={formatTimeZone(timeZone)}
          isChecked={timeZone === value}
          onSelect={() => onSelect(timeZone)}
        />
      ));
  }

  return (
    <SheetPanel title={t("attendance.calendar.timeZone")}>
      <SearchField
        label={t("attendance.calendar.searchTimeZones")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query}>{({ items }) => renderMatches(items)}</QueryView>
    </SheetPanel>
  );
}

export function TimeZoneField({
  control
}: {
  control: Control<WorkCalendar, unknown, WorkCalendar>;
}): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  const field = useField<string, WorkCalendar, WorkCalendar>({
    control,
    name: "timeZone"
  });
  const value = field.value ?? "";
  const label = t("attendance.calendar.timeZone");

  async function pickTimeZone(): Promise<void> {
    const timeZone = await openOverlay<string>(close => (
      <TimeZonePanel value={value} onSelect={close} />
    ));
    if (timeZone) field.onChange(timeZone);
  }

  return (
    <FieldFrame label={label} error={field.error}>
      <PickerButton
        label={label}
        icon={Globe}
        valueText={formatTimeZone(value)}
        isInvalid={field.error !== undefined}
        onPress={pickTimeZone}
      />
    </FieldFrame>
  );
}
