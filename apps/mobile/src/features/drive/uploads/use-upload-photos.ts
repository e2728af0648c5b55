import type { DriveUploadTarget } from "@chancery/client";
import { MAX_DRIVE_FILE_BYTES } from "@chancery/shared";
import { useSession } from "../../../hooks";
import { useFileChooser } from "../../files";

const MAX_PHOTOS_PER_PICK = 100;

/** Returns a function that offers the camera and the library, and queues an upload of each photo. */
export function useUploadPhotos(): (
  target: DriveUploadTarget
) => Promise<void> {
  const { driveUploads } = useSession();
  const choosePhotos = useFileChooser({
    maxBytes: MAX_DRIVE_FILE_BYTES,
    acceptsOnlyPictures: true
  });
  return async target => {
    const files = await choosePhotos(MAX_PHOTOS_PER_PICK);
    for (const file of files) driveUploads.enqueueUpload(file, target);
  };
}
