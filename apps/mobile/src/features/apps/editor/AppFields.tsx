import type { AppInput } from "@chancery/shared";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SwitchField, TextField } from "../../../components/form";
import { Card, RowGroup } from "../../../components/ui";
import { useCurrentUser } from "../../../hooks";
import { UnitField } from "../../directory";
import { IconField } from "./IconField";

interface AppFieldsProps {
  control: Control<AppInput, unknown, AppInput>;
}

export function AppFields({ control }: AppFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { unitId } = useCurrentUser();
  return (
    <>
      <Card>
        <TextField control={control} name="name" label={t("apps.form.name")} />
        <TextField
          control={control}
          name="entryUrl"
          label={t("apps.form.entryUrl")}
          hint={t("apps.form.entryUrlHint")}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <UnitField
          isMultiple
          control={control}
          name="allowedUnitIds"
          label={t("apps.form.allowedUnits")}
          hint={t("apps.form.allowedUnitsHint")}
          pickerOptions={{ withinUnitId: unitId }}
        />
        <IconField
          control={control}
          name="iconUrl"
          label={t("apps.form.icon")}
        />
      </Card>
      <RowGroup footnote={t("apps.form.privacyNote")}>
        <SwitchField
          control={control}
          name="enabled"
          label={t("apps.form.enabled")}
          hint={t("apps.form.enabledHint")}
        />
      </RowGroup>
    </>
  );
}
