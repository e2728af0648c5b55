import type { DriveUploadTarget } from "@chancery/client";
import { MAX_DRIVE_FILE_BYTES } from "@chancery/shared";
import { useFilePicker, useSession } from "../../../hooks";

/** Returns a function that opens the document picker and queues an upload of each picked file. */
export function useUploadDocuments(): (
  target: DriveUploadTarget
) => Promise<void> {
  const { driveUploads } = useSession();
  const { pickDocuments } = useFilePicker(MAX_DRIVE_FILE_BYTES);
  return async target => {
    const files = await pickDocuments({
      allowMultiple: !target.replacedItemId
    });
    for (const file of files) driveUploads.enqueueUpload(file, target);
  };
}
