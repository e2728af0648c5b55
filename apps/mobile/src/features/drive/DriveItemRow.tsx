import type { DriveItem } from "@chancery/shared";
import Folder from "lucide-react-native/icons/folder";
import type { ReactNode } from "react";
import { FileIcon, IconTile, Row, type RowProps } from "../../components/ui";
import { useCurrentUser } from "../../hooks";
import { joinParts, useFormatters } from "../../i18n";
import { sizes } from "../../styles";

function DriveItemIcon({ item }: { item: DriveItem }): ReactNode {
  return item.isFolder ? (
    <IconTile icon={Folder} color="amber" size={sizes.rowIcon} />
  ) : (
    <FileIcon name={item.name} />
  );
}

export function DriveItemRow({
  item,
  ...rowProps
}: Partial<RowProps> & { item: DriveItem }): ReactNode {
  const { formatFileSize, formatListTime } = useFormatters();
  const user = useCurrentUser();
  const subtitleParts = [
    formatListTime(item.updatedAt),
    !item.isFolder && formatFileSize(item.size),
    item.ownerId !== user.id && item.owner?.name
  ];
  return (
    <Row
      title={item.name}
      leading={<DriveItemIcon item={item} />}
      {...rowProps}
      subtitle={rowProps.subtitle ?? joinParts(...subtitleParts)}
    />
  );
}
