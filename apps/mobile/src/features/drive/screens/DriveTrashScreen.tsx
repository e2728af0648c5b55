import { DRIVE_TRASH_RETENTION_DAYS, type DriveItem } from "@chancery/shared";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  PagedList,
  Screen,
  useActionSheet,
  useConfirm,
  useToast
} from "../../../components/ui";
import { useApiMutation, useApiPages } from "../../../hooks";
import { useFormatters } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import { DriveItemRow } from "../DriveItemRow";

function useTrashMenu(): (item: DriveItem) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const showActionSheet = useActionSheet();
  const restoreMutation = useApiMutation("restoreDriveItem");
  const purgeMutation = useApiMutation("purgeDriveItem");

  async function restoreItem({ id }: DriveItem): Promise<void> {
    const { name } = await restoreMutation.mutateAsync({ params: { id } });
    showToast(t("drive.trash.restored", { name }));
  }

  async function purgeItem({ id, name }: DriveItem): Promise<void> {
    const isConfirmed = await confirm({
      title: t("drive.trash.purgeTitle", { name }),
      message: t("drive.trash.purgeMessage"),
      confirmLabel: t("drive.trash.purge"),
      isDestructive: true
    });
    if (isConfirmed) await purgeMutation.mutateAsync({ params: { id } });
  }

  return item =>
    showActionSheet({
      title: item.name,
      actions: [
        {
          label: t("drive.trash.restore"),
          icon: RotateCcw,
          onPress: () => restoreItem(item)
        },
        item.isSpaceManager && {
          label: t("drive.trash.purge"),
          icon: Trash,
          isDestructive: true,
          onPress: () => purgeItem(item)
        }
      ]
    });
}

export function DriveTrashScreen({
  navigation
}: StackScreenProps<"DriveTrash">): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const showMenu = useTrashMenu();
  const query = useApiPages("listDriveTrash", { query: {} });
  return (
    <Screen
      title={t("drive.trash.title")}
      subtitle={t("drive.trash.retention", {
        days: DRIVE_TRASH_RETENTION_DAYS
      })}
    >
      <PagedList
        query={query}
        empty={{
          icon: Trash,
          message: t("drive.trash.empty"),
          action: {
            label: t("drive.actions.backToFiles"),
            onPress: () => navigation.goBack()
          }
        }}
        renderItem={item => (
          <DriveItemRow
            item={item}
            subtitle={t("drive.trash.dates", {
              trashedOn: formatDate(item.trashedAt),
              expiresOn: formatDate(item.expiresAt)
            })}
            onPress={() => showMenu(item)}
          />
        )}
      />
    </Screen>
  );
}
