import type { Attachment } from "@chancery/shared";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import { useTranslation } from "react-i18next";
import { useToast, type SheetAction } from "../../../components/ui";
import { useApiMutation } from "../../../hooks";
import { getItemName } from "../item-text";
import { useDriveFolderPicker } from "./use-drive-pickers";

/** Builds the menu action that asks for a folder and saves an attachment there, without a second upload. */
export function useSaveToDriveAction(): (
  attachment: Attachment
) => SheetAction {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const pickFolder = useDriveFolderPicker();
  const saveAttachment = useApiMutation("saveAttachmentToDrive");

  async function saveToFolder({ url }: Attachment): Promise<void> {
    const folder = await pickFolder({
      title: t("drive.picker.saveToDrive"),
      confirmLabel: t("drive.picker.saveHere")
    });
    if (!folder) return;
    await saveAttachment.mutateAsync({
      body: { attachmentUrl: url, parentId: folder.id }
    });
    showToast(t("drive.picker.saved", { name: getItemName(t, folder) }));
  }

  return attachment => ({
    label: t("drive.picker.saveToDrive"),
    icon: HardDriveDownload,
    onPress: () => saveToFolder(attachment)
  });
}
