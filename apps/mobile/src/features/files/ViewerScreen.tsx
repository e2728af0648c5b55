import type { FormFile } from "@chancery/client";
import { attachmentSchema, getFileKind } from "@chancery/shared";
import Download from "lucide-react-native/icons/download";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheetRow,
  GlobalHeaderActionContext,
  ProgressBar,
  Screen,
  SheetPanel,
  useOverlay,
  type PressHandler,
  type ScreenProps
} from "../../components/ui";
import { useDownloadProgress } from "../../hooks";
import { useFormatters } from "../../i18n";
import { attachmentActions } from "./attachment-actions";
import { AttachmentActionRow } from "./AttachmentActionRow";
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
  const openOverlay = useOverlay();
  const shareFile = useShareFile();
  const saveToPhotos = useSaveToPhotos();
  const isMedia = ["image", "video"].includes(getFileKind(file.name));
  // Undefined for a local file, and for one that is not an attachment.
  const attachment = attachmentSchema.safeParse(file).data;
  const hasMenu =
    isMedia || (attachment !== undefined && attachmentActions.length > 0);

  async function showMenu(): Promise<void> {
    const runAction = await openOverlay<PressHandler>(close => (
      <SheetPanel title={t("common.actions")} isTitleHidden>
        {isMedia && (
          <ActionSheetRow
            label={t("files.saveToPhotos")}
            icon={Download}
            onPress={() => close(() => saveToPhotos(file))}
          />
        )}
        {attachment &&
          attachmentActions.map(action => (
            <AttachmentActionRow
              key={action.labelKey}
              {...action}
              attachment={attachment}
              onSelect={close}
            />
          ))}
      </SheetPanel>
    ));
    await runAction?.();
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
