import {
  formFileSchema,
  getFileUrl,
  resolveFileSource,
  type FormFile
} from "@chancery/client";
import {
  listFormFileUrls,
  mapFormFileUrls,
  type RequestFormData,
  type RequestType
} from "@chancery/shared";
import { useWatch, type UseFormReturn } from "react-hook-form";

/** Shaped like the request body, so that the server's field paths name the form's fields. */
export interface RequestFormValues {
  id: string;
  /** A file field holds a `FormFile` in place of its URL. */
  formData: RequestFormData;
  attachments: FormFile[];
}

export interface RequestFormProps {
  form: UseFormReturn<RequestFormValues, unknown, unknown>;
}

export interface RequestFormParams {
  type: RequestType;
  initialValues?: RequestFormData;
  attachments?: FormFile[];
  /** The draft or unsent request to edit, or the request to copy. */
  source?: { id: string; isCopy: boolean };
}

/** `Values` is the shape of the request type's default values. */
export function useFormData<Values>({ form }: RequestFormProps): Values {
  return useWatch({ control: form.control, name: "formData" }) as Values;
}

/** Replaces each file with its URL and omits empty values. */
export function serializeFormData(values: RequestFormData): {
  formData: RequestFormData;
  files: FormFile[];
} {
  const files: FormFile[] = [];
  const json = JSON.stringify(values, (_key, value: unknown) => {
    const { data: file } = formFileSchema.safeParse(value);
    if (!file) return value ?? undefined;
    files.push(file);
    return getFileUrl(file);
  });
  return { formData: JSON.parse(json) as RequestFormData, files };
}

interface StoredRequest {
  id: string;
  type: RequestType;
  formData: RequestFormData;
  attachments?: string[];
  files: FormFile[];
}

export function findRequestFile(
  { files }: StoredRequest,
  url: string
): FormFile {
  return (
    files.find(file => getFileUrl(file) === url) ??
    resolveFileSource(url, "attachment")
  );
}

/** The attachments that no field of the form refers to. */
export function listExtraAttachments(request: StoredRequest): FormFile[] {
  const formUrls = listFormFileUrls(request.formData);
  return (request.attachments ?? [])
    .filter(url => !formUrls.includes(url))
    .map(url => findRequestFile(request, url));
}

export function buildFormParams(
  request: StoredRequest,
  { isCopy = false } = {}
): RequestFormParams {
  return {
    type: request.type,
    source: { id: request.id, isCopy },
    initialValues: mapFormFileUrls(request.formData, url =>
      findRequestFile(request, url)
    ),
    attachments: listExtraAttachments(request)
  };
}
