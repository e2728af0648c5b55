import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { sizes, useTheme, type ColorName } from "../../styles";

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  /** Only for an icon whose meaning no adjacent text gives. */
  label?: string;
}

export function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = "text",
  strokeWidth,
  label
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...(label
        ? { accessible: true, role: "img", "aria-label": label }
        : { "aria-hidden": true })}
    >
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
