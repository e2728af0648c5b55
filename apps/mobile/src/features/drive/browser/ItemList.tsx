import type { DriveItem } from "@chancery/shared";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Users from "lucide-react-native/icons/users";
import Zap from "lucide-react-native/icons/zap";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import {
  Icon,
  IconButton,
  PagedList,
  StatusPill,
  useActionSheet,
  type EmptyStateProps
} from "../../../components/ui";
import { useSession } from "../../../hooks";
import { DriveItemRow } from "../DriveItemRow";
import { useItemActions } from "../use-item-actions";
import { useOpenItem } from "../use-open-item";
import type { ItemListQuery } from "./use-listing";

function ItemStatus({ item }: { item: DriveItem }): ReactNode {
  const { t } = useTranslation();
  const isInstant = useStore(
    useSession().driveUploads.instantStore,
    state => state[item.id]
  );
  if (isInstant) {
    return (
      <StatusPill
        tone="success"
        icon={Zap}
        label={t("drive.uploads.instant")}
      />
    );
  }
  if (!item.hasOwnPermissions) return null;
  return (
    <Icon
      icon={Users}
      size={16}
      color="textSecondary"
      label={t("drive.sharing.hasOwn")}
    />
  );
}

interface ItemListProps {
  query: ItemListQuery;
  empty: EmptyStateProps | null;
  header?: ReactNode;
}

export function ItemList(props: ItemListProps): ReactNode {
  const { t } = useTranslation();
  const openItem = useOpenItem();
  const listActions = useItemActions();
  const showActionSheet = useActionSheet();
  const showMenu = (item: DriveItem): void =>
    showActionSheet({ title: item.name, actions: listActions(item) });

  return (
    <PagedList
      {...props}
      renderItem={item => (
        <DriveItemRow
          item={item}
          trailing={<ItemStatus item={item} />}
          accessory={
            <IconButton
              icon={Ellipsis}
              color="textSecondary"
              label={t("drive.actions.menu", { name: item.name })}
              onPress={() => showMenu(item)}
            />
          }
          onPress={() => openItem(item)}
          onLongPress={() => showMenu(item)}
        />
      )}
    />
  );
}
