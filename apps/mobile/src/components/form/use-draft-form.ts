import { useEffect } from "react";
import type { FieldValues } from "react-hook-form";
import { useDraftStore } from "../../hooks";
import {
  useSchemaForm,
  type SchemaForm,
  type SchemaFormOptions
} from "./use-schema-form";
import { subscribeToValueChanges } from "./value-changes";

export type DraftForm<Values extends FieldValues, Output> = SchemaForm<
  Values,
  Output
> & {
  /** Deletes the draft and resets the form to its `defaultValues`. */
  discardDraft: () => void;
};

/** A `useSchemaForm` that saves each change under `draftKey`, starts from that draft, and deletes it once submitted. */
export function useDraftForm<Values extends FieldValues, Output>(
  draftKey: string,
  options: SchemaFormOptions<Values, Output>
): DraftForm<Values, Output> {
  const draftStore = useDraftStore();
  const form = useSchemaForm<Values, Output>({
    ...options,
    defaultValues: {
      ...options.defaultValues,
      ...draftStore.readDraft<Values>(draftKey)
    }
  });
  const { subscribe, getValues } = form;

  useEffect(
    () =>
      subscribeToValueChanges({ subscribe, getValues }, values =>
        draftStore.saveDraft(draftKey, values)
      ),
    [subscribe, getValues, draftStore, draftKey]
  );

  return {
    ...form,
    hasUnsavedChanges: false,
    submit: async () => {
      const isSubmitted = await form.submit();
      if (isSubmitted) draftStore.deleteDraft(draftKey);
      return isSubmitted;
    },
    discardDraft: () => {
      form.reset(options.defaultValues);
      draftStore.deleteDraft(draftKey);
    }
  };
}
