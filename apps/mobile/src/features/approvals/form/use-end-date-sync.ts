import { useEffect } from "react";
import type { RequestFormProps } from "./form-values";

/** Moves the end date up to `startDate` while it is empty or earlier. */
export function useEndDateSync(
  { form: { getValues, setValue, getFieldState } }: RequestFormProps,
  startDate: string,
  endField: `formData.${string}`
): void {
  useEffect(() => {
    if (String(getValues(endField)) < startDate) {
      setValue(endField, startDate, {
        shouldValidate: getFieldState(endField).invalid
      });
    }
  }, [getValues, setValue, getFieldState, startDate, endField]);
}
