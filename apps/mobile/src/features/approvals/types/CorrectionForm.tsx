import { punchCorrectionSchema, type PunchCorrection } from "@chancery/shared";
import ClockPlus from "lucide-react-native/icons/clock-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  DateField,
  FieldRow,
  SelectField,
  TextField,
  TimeField
} from "../../../components/form";
import { Card } from "../../../components/ui";
import type { RequestFormProps } from "../form/form-values";
import type { RequestTypeView } from "./request-type-view";

function CorrectionFields({ form: { control } }: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card footnote={t("approvals.correction.footnote")}>
      <SelectField
        control={control}
        name="formData.type"
        label={t("approvals.correction.punch")}
        options={punchCorrectionSchema.shape.type.options.map(value => ({
          value,
          label: t(`approvals.correction.punches.${value}`)
        }))}
      />
      <FieldRow hasDates>
        <DateField
          control={control}
          name="formData.date"
          label={t("approvals.date")}
        />
        <TimeField
          control={control}
          name="formData.time"
          label={t("approvals.correction.time")}
        />
      </FieldRow>
      <TextField
        multiline
        control={control}
        name="formData.reason"
        label={t("approvals.reason")}
      />
    </Card>
  );
}

export const correctionView: RequestTypeView<PunchCorrection> = {
  icon: ClockPlus,
  color: "coral",
  createDefaultValues: (): PunchCorrection => ({
    type: "in",
    date: "",
    time: "",
    reason: ""
  }),
  Fields: CorrectionFields,
  summarizeForm: ({ type, date, time }, { t, formatDateWithWeekday }) => ({
    headline: t(`approvals.correction.headline.${type}`, { time }),
    caption: formatDateWithWeekday(date)
  }),
  listDetails: ({ date, reason }, { t, formatDateWithWeekday }) => [
    { label: t("approvals.date"), value: formatDateWithWeekday(date) },
    { label: t("approvals.reason"), value: reason }
  ]
};
