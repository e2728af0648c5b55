import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList, Screen } from "../../../components/ui";
import { useSession } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { DriveUploadRow } from "../uploads/DriveUploadRow";
import { usePendingUploads } from "../uploads/use-pending-uploads";

export function DriveUploadsScreen({
  navigation
}: StackScreenProps<"DriveUploads">): ReactNode {
  const { t } = useTranslation();
  const { sendQueue } = useSession();
  const items = usePendingUploads();
  return (
    <Screen title={t("drive.uploads.title")}>
      <PagedList
        query={{
          data: { items },
          error: null,
          refetch: () => sendQueue.skipBackoff()
        }}
        renderItem={upload => <DriveUploadRow upload={upload} />}
        empty={{
          icon: CloudUpload,
          message: t("drive.uploads.empty"),
          action: {
            label: t("drive.actions.backToFiles"),
            onPress: () => navigation.goBack()
          }
        }}
      />
    </Screen>
  );
}
