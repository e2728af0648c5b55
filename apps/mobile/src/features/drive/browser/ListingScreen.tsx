import { DRIVE_SORT_ORDERS } from "@chancery/shared";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Screen,
  useActionSheet,
  type ScreenProps
} from "../../../components/ui";
import { useAppNavigation } from "../../../navigation";
import { PendingUploads } from "../uploads/PendingUploads";
import { usePendingUploads } from "../uploads/use-pending-uploads";
import { useUploadDocuments } from "../uploads/use-upload-documents";
import { useItemActions } from "../use-item-actions";
import { FolderFooter } from "./FolderFooter";
import { ItemList } from "./ItemList";
import { useSortStore } from "./sort-store";
import { SpaceList } from "./SpaceList";
import type { Listing } from "./use-listing";

function ListingContent({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const uploadDocuments = useUploadDocuments();
  const { folder } = listing;
  const hasUploads = usePendingUploads().some(
    upload => upload.payload.target.parentId === folder?.id
  );

  if (listing.kind === "spaces") {
    return (
      <SpaceList
        onOpen={({ id }) => navigation.push("DriveFolder", { folderId: id })}
      />
    );
  }
  if (listing.kind === "shared") {
    const action = {
      label: t("drive.actions.findFile"),
      onPress: () => navigation.navigate("DriveSearch", {})
    };
    return (
      <ItemList
        query={listing.query}
        empty={{ icon: Users, message: t("drive.empty.shared"), action }}
      />
    );
  }

  const action = folder?.permissions.upload
    ? {
        label: t("drive.actions.chooseFiles"),
        onPress: () => uploadDocuments({ parentId: folder.id })
      }
    : undefined;
  const message = t(
    action && folder?.parentId === null
      ? "drive.empty.drive"
      : "drive.empty.folder"
  );
  return (
    <ItemList
      key={folder?.id}
      query={listing.query}
      header={folder && <PendingUploads targetId={folder.id} />}
      empty={hasUploads ? null : { icon: FolderOpen, message, action }}
    />
  );
}

interface ListingScreenProps extends Pick<
  ScreenProps,
  "title" | "toolbar" | "actions"
> {
  listing: Listing;
}

/** The frame that the drive's tabs and its folders share. */
export function ListingScreen({
  listing,
  actions = [],
  ...screenProps
}: ListingScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showActionSheet = useActionSheet();
  const listActions = useItemActions();
  const currentSort = useSortStore(state => state.sort);
  const { folder } = listing;

  function showSortOrders(): void {
    showActionSheet({
      title: t("drive.sort.title"),
      actions: DRIVE_SORT_ORDERS.map(sort => ({
        label: t(`drive.sort.${sort}`),
        isSelected: sort === currentSort,
        onPress: () => useSortStore.setState({ sort })
      }))
    });
  }

  function showMenu(): void {
    showActionSheet({
      actions: [
        listing.kind !== "spaces" && {
          label: t("drive.sort.title"),
          description: t(`drive.sort.${currentSort}`),
          icon: ArrowUpDown,
          onPress: showSortOrders
        },
        ...(folder
          ? listActions(folder, { onTrashed: () => navigation.goBack() })
          : []),
        !folder?.parentId && {
          label: t("drive.trash.title"),
          icon: Trash,
          onPress: () => navigation.navigate("DriveTrash")
        }
      ]
    });
  }

  return (
    <Screen
      {...screenProps}
      actions={[
        ...actions,
        { label: t("common.more"), icon: Ellipsis, onPress: showMenu }
      ]}
      footer={folder?.permissions.upload && <FolderFooter folder={folder} />}
    >
      <ListingContent listing={listing} />
    </Screen>
  );
}
