import {
  countTripDays,
  type RequestMeasures,
  type SubmittedForms
} from "@chancery/shared";
import Plane from "lucide-react-native/icons/plane";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  DateField,
  FieldRow,
  NumberField,
  TextField
} from "../../../components/form";
import { Card } from "../../../components/ui";
import { joinParts } from "../../../i18n";
import { useFormData, type RequestFormProps } from "../form/form-values";
import { TotalPanel } from "../form/TotalPanel";
import { useEndDateSync } from "../form/use-end-date-sync";
import type { RequestTypeView } from "./request-type-view";

type TripValues = {
  destination: string;
  start: string;
  end: string;
  purpose: string;
  estCost: number | null;
};

function useTripMeasures(props: RequestFormProps): Required<RequestMeasures> {
  const { start, end, estCost } = useFormData<TripValues>(props);
  return {
    amount: estCost || 0,
    days: start && end >= start ? countTripDays(start, end) : 0
  };
}

function TripFields(props: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  const { control } = props.form;
  const { start } = useFormData<TripValues>(props);
  const { days } = useTripMeasures(props);
  useEndDateSync(props, start, "formData.end");
  return (
    <Card>
      <TextField
        control={control}
        name="formData.destination"
        label={t("approvals.trip.destination")}
      />
      <FieldRow hasDates>
        <DateField
          control={control}
          name="formData.start"
          label={t("approvals.firstDay")}
        />
        <DateField
          control={control}
          name="formData.end"
          label={t("approvals.lastDay")}
          minimumDate={start}
        />
      </FieldRow>
      <TotalPanel
        label={t("approvals.trip.duration")}
        value={t("approvals.days", { count: days })}
      />
      <TextField
        multiline
        control={control}
        name="formData.purpose"
        label={t("approvals.trip.purpose")}
      />
      <NumberField
        control={control}
        name="formData.estCost"
        label={t("approvals.trip.estimatedCost")}
        placeholder="0.00"
      />
    </Card>
  );
}

export const tripView: RequestTypeView<SubmittedForms["trip"]> = {
  icon: Plane,
  color: "sky",
  createDefaultValues: (): TripValues => ({
    destination: "",
    start: "",
    end: "",
    purpose: "",
    estCost: null
  }),
  Fields: TripFields,
  useMeasures: useTripMeasures,
  summarizeForm: ({ destination, days, start, end }, localizer) => ({
    headline: joinParts(
      destination,
      localizer.t("approvals.days", { count: days })
    ),
    caption: localizer.formatDateRange(start, end)
  }),
  listDetails: (form, { t, formatDateWithWeekday, formatMoney }) => [
    {
      label: t("approvals.firstDay"),
      value: formatDateWithWeekday(form.start)
    },
    { label: t("approvals.lastDay"), value: formatDateWithWeekday(form.end) },
    { label: t("approvals.trip.purpose"), value: form.purpose },
    {
      label: t("approvals.trip.estimatedCost"),
      value: formatMoney(form.estCost)
    }
  ]
};
