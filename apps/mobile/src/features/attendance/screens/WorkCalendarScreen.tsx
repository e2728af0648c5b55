import { workCalendarSchema } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldRow, TimeField, useSchemaForm } from "../../../components/form";
import { Card, useToast } from "../../../components/ui";
import { useApiMutation } from "../../../hooks";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { DateExceptionsField, WeekdaysField } from "../settings/CalendarFields";
import {
  SettingFormScreen,
  SettingLoader,
  type SettingFormProps
} from "../settings/SettingFormScreen";
import { TimeZoneField } from "../settings/TimeZoneField";
import { useProposedCalendar } from "../settings/use-proposed-calendar";

function CalendarForm({ unitId, settings }: SettingFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const setCalendar = useApiMutation("setWorkCalendar", {
    invalidates: ["approvals"]
  });
  const form = useSchemaForm({
    schema: workCalendarSchema,
    defaultValues: useProposedCalendar(settings),
    onSubmit: async body => {
      await setCalendar.mutateAsync({ params: { id: unitId }, body });
      showToast(t("attendance.settings.saved"));
      navigation.goBack();
    }
  });
  const { control } = form;
  return (
    <SettingFormScreen
      kind="calendar"
      unitId={unitId}
      settings={settings}
      form={form}
    >
      <Card title={t("attendance.calendar.week")}>
        <TimeZoneField control={control} />
        <WeekdaysField control={control} />
        <FieldRow>
          <TimeField
            control={control}
            name="dayStart"
            label={t("attendance.rule.start")}
          />
          <TimeField
            control={control}
            name="dayEnd"
            label={t("attendance.rule.end")}
          />
        </FieldRow>
        <TimeField
          control={control}
          name="midday"
          label={t("attendance.calendar.midday")}
          hint={t("attendance.calendar.middayHint")}
        />
      </Card>
      <DateExceptionsField control={control} today={settings.today} />
    </SettingFormScreen>
  );
}

export function WorkCalendarScreen({
  route
}: StackScreenProps<"WorkCalendar">): ReactNode {
  return (
    <SettingLoader
      kind="calendar"
      unitId={route.params.unitId}
      form={CalendarForm}
    />
  );
}
