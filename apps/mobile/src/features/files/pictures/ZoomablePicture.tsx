import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useZoomGesture } from "./use-zoom-gesture";

interface ZoomablePictureProps {
  uri: string;
  label: string;
  /** `step` is 1 for a swipe to the next picture and -1 for the previous. */
  onSwipe: (step: number) => void;
  onDecodeError: () => void;
}

export function ZoomablePicture({
  uri,
  label,
  onSwipe,
  onDecodeError
}: ZoomablePictureProps): ReactNode {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, translateX, translateY, scale } = useZoomGesture(
    viewport,
    aspectRatio,
    onSwipe
  );
  const reportDecodeError = useEffectEvent(onDecodeError);

  useEffect(() => {
    let isCurrent = true;
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => isCurrent && reportDecodeError()
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View
          style={[
            styles.picture,
            { transform: [{ translateX }, { translateY }, { scale }] }
          ]}
        >
          {/* By default Android decodes a local picture at the view's size, which blurs when zoomed. */}
          <Image
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  picture: { flex: 1, pointerEvents: "none" }
});
