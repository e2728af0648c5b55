import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import {
  clamp,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 6;
const TAP_ZOOM_SCALE = 2.5;
const TAP_TOLERANCE = 12;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomGesture {
  gesture: ComposedGesture;
  translateX: SharedValue<number>;
  translateY: SharedValue<number>;
  scale: SharedValue<number>;
}

/** Pinch and double tap zoom around the fingers. A drag pans a zoomed picture, and swipes any other. */
export function useZoomGesture(
  { width, height }: { width: number; height: number },
  aspectRatio: number,
  onSwipe: (step: number) => void
): ZoomGesture {
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const isSwipe = useSharedValue(false);
  const fittedWidth = Math.min(width, height * aspectRatio);

  /** How far the picture can move before an edge comes into the viewport. */
  function getPanLimits(targetScale: number): { x: number; y: number } {
    "worklet";
    const scaledWidth = fittedWidth * targetScale;
    return {
      x: Math.max(0, (scaledWidth - width) / 2),
      y: Math.max(0, (scaledWidth / aspectRatio - height) / 2)
    };
  }

  /** The translation at `targetScale` that keeps the point under (focalX, focalY) in place. */
  function getZoomedTranslation(
    targetScale: number,
    focalX: number,
    focalY: number
  ): { x: number; y: number } {
    "worklet";
    const limits = getPanLimits(targetScale);
    const ratio = targetScale / scale.get();
    const x = (focalX - width / 2) * (1 - ratio) + translateX.get() * ratio;
    const y = (focalY - height / 2) * (1 - ratio) + translateY.get() * ratio;
    return {
      x: clamp(x, -limits.x, limits.x),
      y: clamp(y, -limits.y, limits.y)
    };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const targetScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const { x, y } = getZoomedTranslation(targetScale, focalX, focalY);
    isSwipe.set(false);
    scale.set(targetScale);
    translateX.set(x);
    translateY.set(y);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_TOLERANCE * 2)
    .onStart(tap => {
      const targetScale = scale.get() > 1 ? 1 : TAP_ZOOM_SCALE;
      const { x, y } = getZoomedTranslation(targetScale, tap.x, tap.y);
      scale.set(withTiming(targetScale));
      translateX.set(withTiming(x));
      translateY.set(withTiming(y));
    });

  const pan = Gesture.Pan()
    .minDistance(TAP_TOLERANCE)
    .averageTouches(true)
    .onBegin(() => isSwipe.set(scale.get() === 1))
    .onChange(({ changeX, changeY }) => {
      const { x, y } = getPanLimits(scale.get());
      translateX.set(clamp(translateX.get() + changeX, -x, x));
      translateY.set(clamp(translateY.get() + changeY, -y, y));
    })
    .onEnd(({ translationX, velocityX, velocityY }) => {
      if (isSwipe.get() && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
      const { x, y } = getPanLimits(scale.get());
      if (x > 0) {
        translateX.set(withDecay({ velocity: velocityX, clamp: [-x, x] }));
      }
      if (y > 0) {
        translateY.set(withDecay({ velocity: velocityY, clamp: [-y, y] }));
      }
    });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    translateX,
    translateY,
    scale
  };
}
