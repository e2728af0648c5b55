import { hasRequestMeasure, type RequestType } from "@chancery/shared";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldRow, NumberField, SelectField } from "../../../components/form";
import { Card, IconButton } from "../../../components/ui";
import { PeopleField, UnitField } from "../../directory";
import { CardHeading } from "../CardHeading";
import {
  STEP_SOURCES,
  type ChainFormOutput,
  type ChainFormValues
} from "./chain-form";

const THRESHOLDS = [
  { measure: "amount", field: "aboveAmount" },
  { measure: "days", field: "aboveDays" }
] as const;

interface ChainStepCardProps {
  control: Control<ChainFormValues, unknown, ChainFormOutput>;
  type: RequestType;
  index: number;
  onMoveUp: () => void;
  onRemove: () => void;
}

export function ChainStepCard({
  control,
  type,
  index,
  onMoveUp,
  onRemove
}: ChainStepCardProps): ReactNode {
  const { t } = useTranslation();
  const path = `steps.${index}` as const;
  const source = useWatch({ control, name: `${path}.source` });
  const title = t("approvals.stepNumber", { number: index + 1 });
  const thresholds = THRESHOLDS.filter(({ measure }) =>
    hasRequestMeasure(type, measure)
  );
  return (
    <Card>
      <CardHeading title={title} onRemove={onRemove}>
        {index > 0 && (
          <IconButton
            icon={ArrowUp}
            color="textSecondary"
            label={t("approvals.chains.moveUp", { name: title })}
            onPress={onMoveUp}
          />
        )}
      </CardHeading>
      <SelectField
        control={control}
        name={`${path}.source`}
        label={t("approvals.chains.decidedBy")}
        options={STEP_SOURCES.map(value => ({
          value,
          label: t(`approvals.chains.sources.${value}`)
        }))}
      />
      {source === "person" && (
        <PeopleField
          control={control}
          name={`${path}.approverId`}
          label={t("approvals.chains.person")}
          pickerOptions={{ minimumRole: "approver" }}
        />
      )}
      {source === "unit" && (
        <UnitField
          control={control}
          name={`${path}.headOfUnitId`}
          label={t("approvals.chains.unit")}
        />
      )}
      {thresholds.length > 0 && (
        <FieldRow>
          {thresholds.map(({ field }) => (
            <NumberField
              key={field}
              control={control}
              name={`${path}.${field}`}
              label={t(`approvals.chains.${field}`)}
              placeholder={t("approvals.form.optional")}
            />
          ))}
        </FieldRow>
      )}
    </Card>
  );
}
