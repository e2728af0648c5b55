import { MAX_WORK_LOG_RECIPIENTS, WORK_LOG_SECTIONS } from "@chancery/shared";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormScreen,
  TextField,
  useDiscardDraftAction
} from "../../../components/form";
import { Card } from "../../../components/ui";
import { useCurrentUser } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { PeopleField } from "../../directory";
import { PeriodPicker } from "../PeriodPicker";
import { getDraftKey } from "../unsent-logs";
import { useWorkLogForm } from "../use-work-log-form";

export function WorkLogEditorScreen({
  route
}: StackScreenProps<"WorkLogEditor">): ReactNode {
  const { workLogId, content } = route.params;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const form = useWorkLogForm(workLogId, content);
  const discardAction = useDiscardDraftAction(getDraftKey(workLogId));
  const { control, setValue } = form;
  const [period, date] = useWatch({ control, name: ["period", "date"] });
  return (
    <FormScreen
      form={form}
      title={t(content ? "workLogs.editTitle" : "workLogs.newTitle")}
      actions={[discardAction]}
      submitLabel={t("common.submit")}
    >
      <PeriodPicker
        period={period}
        date={date}
        onChangePeriod={value => setValue("period", value)}
        onChangeDate={value => setValue("date", value)}
      />
      <Card>
        {WORK_LOG_SECTIONS.map(section => (
          <TextField
            key={section}
            control={control}
            name={section}
            multiline
            label={t(`workLogs.sections.${section}`)}
            placeholder={t(`workLogs.placeholders.${section}`)}
          />
        ))}
      </Card>
      <Card footnote={t("workLogs.visibility")}>
        <PeopleField
          control={control}
          name="recipientIds"
          isMultiple
          label={t("workLogs.shareWith")}
          pickerOptions={{
            maxCount: MAX_WORK_LOG_RECIPIENTS,
            excludedIds: [user.id]
          }}
        />
      </Card>
    </FormScreen>
  );
}
