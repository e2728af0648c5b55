import type { DriveItem } from "@chancery/shared";
import Folder from "lucide-react-native/icons/folder";
import type { ReactNode } from "react";
import { IconTile, Row, type RowProps } from "../../components/ui";
import { useCurrentUser } from "../../hooks";
import { useFormatters } from "../../i18n";
// Not from the index: it loads the attachment registries, which import the drive's pickers.
import { FileIcon } from "../files/FileIcon";

export const DRIVE_TILE_SIZE = 40;

interface DriveItemIconProps {
  item: DriveItem;
  size?: number;
}

export function DriveItemIcon({
  item,
  size = DRIVE_TILE_SIZE
}: DriveItemIconProps): ReactNode {
  return item.isFolder ? (
    <IconTile icon={Folder} color="amber" size={size} />
  ) : (
    <FileIcon name={item.name} size={size} />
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
      subtitle={rowProps.subtitle ?? subtitleParts.filter(Boolean).join(" · ")}
    />
  );
}
