import { createUserInputSchema } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, useSchemaForm } from "../../../components/form";
import { useToast } from "../../../components/ui";
import { useCurrentUser } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { UnitField } from "../../directory";
import { MemberFields } from "../MemberFields";
import { useOrganizationMutation } from "../use-organization-mutation";

export function AdminAddMemberScreen({
  navigation,
  route
}: StackScreenProps<"AdminAddMember">): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const withinUnitId = useCurrentUser().unitId;
  const createUser = useOrganizationMutation("createUser");
  const form = useSchemaForm({
    schema: createUserInputSchema,
    defaultValues: {
      name: "",
      workId: "",
      email: "",
      unitId: route.params.unitId,
      title: "",
      phone: "",
      role: "staff"
    },
    onSubmit: async body => {
      await createUser.mutateAsync({ body });
      showToast(t("admin.member.invitationSent", { email: body.email }));
      navigation.goBack();
    }
  });
  return (
    <FormScreen
      form={form}
      title={t("admin.addMember")}
      submitLabel={t("admin.member.addAndInvite")}
    >
      <MemberFields
        control={form.control}
        isActivated={false}
        unitField={
          <UnitField
            control={form.control}
            name="unitId"
            label={t("admin.fields.unit")}
            pickerOptions={{ withinUnitId }}
          />
        }
      />
    </FormScreen>
  );
}
