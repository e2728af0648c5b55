import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { tileColors, useTheme, type TileColor } from "../../styles";
import type { IconComponent } from "./Icon";

interface IconTileProps {
  icon: IconComponent;
  color: TileColor;
  size?: number;
}

export function IconTile({
  icon: Glyph,
  color,
  size = 36
}: IconTileProps): ReactNode {
  const { scheme } = useTheme();
  const palette = tileColors[color];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 3,
          backgroundColor: palette[scheme]
        }
      ]}
    >
      <Glyph size={Math.round(size * 0.53)} color={palette.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" }
});
