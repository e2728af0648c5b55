import Blocks from "lucide-react-native/icons/blocks";
import type { ReactNode } from "react";
import { IconTile, RemoteImage } from "../../components/ui";
import { TILE_ICON_SIZE } from "../workbench";

interface AppIconProps {
  iconUrl: string;
  size?: number;
}

export function AppIcon({
  iconUrl,
  size = TILE_ICON_SIZE
}: AppIconProps): ReactNode {
  if (!iconUrl) return <IconTile icon={Blocks} color="sky" size={size} />;
  return (
    <RemoteImage
      source={iconUrl}
      style={{ width: size, height: size, borderRadius: size / 3 }}
    />
  );
}
