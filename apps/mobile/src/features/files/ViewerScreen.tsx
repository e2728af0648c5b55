import type { FormFile } from "@chancery/client";
import {
  attachmentSchema,
  getFileKind,
  type Attachment
} from "@chancery/shared";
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
  useToast,
  type PressHandler,
  type ScreenProps
} from "../../components/ui";
import { useDownloadProgress, useSession } from "../../hooks";
import { useFormatters } from "../../i18n";
import { usePlatform } from "../../platform";
import { attachmentActions, type AttachmentAction } from "./attachment-actions";
import { useShareFile } from "./use-share-file";

interface ActionRowProps extends AttachmentAction {
  attachment: Attachment;
  onSelect: (handler: PressHandler) => void;
}

function ActionRow({
  labelKey,
  icon,
  useHandler,
  attachment,
  onSelect
}: ActionRowProps): ReactNode {
  const { t } = useTranslation();
  const handleAttachment = useHandler();
  return (
    <ActionSheetRow
      label={t(labelKey)}
      icon={icon}
      onPress={() => onSelect(() => handleAttachment(attachment))}
    />
  );
}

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
  const { fileCache } = useSession();
  const { cameraRoll } = usePlatform();
  const { showToast } = useToast();
  const openOverlay = useOverlay();
  const shareFile = useShareFile();
  const isMedia = ["image", "video"].includes(getFileKind(file.name));
  // Undefined for a local file, and for one that is not an attachment.
  const attachment = attachmentSchema.safeParse(file).data;
  const hasMenu =
    isMedia || (attachment !== undefined && attachmentActions.length > 0);

  async function saveToPhotos(): Promise<void> {
    await cameraRoll.saveFile(await fileCache.fetchFile(file));
    showToast(t("files.savedToPhotos"));
  }

  async function showMenu(): Promise<void> {
    const runAction = await openOverlay<PressHandler>(close => (
      <SheetPanel title={t("common.actions")} isTitleHidden>
        {isMedia && (
          <ActionSheetRow
            label={t("files.saveToPhotos")}
            icon={Download}
            onPress={() => close(saveToPhotos)}
          />
        )}
        {attachment &&
          attachmentActions.map(action => (
            <ActionRow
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
