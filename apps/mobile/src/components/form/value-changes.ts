import type { FieldValues, UseFormReturn } from "react-hook-form";

/** Calls `listener` after each change. The form itself also emits unchanged values. */
export function subscribeToValueChanges<Values extends FieldValues>(
  {
    subscribe,
    getValues
  }: Pick<UseFormReturn<Values>, "subscribe" | "getValues">,
  listener: (values: Values) => void
): () => void {
  let previousJson = JSON.stringify(getValues());
  return subscribe({
    formState: { values: true },
    callback: ({ values }) => {
      const json = JSON.stringify(values);
      if (json === previousJson) return;
      previousJson = json;
      // A copy, because the form mutates its values in place.
      listener(JSON.parse(json) as Values);
    }
  });
}

/** Sending only the changed fields preserves a concurrent edit of the others. */
export function pickChangedFields<Values extends FieldValues>(
  values: Values,
  original: NoInfer<Values>
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([field, value]) =>
      JSON.stringify(value) !== JSON.stringify(original[field])
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
