import { resolveFileSource, type FileSource } from "@chancery/client";
import type { ThumbnailSize } from "@chancery/shared";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle
} from "react-native";
import { useCachedFile } from "../../hooks";
import { createStyles } from "../../styles";
import { Icon } from "./Icon";

interface RemoteImageProps {
  source: FileSource;
  size?: ThumbnailSize;
  /** Leaves whatever is behind it visible until the picture has loaded. */
  isTransparent?: boolean;
  /** Must give it a size. */
  style: StyleProp<ViewStyle>;
}

/** A picture's cached thumbnail. It is decorative: label the control that contains it. */
export function RemoteImage({
  source,
  size = "small",
  isTransparent,
  style
}: RemoteImageProps): ReactNode {
  const styles = useStyles();
  const { data, isError } = useCachedFile(
    resolveFileSource(source, "picture.jpg"),
    size
  );
  if (isTransparent && !data) return null;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {data ? (
        <Image source={{ uri: data.uri }} style={StyleSheet.absoluteFill} />
      ) : (
        isError && <Icon icon={ImageOff} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.fill
  }
}));
