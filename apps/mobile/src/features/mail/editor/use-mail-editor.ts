import { formFileSchema } from "@chancery/client";
import { mailFieldsSchema } from "@chancery/shared";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  subscribeToValueChanges,
  useSchemaForm,
  type SchemaForm
} from "../../../components/form";
import { useToast } from "../../../components/ui";
import { useDraft, useIsOnline } from "../../../hooks";
import { translateFailure } from "../../../i18n";
import { useAppNavigation } from "../../../navigation";
import { isContentEmpty, type LocalDraft } from "../drafts/local-draft";
import { getDraftKey } from "../drafts/local-draft-store";
import { useLocalDraftStore } from "../drafts/use-local-drafts";

const formSchema = mailFieldsSchema.extend({
  attachments: z.array(formFileSchema)
});
const FIELD_NAMES = formSchema.keyof().options;
type FormValues = z.infer<typeof formSchema>;
export type MailForm = SchemaForm<FormValues, FormValues>;

interface MailEditor {
  form: MailForm;
  draft: LocalDraft;
  /** Where the draft is saved; undefined before the first change. */
  saveStatus: string | undefined;
  /** A refusal that belongs to no field. */
  failureMessage: string | null;
}

/** Saves each change on the phone. Returns true if the last one could not be stored. */
function useDraftPersistence(
  { subscribe, getValues }: MailForm,
  draft: LocalDraft
): boolean {
  const store = useLocalDraftStore();
  const { showError } = useToast();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const saveValues = useEffectEvent((values: FormValues) => {
    try {
      store.editDraft(draft, values);
      setHasUnsavedChanges(false);
    } catch (error) {
      setHasUnsavedChanges(true);
      showError(error);
    }
  });
  useEffect(
    () =>
      subscribeToValueChanges({ subscribe, getValues }, values =>
        saveValues(values)
      ),
    [subscribe, getValues]
  );
  return hasUnsavedChanges;
}

function useEmptyDraftCleanup(draft: LocalDraft, isSaved: boolean): void {
  const store = useLocalDraftStore();
  const discardIfEmpty = useEffectEvent(() => {
    if (isSaved && isContentEmpty(draft.content)) store.queueDiscard(draft);
  });
  useEffect(() => () => discardIfEmpty(), []);
}

/** Shows the draft's failure under its fields. Returns its message if it names none. */
function useFailureDisplay(
  { setError, clearErrors }: MailForm,
  { failure }: LocalDraft
): string | null {
  const { t } = useTranslation();
  useEffect(() => {
    const names = FIELD_NAMES.filter(name => failure?.fields?.[name]);
    for (const name of names) {
      setError(name, { message: failure?.fields?.[name] });
    }
    return () => names.forEach(name => clearErrors(name));
  }, [failure, setError, clearErrors]);

  if (!failure || FIELD_NAMES.some(name => failure.fields?.[name])) return null;
  return translateFailure(t, failure);
}

export function useMailEditor(initialDraft: LocalDraft): MailEditor {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const store = useLocalDraftStore();

  // The stored record is deleted once it is synced, and the next edit continues from its last state.
  const storedDraft = useDraft<LocalDraft>(getDraftKey(initialDraft)).draft;
  const [draft, setDraft] = useState(storedDraft ?? initialDraft);
  if (storedDraft && storedDraft !== draft) setDraft(storedDraft);
  const isSaved = storedDraft !== undefined || draft.version.revision > 0;

  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: draft.content,
    onSubmit: values => {
      store.editDraft(draft, values);
      store.queueSend(draft);
      showToast(t(isOnline ? "mail.sending" : "mail.sendsWhenOnline"), {
        tone: "info"
      });
      navigation.goBack();
    }
  });
  const hasUnsavedChanges = useDraftPersistence(form, draft);
  useEmptyDraftCleanup(draft, isSaved);

  const saveStatusKey = storedDraft ? "mail.savedOnPhone" : "mail.draftSaved";
  return {
    form: { ...form, hasUnsavedChanges },
    draft,
    saveStatus: isSaved ? t(saveStatusKey) : undefined,
    failureMessage: useFailureDisplay(form, draft)
  };
}
