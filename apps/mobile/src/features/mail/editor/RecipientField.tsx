import { MAX_MAIL_RECIPIENTS } from "@chancery/shared";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui";
import { PeopleField, useUsers } from "../../directory";
import { useFormatNames } from "../use-format-names";
import type { MailForm } from "./use-mail-editor";

interface RecipientFieldProps {
  form: MailForm;
  name: "toIds" | "ccIds";
  label: string;
}

/** Names any disabled recipients, whom a reply or an older draft can have. */
export function RecipientField({
  form: { control, setValue },
  name,
  label
}: RecipientFieldProps): ReactNode {
  const { t } = useTranslation();
  const formatNames = useFormatNames();
  const ids = useWatch({ control, name });
  const usersById = useUsers(ids);
  const disabledUsers = [...usersById.values()].filter(
    user => user.status === "disabled"
  );

  function removeDisabledUsers(): void {
    const activeIds = ids.filter(
      id => usersById.get(id)?.status !== "disabled"
    );
    setValue(name, activeIds, { shouldValidate: true });
  }

  return (
    <>
      <PeopleField
        isMultiple
        control={control}
        name={name}
        label={label}
        placeholder={t("mail.choosePeople")}
        pickerOptions={{ maxCount: MAX_MAIL_RECIPIENTS }}
      />
      {disabledUsers.length > 0 && (
        <Banner
          tone="warning"
          message={t("mail.disabledRecipients", {
            names: formatNames(disabledUsers, disabledUsers.length)
          })}
          action={{ label: t("common.remove"), onPress: removeDisabledUsers }}
        />
      )}
    </>
  );
}
