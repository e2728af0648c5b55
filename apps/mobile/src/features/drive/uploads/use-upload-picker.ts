import type { DriveUploadTarget } from "@chancery/client";
import { MAX_DRIVE_FILE_BYTES } from "@chancery/shared";
import { useSession } from "../../../hooks";
import { useFileChooser, useFilePicker } from "../../files";

const MAX_PHOTOS_PER_PICK = 100;

type UploadPicker = Record<
  "uploadDocuments" | "uploadPhotos",
  (target: DriveUploadTarget) => Promise<void>
>;

export function useUploadPicker(): UploadPicker {
  const { driveUploads } = useSession();
  const { pickDocuments } = useFilePicker(MAX_DRIVE_FILE_BYTES);
  const choosePhotos = useFileChooser({
    maxBytes: MAX_DRIVE_FILE_BYTES,
    acceptsOnlyPictures: true
  });
  return {
    async uploadDocuments(target) {
      const files = await pickDocuments({
        allowMultiple: !target.replacedItemId
      });
      for (const file of files) driveUploads.enqueueUpload(file, target);
    },
    async uploadPhotos(target) {
      const files = await choosePhotos(MAX_PHOTOS_PER_PICK);
      for (const file of files) driveUploads.enqueueUpload(file, target);
    }
  };
}
