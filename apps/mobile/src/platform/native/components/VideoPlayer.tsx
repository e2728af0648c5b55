import type { ReactNode } from "react";
import Video from "react-native-video";
import { useFileUri } from "../../common/use-file-uri";
import type { VideoPlayerProps } from "../../components";

export function VideoPlayer({
  file,
  accessibilityLabel,
  onError,
  style = { flex: 1 }
}: VideoPlayerProps): ReactNode {
  const uri = useFileUri(file, onError);
  if (!uri) return null;
  return (
    <Video
      source={{ uri }}
      accessibilityLabel={accessibilityLabel}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      style={style}
      onError={() => onError()}
    />
  );
}
