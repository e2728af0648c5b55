import type { FormFile } from "@chancery/client";
import { attachmentSchema, getFileKind } from "@chancery/shared";
import Download from "lucide-react-native/icons/download";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  GlobalHeaderActionContext,
  ProgressBar,
  Screen,
  useActionSheet,
  type ScreenProps
} from "../../components/ui";
import { useDownloadProgress } from "../../hooks";
import { useFormatters } from "../../i18n";
import { useSaveToDriveAction } from "../drive";
import { useSaveToPhotos } from "./use-save-to-photos";
import { useShareFile } from "./use-share-file";

function DownloadProgress({ fileId }: { fileId: string }): ReactNode {
  const { t } = useTranslation();
  const progress = useDownloadProgress(fileId);
  if (progress === undefined) return null;
  return <ProgressBar label={t("files.downloading")} progress={progress} />;
}

interface ViewerScreenProps extends Pick<
  ScreenProps,
  "subtitle" | "background" | "children"
> {
  file: FormFile;
  canDownload: boolean;
}

/** The frame of every viewer: the file's name, its actions, and the progress of its download. */
export function ViewerScreen({
  file,
  canDownload,
  subtitle,
  ...screenProps
}: ViewerScreenProps): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const showActionSheet = useActionSheet();
  const shareFile = useShareFile();
  const saveToPhotos = useSaveToPhotos();
  const createSaveToDriveAction = useSaveToDriveAction();
  const isMedia = ["image", "video"].includes(getFileKind(file.name));
  // Undefined for a local file, and for one that is not an attachment.
  const attachment = attachmentSchema.safeParse(file).data;
  const hasMenu = isMedia || attachment !== undefined;

  function showMenu(): void {
    showActionSheet({
      actions: [
        isMedia && {
          label: t("files.saveToPhotos"),
          icon: Download,
          onPress: () => saveToPhotos(file)
        },
        attachment && createSaveToDriveAction(attachment)
      ]
    });
  }

  const shareAction = {
    label: t(isMedia ? "common.share" : "files.download"),
    icon: isMedia ? Share2 : Download,
    onPress: () => shareFile(file)
  };
  const menuAction = {
    label: t("common.more"),
    icon: Ellipsis,
    onPress: showMenu
  };

  return (
    // No screenshot action: it would be a way to forward a file that may only be viewed.
    <GlobalHeaderActionContext value={null}>
      <Screen
        title={file.name}
        subtitle={subtitle ?? formatFileSize(file.size)}
        actions={canDownload ? [shareAction, hasMenu && menuAction] : []}
        toolbar={<DownloadProgress fileId={file.id} />}
        {...screenProps}
      />
    </GlobalHeaderActionContext>
  );
}
