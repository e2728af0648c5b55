import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, Row, StatusPill } from "../../../components/ui";
import { useAppNavigation } from "../../../navigation";
import { sizes } from "../../../styles";
import { DriveUploadRow } from "./DriveUploadRow";
import { usePendingUploads } from "./use-pending-uploads";

const MAX_ROW_COUNT = 3;

/** The first uploads to the folder or file `targetId`, and a link to all uploads if there are others. */
export function PendingUploads({ targetId }: { targetId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const uploads = usePendingUploads();
  const failedCount = uploads.filter(upload => upload.failure).length;
  const shownUploads = uploads
    .filter(
      ({ payload: { target } }) =>
        (target.replacedItemId ?? target.parentId) === targetId
    )
    .slice(0, MAX_ROW_COUNT);

  return (
    <>
      {shownUploads.map(upload => (
        <DriveUploadRow key={upload.id} upload={upload} />
      ))}
      {uploads.length > shownUploads.length && (
        <Row
          hasChevron
          title={t("common.labelWithCount", {
            label: t("drive.uploads.title"),
            count: uploads.length
          })}
          leading={
            <IconTile icon={CloudUpload} color="green" size={sizes.rowIcon} />
          }
          trailing={
            failedCount > 0 && (
              <StatusPill
                tone="danger"
                label={t("drive.uploads.failedCount", { count: failedCount })}
              />
            )
          }
          onPress={() => navigation.navigate("DriveUploads")}
        />
      )}
    </>
  );
}
