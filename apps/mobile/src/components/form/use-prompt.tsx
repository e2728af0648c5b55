import { ApiError } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  Button,
  ButtonRow,
  DialogPanel,
  useOverlay,
  type InputProps
} from "../ui";
import { TextField } from "./TextField";
import { useSchemaForm } from "./use-schema-form";

interface PromptOptions {
  title: string;
  message?: string;
  /** The field's label. */
  label: string;
  initialValue?: string;
  /** The field's rule, taken from the shared request schema. */
  schema: z.ZodType<string, string>;
  confirmLabel: string;
  inputProps?: Pick<
    InputProps,
    "multiline" | "placeholder" | "secureTextEntry" | "inputMode"
  >;
  /** If it throws, the dialog stays open with the text and the error is shown. */
  onSubmit?: (text: string) => unknown;
}

interface PromptDialogProps extends PromptOptions {
  onClose: (text: string | null) => void;
}

/** The server names the field as its request does, and the dialog's only field is `text`. */
function retargetFieldError(error: unknown): unknown {
  if (!(error instanceof ApiError)) return error;
  const [fieldError] = Object.values(error.details.fields ?? {});
  if (!fieldError) return error;
  return new ApiError(error.status, error.code, error.message, {
    ...error.details,
    fields: { text: fieldError }
  });
}

function PromptDialog({
  title,
  message,
  label,
  initialValue = "",
  schema,
  confirmLabel,
  inputProps,
  onSubmit,
  onClose
}: PromptDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: z.object({ text: schema }),
    defaultValues: { text: initialValue },
    onSubmit: async ({ text }) => {
      try {
        await onSubmit?.(text);
      } catch (error) {
        throw retargetFieldError(error);
      }
      onClose(text);
    }
  });
  return (
    <DialogPanel
      title={title}
      message={message}
      isScrimDisabled={form.hasUnsavedChanges}
    >
      <TextField
        control={form.control}
        name="text"
        label={label}
        autoFocus
        onSubmitEditing={() => void form.submit()}
        {...inputProps}
      />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t("common.cancel")}
          onPress={() => onClose(null)}
        />
        <Button
          isCompact
          label={confirmLabel}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </ButtonRow>
    </DialogPanel>
  );
}

/** Returns a function that asks for one text value and resolves with it, or with null. */
export function usePrompt(): (
  options: PromptOptions
) => Promise<string | null> {
  const openOverlay = useOverlay();
  return options =>
    openOverlay<string>(close => <PromptDialog {...options} onClose={close} />);
}
