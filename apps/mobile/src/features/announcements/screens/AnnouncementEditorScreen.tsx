import {
  MAX_ANNOUNCEMENT_ATTACHMENTS,
  MAX_ANNOUNCEMENT_UNITS
} from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  FormScreen,
  TextField,
  useDiscardDraftAction
} from "../../../components/form";
import { Card, useToast } from "../../../components/ui";
import { useCurrentUser } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { UnitField } from "../../directory";
import { AttachmentsField } from "../../files";
import { getDraftKey, useAnnouncementForm } from "../use-announcement-form";

export function AnnouncementEditorScreen({
  navigation,
  route
}: StackScreenProps<"AnnouncementEditor">): ReactNode {
  const source = route.params?.source;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { unitId } = useCurrentUser();
  const discardAction = useDiscardDraftAction(getDraftKey(source));
  const form = useAnnouncementForm(source, announcementId => {
    showToast(t("announcements.published"));
    if (navigation.isFocused()) {
      navigation.replace("Announcement", { announcementId });
    }
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={t("announcements.newTitle")}
      actions={[discardAction]}
      submitLabel={t("announcements.publish")}
    >
      <Card>
        <UnitField
          control={control}
          name="targetUnitIds"
          isMultiple
          label={t("announcements.fields.units")}
          hint={t("announcements.unitsHint")}
          pickerOptions={{
            withinUnitId: unitId,
            maxCount: MAX_ANNOUNCEMENT_UNITS
          }}
        />
      </Card>
      <Card footnote={t("announcements.draftHint")}>
        <TextField
          control={control}
          name="title"
          label={t("announcements.fields.title")}
        />
        <TextField
          control={control}
          name="body"
          multiline
          label={t("announcements.fields.body")}
          style={styles.body}
        />
        <AttachmentsField
          control={control}
          name="attachments"
          label={t("announcements.fields.files")}
          maxCount={MAX_ANNOUNCEMENT_ATTACHMENTS}
        />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 180 } });
