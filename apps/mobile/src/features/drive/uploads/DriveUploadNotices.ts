import { isDriveUpload } from "@chancery/client";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "../../../components/ui";
import { useInvalidateTopic, useSession } from "../../../hooks";
import { translateFailure } from "../../../i18n";

/** Reports the end of each upload, on whichever screen the user is by then. */
export function DriveUploadNotices(): null {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { driveUploads, sendQueue } = useSession();
  const invalidateTopic = useInvalidateTopic();

  useEffect(
    () =>
      driveUploads.events.subscribe(
        "finished",
        ({ item: { name }, isInstant }) => {
          void invalidateTopic("drive");
          showToast(
            t(
              isInstant
                ? "drive.uploads.finishedInstantly"
                : "drive.uploads.finished",
              { name }
            )
          );
        }
      ),
    [driveUploads, invalidateTopic, showToast, t]
  );

  useEffect(
    () =>
      sendQueue.events.subscribe("failed", item => {
        if (!isDriveUpload(item) || !item.failure) return;
        const { name } = item.payload.file;
        const reason = translateFailure(t, item.failure);
        showToast(t("drive.uploads.failed", { name, reason }), {
          tone: "danger"
        });
      }),
    [sendQueue, showToast, t]
  );

  return null;
}
