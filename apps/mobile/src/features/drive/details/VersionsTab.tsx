import {
  buildRouteUrl,
  driveRoutes,
  type DriveItem,
  type DriveVersion
} from "@chancery/shared";
import Download from "lucide-react-native/icons/download";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  PagedList,
  Row,
  StatusPill,
  useActionSheet,
  useToast
} from "../../../components/ui";
import { useApiMutation, useApiPages } from "../../../hooks";
import { useFormatters } from "../../../i18n";
import { PendingUploads } from "../uploads/PendingUploads";
import { useDownload } from "../use-download";
import { createRemoteFile } from "../use-open-item";

function useVersionMenu(item: DriveItem): (version: DriveVersion) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showActionSheet = useActionSheet();
  const downloadFile = useDownload();
  const restoreVersion = useApiMutation("restoreDriveVersion");

  return ({ id: versionId, number, size }) => {
    const params = { id: item.id, versionId };
    const url = buildRouteUrl(driveRoutes.getDriveVersionContent, { params });
    showActionSheet({
      title: t("drive.versions.name", { number }),
      actions: [
        item.permissions.download && {
          label: t("files.download"),
          icon: Download,
          onPress: () => downloadFile({ ...createRemoteFile(item), url, size })
        },
        {
          label: t("drive.versions.restore"),
          description: t("drive.versions.restoreHint"),
          icon: RotateCcw,
          onPress: async () => {
            await restoreVersion.mutateAsync({ params });
            showToast(t("drive.versions.restored", { number }));
          }
        }
      ]
    });
  };
}

export function VersionsTab({ item }: { item: DriveItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatFileSize } = useFormatters();
  const showMenu = useVersionMenu(item);
  const query = useApiPages("listDriveVersions", {
    params: { id: item.id },
    query: {}
  });
  return (
    <PagedList
      query={query}
      empty={null}
      header={<PendingUploads targetId={item.id} />}
      renderItem={(version, index) => (
        <Row
          title={t("drive.versions.name", { number: version.number })}
          subtitle={[
            formatDateTime(version.createdAt),
            formatFileSize(version.size),
            version.creator.name
          ].join(" · ")}
          leading={
            <Avatar
              name={version.creator.name}
              url={version.creator.avatarUrl}
            />
          }
          trailing={
            index === 0 && (
              <StatusPill tone="success" label={t("drive.versions.current")} />
            )
          }
          onPress={
            index > 0 && item.permissions.edit
              ? () => showMenu(version)
              : undefined
          }
        />
      )}
    />
  );
}
