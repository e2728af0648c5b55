import { uploadAttachment } from "@chancery/client";
import { MAX_APP_ICON_BYTES, type AppInput } from "@chancery/shared";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  FieldFrame,
  useField,
  type FieldProps
} from "../../../components/form";
import { Button, IconButton } from "../../../components/ui";
import { useFilePicker, useSession } from "../../../hooks";
import { spacing } from "../../../styles";
import { AppIcon } from "../AppIcon";

/** The value is the URL of an uploaded picture, or empty. */
export function IconField({
  label,
  ...binding
}: FieldProps<AppInput, AppInput>): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const picker = useFilePicker(MAX_APP_ICON_BYTES);
  const field = useField<string, AppInput, AppInput>(binding);

  async function pickIcon(): Promise<void> {
    const [picture] = await picker.pickFromLibrary({ maxCount: 1 });
    if (!picture) return;
    const { url } = await uploadAttachment(api, picture.file);
    field.onChange(url);
  }

  return (
    <FieldFrame label={label} error={field.error}>
      <View style={styles.row}>
        <AppIcon iconUrl={field.value ?? ""} />
        <Button
          isCompact
          variant="secondary"
          label={t("apps.form.chooseIcon")}
          onPress={pickIcon}
          style={styles.button}
        />
        {field.value ? (
          <IconButton
            icon={X}
            color="textSecondary"
            label={t("apps.form.removeIcon")}
            onPress={() => field.onChange("")}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  button: { flex: 1 }
});
