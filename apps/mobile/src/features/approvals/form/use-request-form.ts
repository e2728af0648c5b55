import { createId, formFileSchema } from "@chancery/client";
import {
  getRequestFormSchema,
  type RequestFormData,
  type RequestType
} from "@chancery/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useDraftForm, type DraftForm } from "../../../components/form";
import { useToast } from "../../../components/ui";
import { useDraftStore } from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import { REQUEST_TYPE_VIEWS } from "../types";
import {
  serializeFormData,
  type RequestFormParams,
  type RequestFormValues
} from "./form-values";
import { useSaveRequest } from "./use-save-request";

function createFormSchema(
  type: RequestType
): z.ZodType<unknown, RequestFormValues> {
  return z.object({
    id: z.string(),
    formData: z.preprocess(
      (values: RequestFormData) => serializeFormData(values).formData,
      getRequestFormSchema(type)
    ),
    attachments: z.array(formFileSchema)
  });
}

function createInitialValues({
  type,
  source,
  initialValues = {},
  attachments = []
}: RequestFormParams): RequestFormValues {
  const fields = Object.entries(REQUEST_TYPE_VIEWS[type].createDefaultValues());
  return {
    id: source && !source.isCopy ? source.id : createId(),
    formData: Object.fromEntries(
      fields.map(([name, value]) => [name, initialValues[name] ?? value])
    ),
    attachments
  };
}

export function getInputKey({
  type,
  source,
  initialValues = {}
}: RequestFormParams): string {
  return `approvals/${type}/${source?.id ?? JSON.stringify(initialValues)}`;
}

interface RequestForm {
  form: DraftForm<RequestFormValues, unknown>;
  /** Whether the form opened with input that was left unsaved on this phone. */
  hasRestoredInput: boolean;
  discardInput: () => void;
  saveDraft: () => Promise<void>;
}

export function useRequestForm(params: RequestFormParams): RequestForm {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const draftStore = useDraftStore();
  const saveRequest = useSaveRequest(params.type);
  const inputKey = getInputKey(params);
  const [defaultValues] = useState(() => createInitialValues(params));
  const [hasRestoredInput, setHasRestoredInput] = useState(
    () => draftStore.readDraft(inputKey) !== undefined
  );

  async function submitRequest(): Promise<void> {
    const values = form.getValues();
    const outcome = await saveRequest(values, "pending");
    showToast(t(`approvals.form.${outcome}`));
    if (!navigation.isFocused()) return;
    if (outcome === "queued") navigation.goBack();
    else navigation.replace("RequestDetail", { requestId: values.id });
  }

  const form = useDraftForm<RequestFormValues, unknown>(inputKey, {
    schema: createFormSchema(params.type),
    defaultValues,
    onSubmit: submitRequest
  });

  return {
    form,
    hasRestoredInput,
    discardInput: () => {
      form.discardDraft();
      setHasRestoredInput(false);
    },
    saveDraft: async () => {
      await saveRequest(form.getValues(), "draft");
      draftStore.deleteDraft(inputKey);
      showToast(t("approvals.form.draftSaved"));
      if (navigation.isFocused()) navigation.goBack();
    }
  };
}
