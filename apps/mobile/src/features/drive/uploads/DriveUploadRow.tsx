import type { DriveUpload, QueueItem } from "@chancery/client";
import { getFileKind } from "@chancery/shared";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import {
  FileIcon,
  IconButton,
  ProgressBar,
  Row,
  Text,
  useConfirm
} from "../../../components/ui";
import { useIsOnline, useSession } from "../../../hooks";
import { translateFailure, useFormatters } from "../../../i18n";
import { sizes, spacing } from "../../../styles";

export function DriveUploadRow({
  upload
}: {
  upload: QueueItem<DriveUpload>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { driveUploads, sendQueue } = useSession();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { id, name, size } = upload.payload.file;
  const progress = useStore(driveUploads.progressStore, state => state[id]);

  async function cancelUpload(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("drive.uploads.discardTitle", { name }),
      message:
        getFileKind(name) === "image"
          ? t("drive.uploads.discardMessage")
          : undefined,
      confirmLabel: t("common.discard"),
      cancelLabel: t("drive.uploads.keep"),
      isDestructive: true
    });
    if (isConfirmed) driveUploads.cancelUpload(id);
  }

  function renderStatus(): ReactNode {
    if (upload.failure) {
      return (
        <Text variant="caption" color="danger">
          {translateFailure(t, upload.failure)}
        </Text>
      );
    }
    if (!progress) {
      return t(isOnline ? "drive.uploads.waiting" : "files.uploadWaiting");
    }
    const percent = Math.floor(progress.fraction * 100);
    return progress.phase === "hashing"
      ? t("drive.uploads.hashing", { percent })
      : t("files.uploadProgress", { percent, size: formatFileSize(size) });
  }

  return (
    <View>
      <Row
        title={name}
        subtitle={renderStatus()}
        leading={<FileIcon name={name} />}
        accessory={
          <>
            {upload.failure && (
              <IconButton
                icon={RotateCw}
                color="accent"
                label={t("files.retryUpload", { name })}
                onPress={() => sendQueue.resendItem(id)}
              />
            )}
            <IconButton
              icon={X}
              color="textSecondary"
              label={t("files.cancelUpload", { name })}
              onPress={cancelUpload}
            />
          </>
        }
      />
      {progress && (
        <View style={styles.progress}>
          <ProgressBar
            label={t("files.uploading", { name })}
            progress={progress.fraction}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    position: "absolute",
    left: spacing.gutter + sizes.rowIcon + spacing.md,
    right: spacing.gutter,
    bottom: 0
  }
});
