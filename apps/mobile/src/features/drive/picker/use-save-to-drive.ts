import type { Attachment } from "@chancery/shared";
import { useTranslation } from "react-i18next";
import { useToast } from "../../../components/ui";
import { useApiMutation } from "../../../hooks";
import { getItemName } from "../item-text";
import { useDriveFolderPicker } from "./use-drive-pickers";

/** Returns a function that asks for a folder and saves an attachment there, without a second upload. */
export function useSaveToDrive(): (attachment: Attachment) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const pickFolder = useDriveFolderPicker();
  const saveAttachment = useApiMutation("saveAttachmentToDrive");
  return async ({ url }) => {
    const folder = await pickFolder({
      title: t("drive.picker.saveToDrive"),
      confirmLabel: t("drive.picker.saveHere")
    });
    if (!folder) return;
    await saveAttachment.mutateAsync({
      body: { attachmentUrl: url, parentId: folder.id }
    });
    showToast(t("drive.picker.saved", { name: getItemName(t, folder) }));
  };
}
