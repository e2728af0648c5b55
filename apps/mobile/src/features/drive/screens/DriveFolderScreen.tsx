import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Breadcrumbs } from "../../../components/ui";
import type { StackScreenProps } from "../../../navigation";
import { ListingScreen } from "../browser/ListingScreen";
import { useListing } from "../browser/use-listing";
import { getItemName, isMyFiles, type NamedDriveItem } from "../item-text";

export function DriveFolderScreen({
  navigation,
  route
}: StackScreenProps<"DriveFolder">): ReactNode {
  const { t } = useTranslation();
  const { folderId } = route.params;
  const listing = useListing({ folderId });
  const { folder } = listing;
  const name = folder ? getItemName(t, folder) : t("drive.title");
  const path =
    folder && folder.ancestors.length > 0 ? [...folder.ancestors, folder] : [];

  /** Returns to the ancestor's screen if it is in the stack. It is absent if a search led here. */
  function openAncestor(ancestor: NamedDriveItem): void {
    if (isMyFiles(ancestor)) return navigation.popTo("Drive");
    const popCount = [...navigation.getState().routes]
      .reverse()
      .findIndex(
        ({ params }) =>
          params && "folderId" in params && params.folderId === ancestor.id
      );
    if (popCount > 0) navigation.pop(popCount);
    else navigation.replace("DriveFolder", { folderId: ancestor.id });
  }

  return (
    <ListingScreen
      title={name}
      listing={listing}
      actions={[
        folder && {
          label: t("drive.search.inFolder"),
          icon: Search,
          onPress: () =>
            navigation.push("DriveSearch", { folder: { id: folderId, name } })
        }
      ]}
      toolbar={
        path.length > 0 && (
          <Breadcrumbs
            items={path.map(item => ({ ...item, name: getItemName(t, item) }))}
            onSelect={openAncestor}
          />
        )
      }
    />
  );
}
