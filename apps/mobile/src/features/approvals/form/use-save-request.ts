import {
  enqueueRequest,
  getFileUrl,
  isTransientError,
  listLocalFiles
} from "@chancery/client";
import {
  ApiError,
  type RequestType,
  type SaveRequestInput
} from "@chancery/shared";
import { useApiMutation, useIsOnline, useSession } from "../../../hooks";
import { useCacheRequest } from "../use-cache-request";
import { serializeFormData, type RequestFormValues } from "./form-values";

type SaveRequest = (
  values: RequestFormValues,
  status: SaveRequestInput["status"]
) => Promise<"sent" | "queued">;

/** Sends at once if it can, so that a refusal appears in the form. Otherwise the send queue takes over. */
export function useSaveRequest(type: RequestType): SaveRequest {
  const { sendQueue, uploads } = useSession();
  const isOnline = useIsOnline();
  const mutation = useApiMutation("saveApprovalRequest", {
    onSuccess: useCacheRequest()
  });

  return async ({ id, attachments, ...values }, status) => {
    const { formData, files } = serializeFormData(values.formData);
    const localFiles = listLocalFiles([...files, ...attachments]);
    const body = {
      id,
      type,
      status,
      formData,
      attachments: attachments.map(getFileUrl)
    };
    if (isOnline) {
      try {
        await uploads.uploadFiles(localFiles);
        await mutation.mutateAsync({ body: { ...body, mayBeRetry: false } });
        sendQueue.removeItem(id);
        return "sent";
      } catch (error) {
        if (!(error instanceof ApiError && isTransientError(error))) {
          throw error;
        }
      }
    }
    enqueueRequest(sendQueue, {
      id,
      route: "saveApprovalRequest",
      input: { body },
      files: localFiles
    });
    return "queued";
  };
}
