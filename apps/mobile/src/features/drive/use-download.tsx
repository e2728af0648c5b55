import type { RemoteFile } from "@chancery/client";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  DialogPanel,
  ProgressBar,
  useOverlay
} from "../../components/ui";
import { useDownloadProgress, useSession } from "../../hooks";
import { usePlatform } from "../../platform";

interface DownloadDialogProps {
  file: RemoteFile;
  onCancel: () => void;
}

function DownloadDialog({ file, onCancel }: DownloadDialogProps): ReactNode {
  const { t } = useTranslation();
  const progress = useDownloadProgress(file.id) ?? 0;
  const title = t("files.downloading");
  return (
    <DialogPanel title={title} message={file.name} isScrimDisabled>
      <ProgressBar label={title} progress={progress} />
      <Button
        isCompact
        variant="secondary"
        label={t("common.cancel")}
        onPress={onCancel}
      />
    </DialogPanel>
  );
}

/** Returns a function that downloads a file behind a cancellable progress dialog, then opens the share sheet. */
export function useDownload(): (file: RemoteFile) => Promise<void> {
  const { fileCache } = useSession();
  const { shareSheet } = usePlatform();
  const openOverlay = useOverlay();
  return async file => {
    const download = fileCache.fetchFile(file);
    const isSettled = await openOverlay<boolean>(close => {
      void Promise.allSettled([download]).then(() => close(true));
      return <DownloadDialog file={file} onCancel={() => close(false)} />;
    });
    if (isSettled) await shareSheet.shareFile(await download);
    else await fileCache.evictAttachment(file);
  };
}
