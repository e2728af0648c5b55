import { ApiError, mapIssueToFieldError } from "@chancery/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useRef } from "react";
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { translateFieldError } from "../../i18n";
import { useToast } from "../ui";
import type { PendingSaveRef } from "./use-discard-guard";

/** The `type` of a field error whose `message` is already translated. Any other message is an error code. */
export const TRANSLATED_ERROR_TYPE = "translated";

export interface SchemaFormOptions<Values, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** Receives the parsed values. An error that it throws is shown under its fields, or else in a toast. */
  onSubmit: (values: NoInfer<Output>) => unknown;
}

export interface FormSubmission {
  /** Validates, calls `onSubmit`, and resolves with whether both succeeded. */
  submit: () => Promise<boolean>;
  isSubmitting: boolean;
  pendingSaveRef: PendingSaveRef;
  hasErrors: boolean;
  hasUnsavedChanges: boolean;
}

export type SchemaForm<Values extends FieldValues, Output> = UseFormReturn<
  Values,
  unknown,
  Output
> &
  FormSubmission;

/** `useForm`, validated by a shared schema and by the server's field errors. */
export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit
}: SchemaFormOptions<Values, Output>): SchemaForm<Values, Output> {
  const { t } = useTranslation();
  const { showError, showToast } = useToast();
  const pendingSaveRef: PendingSaveRef = useRef(null);
  const isMountedRef = useRef(false);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, { error: mapIssueToFieldError }),
    defaultValues
  });

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function showSubmitError(error: unknown): void {
    const { fields = {}, params } =
      error instanceof ApiError ? error.details : {};
    const fieldErrors = Object.entries(fields).filter(
      ([path]) => get(form.getValues(), path) !== undefined
    );
    const firstError = fieldErrors[0]?.[1];
    if (firstError === undefined) return showError(error);
    // The user can close a form while its request is pending.
    if (!isMountedRef.current) {
      return showToast(translateFieldError(t, firstError, params), {
        tone: "danger"
      });
    }
    fieldErrors.forEach(([path, fieldError], index) =>
      form.setError(
        path as FieldPath<Values>,
        {
          type: TRANSLATED_ERROR_TYPE,
          message: translateFieldError(t, fieldError, params)
        },
        { shouldFocus: index === 0 }
      )
    );
  }

  async function validateAndSave(): Promise<boolean> {
    let isSaved = false;
    await form
      .handleSubmit(async values => {
        await onSubmit(values);
        form.reset(form.getValues(), { keepValues: true, keepErrors: true });
        isSaved = true;
      })()
      .catch(showSubmitError);
    return isSaved;
  }

  async function submit(): Promise<boolean> {
    if (pendingSaveRef.current) return false;
    pendingSaveRef.current = validateAndSave();
    const isSaved = await pendingSaveRef.current;
    pendingSaveRef.current = null;
    return isSaved;
  }

  const { isSubmitting, isDirty, errors } = form.formState;
  return {
    ...form,
    submit,
    isSubmitting,
    pendingSaveRef,
    hasErrors: Object.keys(errors).length > 0,
    hasUnsavedChanges: isDirty
  };
}
