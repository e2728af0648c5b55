import {
  MAX_MAIL_ATTACHMENT_BYTES,
  MAX_MAIL_ATTACHMENTS
} from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FormScreen, TextField } from "../../../components/form";
import { Banner } from "../../../components/ui";
import { useFormatters } from "../../../i18n";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { AttachmentsField } from "../../files";
import type { LocalDraft } from "../drafts/local-draft";
import { useDiscardAction } from "../drafts/use-discard-action";
import { RecipientField } from "../editor/RecipientField";
import { useMailEditor } from "../editor/use-mail-editor";

export function MailEditorScreen({
  route
}: StackScreenProps<"MailEditor">): ReactNode {
  const { draft } = route.params;
  // Navigating to another draft from this screen changes only its params.
  return <MailEditor key={draft.version.writerId} initialDraft={draft} />;
}

function MailEditor({ initialDraft }: { initialDraft: LocalDraft }): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const navigation = useAppNavigation();
  const { form, draft, saveStatus, failureMessage } =
    useMailEditor(initialDraft);
  const discardAction = useDiscardAction(
    () => draft,
    () => navigation.goBack()
  );
  const { control } = form;
  const isReply = draft.content.replyToId !== null;

  return (
    <FormScreen
      form={form}
      title={t(isReply ? "mail.reply" : "mail.newMail")}
      subtitle={saveStatus}
      actions={[saveStatus !== undefined && discardAction]}
      submitLabel={t("common.send")}
    >
      {failureMessage !== null && (
        <Banner tone="danger" message={failureMessage} />
      )}
      <RecipientField form={form} name="toIds" label={t("mail.fields.to")} />
      <RecipientField form={form} name="ccIds" label={t("mail.fields.cc")} />
      <TextField
        control={control}
        name="subject"
        label={t("mail.fields.subject")}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("body")}
      />
      <TextField
        multiline
        control={control}
        name="body"
        label={t("mail.fields.body")}
        autoFocus={isReply}
        style={styles.body}
      />
      <AttachmentsField
        control={control}
        name="attachments"
        label={t("mail.fields.attachments")}
        hint={t("mail.attachmentHint", {
          size: formatFileSize(MAX_MAIL_ATTACHMENT_BYTES)
        })}
        maxCount={MAX_MAIL_ATTACHMENTS}
        maxBytes={MAX_MAIL_ATTACHMENT_BYTES}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 180 } });
