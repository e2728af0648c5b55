import {
  EVENT_VISIBILITIES,
  MAX_EVENT_ATTENDEES,
  REPEAT_RULES
} from "@chancery/shared";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  DateField,
  DateTimeField,
  FormScreen,
  SelectField,
  TextField
} from "../../../components/form";
import { Card } from "../../../components/ui";
import { useSession } from "../../../hooks";
import { PeopleField } from "../../directory";
import { describeReminder, useEventText } from "../event-text";
import { ReminderPermissionBanner } from "../reminders/ReminderPermissionBanner";
import { AvailabilityPanel } from "./AvailabilityPanel";
import { moveStart, type EventForm } from "./event-form";

const REMINDER_OPTIONS = [null, 0, 5, 10, 15, 30, 60, 120, 1440];
const SHORTEST_MONTH_DAYS = 28;

interface FormProps {
  form: EventForm;
}

export function EventFormScreen({
  form,
  title
}: FormProps & { title: string }): ReactNode {
  const { control } = form;
  const { t } = useTranslation();
  const { userId } = useSession();
  return (
    <FormScreen form={form} title={title} submitLabel={t("common.save")}>
      <Card>
        <TextField
          control={control}
          name="title"
          label={t("calendar.fields.title")}
        />
        <TextField
          control={control}
          name="location"
          label={t("calendar.fields.location")}
        />
      </Card>
      <TimeCard form={form} />
      <Card>
        <PeopleField
          isMultiple
          control={control}
          name="attendeeIds"
          label={t("calendar.fields.attendees")}
          placeholder={t("calendar.addAttendees")}
          pickerOptions={{
            maxCount: MAX_EVENT_ATTENDEES,
            excludedIds: [userId]
          }}
        />
        <AvailabilityPanel form={form} />
      </Card>
      <OptionsCard form={form} />
    </FormScreen>
  );
}

function TimeCard({ form }: FormProps): ReactNode {
  const { control } = form;
  const { t } = useTranslation();
  const { describeRule } = useEventText();
  const [start, rrule] = useWatch({ control, name: ["start", "rrule"] });
  const hasShortMonths =
    rrule === "monthly" && new Date(start).getDate() > SHORTEST_MONTH_DAYS;
  return (
    <Card>
      <DateTimeField
        control={control}
        name="start"
        label={t("calendar.fields.start")}
        onChange={newStart => moveStart(form, newStart)}
      />
      <DateTimeField
        control={control}
        name="end"
        label={t("calendar.fields.end")}
      />
      <SelectField
        control={control}
        name="rrule"
        label={t("calendar.fields.repeat")}
        hint={hasShortMonths ? t("calendar.shortMonthHint") : undefined}
        options={REPEAT_RULES.map(value => ({
          value,
          label: describeRule(value, start)
        }))}
      />
      {rrule !== "none" && (
        <DateField
          isClearable
          control={control}
          name="repeatUntil"
          label={t("calendar.fields.repeatUntil")}
          placeholder={t("calendar.noEndDate")}
        />
      )}
    </Card>
  );
}

function OptionsCard({ form: { control } }: FormProps): ReactNode {
  const { t } = useTranslation();
  const [reminderMin = null, visibility] = useWatch({
    control,
    name: ["reminderMin", "visibility"]
  });
  const reminderValues = [...new Set([...REMINDER_OPTIONS, reminderMin])];
  return (
    <Card>
      <SelectField
        control={control}
        name="reminderMin"
        label={t("calendar.fields.reminder")}
        options={reminderValues.map(value => ({
          value,
          label: describeReminder(t, value)
        }))}
      />
      {reminderMin !== null && <ReminderPermissionBanner />}
      <SelectField
        control={control}
        name="visibility"
        label={t("calendar.fields.visibility")}
        hint={t(`calendar.visibilityHints.${visibility}`)}
        options={EVENT_VISIBILITIES.map(value => ({
          value,
          label: t(`calendar.visibilities.${value}`),
          description: t(`calendar.visibilityHints.${value}`)
        }))}
      />
    </Card>
  );
}
