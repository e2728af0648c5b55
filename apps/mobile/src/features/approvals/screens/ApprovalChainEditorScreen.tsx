import { hasRequestMeasure, MAX_APPROVAL_STEPS } from "@chancery/shared";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, useSchemaForm } from "../../../components/form";
import { Banner, Button, Text, useToast } from "../../../components/ui";
import { useApiMutation } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { useUnit } from "../../directory";
import {
  chainFormSchema,
  createStepValues,
  getStepSource
} from "../admin/chain-form";
import { ChainStepCard } from "../admin/ChainStepCard";

export function ApprovalChainEditorScreen({
  navigation,
  route
}: StackScreenProps<"ApprovalChainEditor">): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { unitId, chain } = route.params;
  const { type, sourceUnit } = chain;
  const setChain = useApiMutation("setApprovalChain");
  const form = useSchemaForm({
    schema: chainFormSchema,
    defaultValues: {
      steps: chain.steps.map(step => ({ ...step, source: getStepSource(step) }))
    },
    onSubmit: async body => {
      await setChain.mutateAsync({ params: { id: unitId, type }, body });
      showToast(t("approvals.chains.saved"));
      navigation.goBack();
    }
  });
  const { fields, append, remove, swap } = useFieldArray({
    control: form.control,
    name: "steps"
  });
  const hasSteps = fields.length > 0;

  return (
    <FormScreen
      form={form}
      title={t(`approvals.types.${type}`)}
      subtitle={useUnit(unitId)?.name}
      submitLabel={t("common.save")}
    >
      {!hasSteps && <Banner message={t("approvals.chains.noSteps")} />}
      {hasSteps && sourceUnit && sourceUnit.id !== unitId && (
        <Banner
          message={t("approvals.chains.inheritedFrom", {
            unit: sourceUnit.name
          })}
        />
      )}
      {fields.map((field, index) => (
        <ChainStepCard
          key={field.id}
          control={form.control}
          type={type}
          index={index}
          onMoveUp={() => swap(index, index - 1)}
          onRemove={() => remove(index)}
        />
      ))}
      {hasSteps &&
        hasRequestMeasure(type, "amount") &&
        hasRequestMeasure(type, "days") && (
          <Text variant="caption" color="textSecondary" align="center">
            {t("approvals.chains.eitherThreshold")}
          </Text>
        )}
      {fields.length < MAX_APPROVAL_STEPS && (
        <Button
          isCompact
          variant="secondary"
          icon={Plus}
          label={t("approvals.chains.addStep")}
          onPress={() =>
            append(createStepValues(hasSteps ? "person" : "firstHead"), {
              shouldFocus: false
            })
          }
        />
      )}
    </FormScreen>
  );
}
