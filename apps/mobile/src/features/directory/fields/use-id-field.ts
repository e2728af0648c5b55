import type { FieldValues } from "react-hook-form";
import {
  useField,
  type FieldBinding,
  type FieldProps
} from "../../../components/form";
import type { DirectoryPickerOptions } from "../picker/picker-options";
import type { SelectionInputOptions } from "./SelectionInput";

export interface DirectoryFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, SelectionInputOptions {
  pickerOptions?: Pick<
    DirectoryPickerOptions,
    "maxCount" | "excludedIds" | "minimumRole" | "withinUnitId"
  >;
}

interface IdField {
  ids: string[];
  onChange: (ids: string[]) => void;
  error: string | undefined;
}

/** Presents a form value that is one id, null or an array of ids as an array. */
export function useIdField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
  isMultiple = false
): IdField {
  const { value, onChange, error } = useField<
    string | string[],
    Values,
    Output
  >(binding);
  return {
    ids: value ? [value].flat() : [],
    onChange: ids => onChange(isMultiple ? ids : (ids[0] ?? null)),
    error
  };
}
