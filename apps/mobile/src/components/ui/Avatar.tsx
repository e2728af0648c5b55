import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { avatarColors, radius, sizes } from "../../styles";
import { Icon } from "./Icon";
import { RemoteImage } from "./RemoteImage";
import { Text } from "./Text";

const DIAMETERS = {
  tiny: 24,
  small: 36,
  medium: sizes.rowIcon,
  large: 48,
  profile: 116
};

export interface AvatarProps {
  name: string;
  /** The user's `avatarUrl`. */
  url?: string | null;
  size?: keyof typeof DIAMETERS;
  isGroup?: boolean;
}

function getAvatarColor(name: string): string | undefined {
  const checksum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0
  );
  return avatarColors[checksum % avatarColors.length];
}

function getInitial(name: string): string {
  const [initial = ""] = name.trim();
  return initial.toUpperCase();
}

/** Decorative: the name is expected beside it. */
export function Avatar({
  name,
  url,
  size = "medium",
  isGroup
}: AvatarProps): ReactNode {
  const diameter = DIAMETERS[size];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: diameter,
          height: diameter,
          backgroundColor: getAvatarColor(name)
        }
      ]}
    >
      {isGroup ? (
        <Icon icon={Users} size={diameter / 2} color="onAccent" />
      ) : (
        <Text
          variant="label"
          color="onAccent"
          allowFontScaling={false}
          style={{ fontSize: diameter * 0.42, lineHeight: diameter * 0.6 }}
        >
          {getInitial(name)}
        </Text>
      )}
      {url ? (
        <RemoteImage
          isTransparent
          source={url}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    overflow: "hidden"
  }
});
