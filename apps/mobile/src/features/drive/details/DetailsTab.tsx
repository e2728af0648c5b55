import type { DriveItemDetails } from "@chancery/shared";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Pencil from "lucide-react-native/icons/pencil";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Chip, ChipGroup, DetailRow, RowGroup } from "../../../components/ui";
import { useFormatters } from "../../../i18n";
import { useAppNavigation } from "../../../navigation";
import { spacing } from "../../../styles";
import { DriveItemRow } from "../DriveItemRow";
import { describeFlags, getItemName } from "../item-text";
import { useOpenItem } from "../use-open-item";

interface ItemProps {
  item: DriveItemDetails;
}

function LabelRows({ item }: ItemProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editAction = item.permissions.edit && {
    actionIcon: Pencil,
    onPress: () => navigation.navigate("DriveLabels", { itemId: item.id })
  };
  const tagChips = (
    <ChipGroup>
      {item.tags.map(tag => (
        <Chip key={tag} label={tag} />
      ))}
    </ChipGroup>
  );
  return (
    <RowGroup>
      <DetailRow
        label={t("drive.labels.tags")}
        value={item.tags.length > 0 ? tagChips : t("drive.labels.none")}
        {...editAction}
      />
      {Object.entries(item.attributes).map(([name, value]) => (
        <DetailRow key={name} label={name} value={value} />
      ))}
    </RowGroup>
  );
}

export function DetailsTab({ item }: ItemProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const openItem = useOpenItem();
  const parent = item.ancestors.at(-1);
  const shareAction = item.permissions.share && {
    actionIcon: Users,
    onPress: () => navigation.navigate("DriveSharing", { itemId: item.id })
  };
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <RowGroup>
        <DriveItemRow item={item} onPress={() => openItem(item)} />
      </RowGroup>
      <LabelRows item={item} />
      <RowGroup>
        {parent && (
          <DetailRow
            label={t("drive.details.location")}
            value={item.ancestors
              .map(ancestor => getItemName(t, ancestor))
              .join(" / ")}
            actionIcon={FolderOpen}
            onPress={() =>
              navigation.push("DriveFolder", { folderId: parent.id })
            }
          />
        )}
        <DetailRow label={t("drive.details.owner")} value={item.owner?.name} />
        <DetailRow
          label={t("drive.details.modified")}
          value={formatDateTime(item.updatedAt)}
        />
        <DetailRow
          label={t("drive.details.rights")}
          value={describeFlags(t, item.permissions)}
          {...shareAction}
        />
        <DetailRow
          label={t("drive.details.search")}
          value={item.textStatus && t(`drive.textStatus.${item.textStatus}`)}
        />
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.gutter }
});
