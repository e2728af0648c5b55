import { getFileKind, type FileKind } from "@chancery/shared";
import File from "lucide-react-native/icons/file";
import FileArchive from "lucide-react-native/icons/file-archive";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import Film from "lucide-react-native/icons/film";
import Image from "lucide-react-native/icons/image";
import Music from "lucide-react-native/icons/music";
import Presentation from "lucide-react-native/icons/presentation";
import type { ReactNode } from "react";
import { sizes, type TileColor } from "../../styles";
import type { IconComponent } from "./Icon";
import { IconTile } from "./IconTile";

const TILES: Record<FileKind, { icon: IconComponent; color: TileColor }> = {
  pdf: { icon: FileText, color: "coral" },
  document: { icon: FileText, color: "blue" },
  spreadsheet: { icon: FileSpreadsheet, color: "green" },
  presentation: { icon: Presentation, color: "amber" },
  text: { icon: FileText, color: "sky" },
  image: { icon: Image, color: "violet" },
  video: { icon: Film, color: "violet" },
  audio: { icon: Music, color: "violet" },
  archive: { icon: FileArchive, color: "amber" },
  other: { icon: File, color: "sky" }
};

interface FileIconProps {
  /** The file's name. */
  name: string;
  size?: number;
}

export function FileIcon({
  name,
  size = sizes.rowIcon
}: FileIconProps): ReactNode {
  return <IconTile {...TILES[getFileKind(name)]} size={size} />;
}
