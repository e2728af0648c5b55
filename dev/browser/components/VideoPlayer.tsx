import type { VideoPlayerProps } from "@chancery/mobile/platform";
import { useFileUri } from "@chancery/mobile/platform/common";
import type { ReactNode } from "react";
import { View } from "react-native";

export function VideoPlayer(props: VideoPlayerProps): ReactNode {
  return (
    <View style={props.style ?? { flex: 1 }}>
      <video
        className="embedded-content"
        src={useFileUri(props.file, props.onError)}
        aria-label={props.accessibilityLabel}
        controls
        autoPlay
        onError={() => props.onError()}
      />
    </View>
  );
}
