import { delegationInputSchema, type Delegations } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  DateField,
  FieldRow,
  FormScreen,
  useSchemaForm
} from "../../../components/form";
import {
  Card,
  QueryFallback,
  RowGroup,
  Screen,
  useToast
} from "../../../components/ui";
import { useApiMutation, useApiQuery, useCurrentUser } from "../../../hooks";
import { toLocalDate, useFormatters } from "../../../i18n";
import { useAppNavigation } from "../../../navigation";
import { PeopleField, PersonRow } from "../../directory";

function ReceivedDelegations({
  received
}: Pick<Delegations, "received">): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  if (received.length === 0) return null;
  return (
    <RowGroup title={t("approvals.deputy.received")}>
      {received.map(({ approver, startDate, endDate }) => (
        <PersonRow
          key={approver.id}
          person={approver}
          subtitle={formatDateRange(startDate, endDate)}
        />
      ))}
    </RowGroup>
  );
}

function DeputyForm({ granted, received }: Delegations): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const user = useCurrentUser();
  const setDelegation = useApiMutation("setDelegation");
  const removeDelegation = useApiMutation("removeDelegation", {
    onSuccess: () => showToast(t("approvals.deputy.removed"))
  });
  const form = useSchemaForm({
    schema: delegationInputSchema,
    defaultValues: {
      deputyId: granted?.deputy.id,
      startDate: granted?.startDate ?? toLocalDate(new Date()),
      endDate: granted?.endDate ?? ""
    },
    onSubmit: async body => {
      await setDelegation.mutateAsync({ body });
      showToast(t("approvals.deputy.saved"));
      navigation.goBack();
    }
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t("approvals.deputy.title")}
      submitLabel={t("common.save")}
      secondaryAction={
        granted
          ? {
              variant: "danger",
              label: t("common.remove"),
              onPress: () => removeDelegation.mutateAsync()
            }
          : undefined
      }
    >
      <Card footnote={t("approvals.deputy.explanation")}>
        <PeopleField
          control={control}
          name="deputyId"
          label={t("approvals.deputy.person")}
          pickerOptions={{ minimumRole: "approver", excludedIds: [user.id] }}
        />
        <FieldRow hasDates>
          <DateField
            control={control}
            name="startDate"
            label={t("approvals.firstDay")}
          />
          <DateField
            control={control}
            name="endDate"
            label={t("approvals.lastDay")}
            minimumDate={form.watch("startDate")}
          />
        </FieldRow>
      </Card>
      <ReceivedDelegations received={received} />
    </FormScreen>
  );
}

export function DeputyScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery("getDelegations");
  if (query.data) {
    return (
      <DeputyForm key={JSON.stringify(query.data.granted)} {...query.data} />
    );
  }
  return (
    <Screen isScrollable title={t("approvals.deputy.title")}>
      <QueryFallback query={query} />
    </Screen>
  );
}
