import {
  fileNameSchema,
  getFileExtension,
  getFileKind,
  type DriveItem
} from "@chancery/shared";
import { useTranslation } from "react-i18next";
import { usePrompt } from "../../components/form";
import { useToast } from "../../components/ui";
import { useApiCall, useApiMutation, useSession } from "../../hooks";
import { useSendToChats } from "../chat";
import { getItemName } from "./item-text";
import { useDriveFolderPicker } from "./picker/use-drive-pickers";

type CommandName = "renameItem" | "moveItem" | "trashItem" | "sendToChat";
type ItemCommands = Record<CommandName, (item: DriveItem) => Promise<void>>;

/** A file's extension decides how it opens, so a new name without a known one keeps the old one. */
function preserveExtension(
  { name, isFolder }: DriveItem,
  newName: string
): string {
  const lacksKnownExtension =
    !isFolder &&
    getFileKind(name) !== "other" &&
    getFileKind(newName) === "other";
  return lacksKnownExtension ? `${newName}.${getFileExtension(name)}` : newName;
}

export function useItemCommands(): ItemCommands {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const prompt = usePrompt();
  const callApi = useApiCall();
  const pickFolder = useDriveFolderPicker();
  const sendToChats = useSendToChats();
  const { chat } = useSession();
  const updateItem = useApiMutation("updateDriveItem");
  const trashItem = useApiMutation("trashDriveItem");
  const restoreItem = useApiMutation("restoreDriveItem");

  return {
    async renameItem(item) {
      await prompt({
        label: t("drive.name"),
        schema: fileNameSchema,
        title: t("drive.actions.rename"),
        initialValue: item.name,
        confirmLabel: t("common.save"),
        onSubmit: name =>
          updateItem.mutateAsync({
            params: { id: item.id },
            body: { name: preserveExtension(item, name) }
          })
      });
    },

    async moveItem(item) {
      const folder = await pickFolder({
        title: t("drive.picker.moveTitle", { name: item.name }),
        confirmLabel: t("drive.picker.moveHere"),
        movedItem: await callApi("getDriveItem", { params: { id: item.id } })
      });
      if (!folder) return;
      await updateItem.mutateAsync({
        params: { id: item.id },
        body: { parentId: folder.id }
      });
      showToast(t("drive.picker.moved", { name: getItemName(t, folder) }));
    },

    async trashItem({ id, name }) {
      await trashItem.mutateAsync({ params: { id } });
      showToast(t("drive.trash.trashed", { name }), {
        action: {
          label: t("common.undo"),
          onPress: () => restoreItem.mutateAsync({ params: { id } })
        }
      });
    },

    async sendToChat({ id }) {
      await sendToChats(async conversationId => {
        const file = await callApi("createAttachmentFromDrive", {
          params: { id }
        });
        chat.sendMessage(conversationId, { kind: "file", file });
      });
    }
  };
}
