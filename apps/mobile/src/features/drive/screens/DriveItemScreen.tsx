import Ellipsis from "lucide-react-native/icons/ellipsis";
import Upload from "lucide-react-native/icons/upload";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  QueryView,
  Screen,
  SegmentedTabs,
  useActionSheet
} from "../../../components/ui";
import { useApiQuery } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { DetailsTab } from "../details/DetailsTab";
import { HistoryTab } from "../details/HistoryTab";
import { VersionsTab } from "../details/VersionsTab";
import { useUploadDocuments } from "../uploads/use-upload-documents";
import { useItemActions } from "../use-item-actions";

const TAB_COMPONENTS = {
  details: DetailsTab,
  versions: VersionsTab,
  history: HistoryTab
};
type ItemTab = keyof typeof TAB_COMPONENTS;
const FILE_TABS: ItemTab[] = ["details", "versions", "history"];
const FOLDER_TABS: ItemTab[] = ["details", "history"];

export function DriveItemScreen({
  navigation,
  route
}: StackScreenProps<"DriveItem">): ReactNode {
  const { t } = useTranslation();
  const showActionSheet = useActionSheet();
  const listActions = useItemActions();
  const uploadDocuments = useUploadDocuments();
  const [tab, setTab] = useState<ItemTab>("details");
  const query = useApiQuery("getDriveItem", {
    params: { id: route.params.itemId }
  });
  const item = query.data;
  const Tab = TAB_COMPONENTS[tab];
  const tabs = (item?.isFolder ? FOLDER_TABS : FILE_TABS).map(value => ({
    value,
    label: t(`drive.${value}.title`)
  }));
  const actions = item
    ? listActions(item, {
        hidesDetails: true,
        onTrashed: () => navigation.goBack()
      })
    : [];
  const menuAction = item && {
    label: t("common.more"),
    icon: Ellipsis,
    onPress: () => showActionSheet({ title: item.name, actions })
  };

  return (
    <Screen
      title={item?.name ?? t("drive.details.title")}
      actions={[actions.some(Boolean) && menuAction]}
      toolbar={
        item && <SegmentedTabs tabs={tabs} value={tab} onChange={setTab} />
      }
      footer={
        tab === "versions" &&
        item?.permissions.edit && (
          <Button
            icon={Upload}
            label={t("drive.versions.replace")}
            onPress={() => uploadDocuments({ replacedItemId: item.id })}
          />
        )
      }
    >
      <QueryView query={query}>{details => <Tab item={details} />}</QueryView>
    </Screen>
  );
}
