import type { DriveItem, DriveItemDetails, List } from "@chancery/shared";
import type { ListQueryState } from "../../../components/ui";
import { useApiPages, useApiQuery } from "../../../hooks";
import { useSortStore } from "./sort-store";

export type ItemListQuery = ListQueryState<List<DriveItem>>;

/** A folder, or one of the three tabs. */
type DriveLocation =
  { tab: DriveTab; folderId?: string } | { tab?: undefined; folderId: string };
export const DRIVE_TABS = ["personal", "department", "shared"] as const;
export type DriveTab = (typeof DRIVE_TABS)[number];

export type Listing =
  | { kind: "spaces"; folder?: undefined }
  | { kind: "shared"; query: ItemListQuery; folder?: undefined }
  | { kind: "folder"; query: ItemListQuery; folder?: DriveItemDetails };

/** Loads what a location shows. The personal tab shows the root folder of My files. */
export function useListing({ tab, folderId }: DriveLocation): Listing {
  const sort = useSortStore(state => state.sort);
  const shownTab = folderId ? undefined : tab;
  const spacesQuery = useApiQuery(
    "listDriveSpaces",
    shownTab === "personal" ? {} : null
  );
  const personalSpace = spacesQuery.data?.items.find(
    space => space.spaceType === "personal"
  );
  const id = folderId ?? personalSpace?.id;
  const folderQuery = useApiQuery(
    "getDriveItem",
    id ? { params: { id } } : null
  );
  const childrenQuery = useApiPages(
    "listDriveChildren",
    id ? { params: { id }, query: { sort } } : null
  );
  const sharedQuery = useApiPages(
    "listSharedDriveItems",
    shownTab === "shared" ? { query: { sort } } : null
  );

  if (shownTab === "department") return { kind: "spaces" };
  if (shownTab === "shared") return { kind: "shared", query: sharedQuery };
  // Until the personal space is known, its query supplies the loading and error states.
  if (!id) {
    return { kind: "folder", query: { ...spacesQuery, data: undefined } };
  }
  return { kind: "folder", query: childrenQuery, folder: folderQuery.data };
}
