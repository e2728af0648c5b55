import {
  earlyReturnInputSchema,
  type ApprovalRequest,
  type ReturnDates
} from "@chancery/shared";
import CalendarMinus from "lucide-react-native/icons/calendar-minus";
import { useEffect, useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  DateField,
  SelectField,
  useSchemaForm
} from "../../../components/form";
import { Button, Sheet, Text } from "../../../components/ui";
import { useApiMutation } from "../../../hooks";
import { listHalfDayOptions } from "../half-day-options";
import { useCacheRequest } from "../use-cache-request";

interface EndEarlyProps {
  request: ApprovalRequest;
  returnDates: ReturnDates;
}

function EarlyReturnSheet({
  request,
  returnDates,
  onClose
}: EndEarlyProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const mutation = useApiMutation("shortenApprovalRequest", {
    invalidates: ["attendance"],
    onSuccess: useCacheRequest()
  });
  const form = useSchemaForm({
    schema: earlyReturnInputSchema,
    defaultValues: { date: "", half: "morning" },
    onSubmit: async body => {
      await mutation.mutateAsync({ params: { id: request.id }, body });
      onClose();
    }
  });
  const { control, clearErrors } = form;
  const half = useWatch({ control, name: "half" });
  // An error under the date describes the half-day, so another half outdates it.
  useEffect(() => clearErrors("date"), [clearErrors, half]);

  return (
    <Sheet isPadded title={t("approvals.earlyReturn.title")} onClose={onClose}>
      <Text color="textSecondary">
        {t("approvals.earlyReturn.explanation")}
      </Text>
      <DateField
        control={control}
        name="date"
        label={t("approvals.earlyReturn.date")}
        minimumDate={returnDates.first}
        maximumDate={returnDates.last}
      />
      {request.type === "leave" && (
        <SelectField
          control={control}
          name="half"
          label={t("approvals.earlyReturn.half")}
          options={listHalfDayOptions(t)}
        />
      )}
      <Button
        label={t("approvals.earlyReturn.confirm")}
        onPress={form.submit}
      />
    </Sheet>
  );
}

export function EndEarlyButton(props: EndEarlyProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={CalendarMinus}
        label={t("approvals.earlyReturn.title")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EarlyReturnSheet {...props} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
