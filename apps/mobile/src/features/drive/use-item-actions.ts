import type { DriveItem } from "@chancery/shared";
import Download from "lucide-react-native/icons/download";
import FolderInput from "lucide-react-native/icons/folder-input";
import Info from "lucide-react-native/icons/info";
import ListTree from "lucide-react-native/icons/list-tree";
import Pencil from "lucide-react-native/icons/pencil";
import Send from "lucide-react-native/icons/send";
import Tags from "lucide-react-native/icons/tags";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import type { SheetAction } from "../../components/ui";
import { useAppNavigation } from "../../navigation";
import { useDownload } from "./use-download";
import { useItemCommands } from "./use-item-commands";
import { createRemoteFile } from "./use-open-item";

type ItemActions = (SheetAction | false)[];

interface ItemActionOptions {
  hidesDetails?: boolean;
  /** For a screen that shows the item itself, and must close once the item is deleted. */
  onTrashed?: () => void;
}

/** Returns a function that lists what the user's flags allow on an item. */
export function useItemActions(): (
  item: DriveItem,
  options?: ItemActionOptions
) => ItemActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const commands = useItemCommands();
  const downloadFile = useDownload();

  function listSpaceActions(root: DriveItem): ItemActions {
    return [
      root.spaceType === "department" &&
        root.permissions.share && {
          label: t("drive.roles.title"),
          icon: Users,
          onPress: () =>
            navigation.navigate("DriveSharing", { itemId: root.id })
        },
      root.isSpaceManager && {
        label: t("drive.categories.title"),
        icon: ListTree,
        onPress: () =>
          navigation.navigate("DriveCategories", { spaceId: root.id })
      }
    ];
  }

  return (item, { hidesDetails, onTrashed } = {}) => {
    if (item.parentId === null) return listSpaceActions(item);
    const { id: itemId, permissions } = item;
    const isDownloadable = !item.isFolder && permissions.download;
    return [
      !hidesDetails && {
        label: t("drive.actions.details"),
        icon: Info,
        onPress: () => navigation.navigate("DriveItem", { itemId })
      },
      permissions.share && {
        label: t("drive.actions.share"),
        icon: Users,
        onPress: () => navigation.navigate("DriveSharing", { itemId })
      },
      isDownloadable && {
        label: t("drive.actions.sendToChat"),
        icon: Send,
        onPress: () => commands.sendToChat(item)
      },
      isDownloadable && {
        label: t("files.download"),
        icon: Download,
        onPress: () => downloadFile(createRemoteFile(item))
      },
      permissions.edit && {
        label: t("drive.labels.title"),
        icon: Tags,
        onPress: () => navigation.navigate("DriveLabels", { itemId })
      },
      permissions.edit && {
        label: t("drive.actions.rename"),
        icon: Pencil,
        onPress: () => commands.renameItem(item)
      },
      permissions.delete && {
        label: t("drive.actions.move"),
        icon: FolderInput,
        onPress: () => commands.moveItem(item)
      },
      permissions.delete && {
        label: t("common.delete"),
        icon: Trash,
        isDestructive: true,
        onPress: () => commands.trashItem(item).then(onTrashed)
      }
    ];
  };
}
