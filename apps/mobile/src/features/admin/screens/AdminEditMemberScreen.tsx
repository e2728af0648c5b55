import {
  createUserInputSchema,
  endsApprovalDuties,
  type UserSummary
} from "@chancery/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  FormScreen,
  pickChangedFields,
  useSchemaForm
} from "../../../components/form";
import { QueryView } from "../../../components/ui";
import { useApiQuery } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { DutyHandover } from "../DutyHandover";
import { MemberFields } from "../MemberFields";
import { useOrganizationMutation } from "../use-organization-mutation";

export function AdminEditMemberScreen({
  navigation,
  route
}: StackScreenProps<"AdminEditMember">): ReactNode {
  const { member } = route.params;
  const params = { id: member.id };
  const { t } = useTranslation();
  const [successor, setSuccessor] = useState<UserSummary>();
  const updateUser = useOrganizationMutation("updateUser");
  const form = useSchemaForm({
    schema: createUserInputSchema,
    defaultValues: member,
    onSubmit: async values => {
      const body = {
        ...pickChangedFields(values, member),
        successorId: successor?.id
      };
      await updateUser.mutateAsync({ params, body });
      navigation.goBack();
    }
  });
  const role = form.watch("role") ?? member.role;
  const isDemotion = endsApprovalDuties(member, { ...member, role });
  const handoverQuery = useApiQuery(
    "previewMemberHandover",
    isDemotion ? { params } : null,
    { isPersisted: false }
  );
  return (
    <FormScreen
      form={form}
      title={t("admin.member.edit")}
      submitLabel={t("common.save")}
    >
      <MemberFields control={form.control} isActivated={member.isActivated} />
      {isDemotion && (
        <QueryView query={handoverQuery}>
          {handover => (
            <DutyHandover
              memberId={member.id}
              handover={handover}
              successor={successor}
              onSuccessorChange={setSuccessor}
            />
          )}
        </QueryView>
      )}
    </FormScreen>
  );
}
