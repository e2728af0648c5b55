import type { DriveItem } from "@chancery/shared";
import FolderOpen from "lucide-react-native/icons/folder-open";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import Upload from "lucide-react-native/icons/upload";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Breadcrumbs,
  FullScreenPanel,
  PagedList,
  type RowProps
} from "../../../components/ui";
import { useAndroidBack } from "../../../hooks";
import { DriveTabs } from "../browser/DriveTabs";
import { SpaceList } from "../browser/SpaceList";
import { useListing, type DriveTab } from "../browser/use-listing";
import { DriveItemRow } from "../DriveItemRow";
import { isMyFiles, type NamedDriveItem } from "../item-text";
import { PendingUploads } from "../uploads/PendingUploads";
import { useUploadDocuments } from "../uploads/use-upload-documents";
import { useCreateFolder } from "../use-create-folder";

type OpenedFolder = Pick<DriveItem, "id" | "name">;

interface DrivePickerProps {
  title: string;
  /** The folder to start in, preceded by its viewable ancestors. By default, My files. */
  initialPath?: NamedDriveItem[];
  /** By default, a press opens a folder and does nothing on a file. */
  getRowProps: (item: DriveItem) => Partial<RowProps>;
  /** Makes this a picker of folders, which offers New folder instead of Upload. `folder` is undefined outside any folder. */
  renderFooter?: (folder: DriveItem | undefined) => ReactNode;
}

function getTabOfPath([outermostFolder]: NamedDriveItem[]): DriveTab {
  return outermostFolder?.parentId === null
    ? outermostFolder.spaceType
    : "shared";
}

export function DrivePicker({
  title,
  initialPath,
  getRowProps,
  renderFooter
}: DrivePickerProps): ReactNode {
  const { t } = useTranslation();
  const createFolder = useCreateFolder();
  const uploadDocuments = useUploadDocuments();
  const [tab, setTab] = useState(
    initialPath ? getTabOfPath(initialPath) : "personal"
  );
  const [path, setPath] = useState<OpenedFolder[]>(
    initialPath?.filter(item => !isMyFiles(item)) ?? []
  );
  const folderId = path.at(-1)?.id;
  const listing = useListing({ tab, folderId });
  const { folder } = listing;
  const openFolder = (opened: OpenedFolder): void => setPath([...path, opened]);
  const closeFolder = (): void => setPath(path.slice(0, -1));
  useAndroidBack(path.length > 0, closeFolder);

  function renderItem(item: DriveItem): ReactElement {
    return (
      <DriveItemRow
        item={item}
        hasChevron={item.isFolder}
        onPress={item.isFolder ? () => openFolder(item) : undefined}
        {...getRowProps(item)}
      />
    );
  }

  const toolbar =
    path.length === 0 ? (
      <DriveTabs value={tab} onChange={setTab} />
    ) : (
      <Breadcrumbs
        items={[{ name: t(`drive.tabs.${tab}`) }, ...path]}
        onSelect={(_item, index) => setPath(path.slice(0, index))}
      />
    );
  const isFolderPicker = renderFooter !== undefined;
  const writableFolder = folder?.permissions.upload ? folder : undefined;
  const newFolderAction = writableFolder && {
    label: t("drive.actions.newFolder"),
    icon: FolderPlus,
    onPress: () => createFolder(writableFolder.id)
  };
  const uploadAction = writableFolder && {
    label: t("drive.actions.upload"),
    icon: Upload,
    onPress: () => uploadDocuments({ parentId: writableFolder.id })
  };
  const addAction = isFolderPicker ? newFolderAction : uploadAction;
  const leaveAction =
    path.length > 0
      ? { label: t("common.back"), onPress: closeFolder }
      : { label: t("drive.tabs.personal"), onPress: () => setTab("personal") };

  return (
    <FullScreenPanel
      title={title}
      toolbar={toolbar}
      actions={[addAction]}
      footer={renderFooter?.(folder)}
    >
      {listing.kind === "spaces" ? (
        <SpaceList onOpen={openFolder} />
      ) : (
        <PagedList
          key={folderId ?? tab}
          query={listing.query}
          renderItem={renderItem}
          header={
            !isFolderPicker && folder && <PendingUploads targetId={folder.id} />
          }
          empty={{
            icon: FolderOpen,
            message: t(`drive.empty.${listing.kind}`),
            action: addAction ?? leaveAction
          }}
        />
      )}
    </FullScreenPanel>
  );
}
