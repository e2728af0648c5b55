import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type RefCallBack
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { translateFieldError } from "../../i18n";
import { TRANSLATED_ERROR_TYPE } from "./use-schema-form";

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface FieldProps<
  Values extends FieldValues,
  Output
> extends FieldBinding<Values, Output> {
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
}

interface Field<Value> {
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  onBlur: () => void;
  /** Lets the form focus the first invalid input. */
  inputRef: RefCallBack;
  /** Translated. */
  error: string | undefined;
}

/** Translates an entry of `formState.errors`, including the error of a field array as a whole. */
export function useFieldErrorMessage(
  fieldError: Partial<Pick<FieldError, "type" | "message" | "root">> | undefined
): string | undefined {
  const { t } = useTranslation();
  if (!fieldError) return undefined;
  const { type, message = "invalid_input" } = fieldError.root ?? fieldError;
  return type === TRANSLATED_ERROR_TYPE
    ? message
    : translateFieldError(t, message);
}

/** Binds an input to one value of a form. Every field component is built on it. */
export function useField<Value, Values extends FieldValues, Output>({
  control,
  name
}: FieldBinding<Values, Output>): Field<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    inputRef: field.ref,
    error: useFieldErrorMessage(fieldState.error)
  };
}
