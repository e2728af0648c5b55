import type { ReactNode } from "react";
import Video from "react-native-video";
import { useIsAppLocked } from "../../../hooks/use-app-lock";
import { useFileUri } from "../../common/use-file-uri";
import type { VideoPlayerProps } from "../../components";

export function VideoPlayer({
  file,
  accessibilityLabel,
  onError,
  style = { flex: 1 }
}: VideoPlayerProps): ReactNode {
  const uri = useFileUri(file, onError);
  const isAppLocked = useIsAppLocked();
  // The player resumes by itself in the foreground, and its full-screen view is above the lock.
  if (!uri || isAppLocked) return null;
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
