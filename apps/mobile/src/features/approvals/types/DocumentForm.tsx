import {
  MAX_APPROVAL_STEPS,
  type DriveItem,
  type ParsedForms,
  type SubmittedForms
} from "@chancery/shared";
import FileText from "lucide-react-native/icons/file-text";
import FolderOpen from "lucide-react-native/icons/folder-open";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  FieldFrame,
  PickerButton,
  TextField,
  useField
} from "../../../components/form";
import { Card } from "../../../components/ui";
import { useApiQuery, useCurrentUser } from "../../../hooks";
import { PeopleField } from "../../directory";
import { useDriveFilePicker } from "../../drive";
import type { RequestFormProps, RequestFormValues } from "../form/form-values";
import type { RequestTypeView } from "./request-type-view";

function DriveFileField({ form }: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  const pickDriveFile = useDriveFilePicker();
  const [pickedItem, setPickedItem] = useState<DriveItem>();
  const field = useField<string, RequestFormValues, unknown>({
    control: form.control,
    name: "formData.fileId"
  });
  const query = useApiQuery(
    "getDriveItem",
    field.value ? { params: { id: field.value } } : null
  );
  const fileName =
    (query.data ?? pickedItem)?.name ?? t("approvals.document.chosenFile");
  const error =
    query.error?.status === 404 ? t("errors.not_found") : field.error;
  const label = t("approvals.document.file");

  async function chooseFile(): Promise<void> {
    const item = await pickDriveFile();
    if (!item) return;
    setPickedItem(item);
    field.onChange(item.id);
    if (!form.getValues("formData.title")) {
      form.setValue("formData.title", item.name.replace(/\.[^.]+$/, ""), {
        shouldValidate: true
      });
    }
  }

  return (
    <FieldFrame
      label={label}
      hint={t("approvals.document.fileHint")}
      error={error}
    >
      <PickerButton
        icon={FolderOpen}
        label={label}
        valueText={field.value ? fileName : undefined}
        placeholder={t("approvals.document.chooseFile")}
        isInvalid={error !== undefined}
        onPress={chooseFile}
      />
    </FieldFrame>
  );
}

function DocumentFields({ form }: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { control } = form;
  return (
    <Card>
      <DriveFileField form={form} />
      <TextField
        control={control}
        name="formData.title"
        label={t("approvals.document.title")}
      />
      <TextField
        multiline
        control={control}
        name="formData.note"
        label={t("approvals.document.note")}
        placeholder={t("approvals.form.optional")}
      />
      <PeopleField
        isMultiple
        control={control}
        name="formData.approverIds"
        label={t("approvals.document.approvers")}
        hint={t("approvals.document.approversHint")}
        pickerOptions={{
          minimumRole: "approver",
          excludedIds: [user.id],
          maxCount: MAX_APPROVAL_STEPS
        }}
      />
    </Card>
  );
}

export const documentView: RequestTypeView<
  ParsedForms["document"],
  SubmittedForms["document"]
> = {
  icon: FileText,
  color: "violet",
  createDefaultValues: (): ParsedForms["document"] => ({
    fileId: "",
    title: "",
    note: "",
    approverIds: []
  }),
  Fields: DocumentFields,
  summarizeForm: ({ title, note }) => ({
    headline: title,
    caption: note
  }),
  listDetails: ({ fileName, fileUrl, fileVersion, note }, { t }) => [
    {
      label: t("approvals.document.version", { number: fileVersion }),
      value: fileName,
      fileUrl
    },
    { label: t("approvals.document.note"), value: note }
  ]
};
