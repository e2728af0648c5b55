import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ButtonRow,
  Screen,
  Text,
  type ButtonProps,
  type ScreenProps
} from "../ui";
import { useDiscardGuard } from "./use-discard-guard";
import type { FormSubmission } from "./use-schema-form";

interface FormScreenProps extends Omit<ScreenProps, "footer" | "isScrollable"> {
  form: FormSubmission;
  submitLabel: string;
  /** Beside the submit button, such as "Save draft". */
  secondaryAction?: ButtonProps;
}

/** A scrollable screen with the form's submit button in its footer. It asks before unsaved changes are lost. */
export function FormScreen({
  form,
  submitLabel,
  secondaryAction,
  ...screenProps
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  useDiscardGuard(form.hasUnsavedChanges, form.pendingSaveRef);
  return (
    <Screen
      isScrollable
      footer={
        <>
          {form.hasErrors && (
            <Text variant="captionStrong" color="danger" align="center">
              {t("errors.invalid_input")}
            </Text>
          )}
          <ButtonRow>
            {secondaryAction && (
              <Button variant="secondary" {...secondaryAction} />
            )}
            <Button
              label={submitLabel}
              isLoading={form.isSubmitting}
              onPress={form.submit}
            />
          </ButtonRow>
        </>
      }
      {...screenProps}
    />
  );
}
