import {
  roleSchema,
  type createUserInputSchema,
  type CreateUserInput
} from "@chancery/shared";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { SelectField, TextField } from "../../components/form";
import { Card } from "../../components/ui";

interface MemberFieldsProps {
  control: Control<
    z.input<typeof createUserInputSchema>,
    unknown,
    CreateUserInput
  >;
  isActivated: boolean;
  unitField?: ReactNode;
}

export function MemberFields({
  control,
  isActivated,
  unitField
}: MemberFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t("admin.fields.name")}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="workId"
          label={t("admin.fields.workId")}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="email"
          label={t("admin.fields.email")}
          hint={t(
            isActivated
              ? "admin.member.emailChangeHint"
              : "admin.member.invitationHint"
          )}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Card>
        {unitField}
        <TextField
          control={control}
          name="title"
          label={t("admin.fields.title")}
          placeholder={t("admin.optional")}
        />
        <TextField
          control={control}
          name="phone"
          label={t("admin.fields.phone")}
          placeholder={t("admin.optional")}
          inputMode="tel"
        />
        <SelectField
          control={control}
          name="role"
          label={t("admin.fields.role")}
          options={roleSchema.options.map(role => ({
            value: role,
            label: t(`admin.roles.${role}`),
            description: t(`admin.roleHints.${role}`)
          }))}
        />
      </Card>
    </>
  );
}
