import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const ACTIVATION_DISTANCE = 24;
const MAX_VERTICAL_DRIFT = 12;
const MIN_SWIPE_DISTANCE = 60;
/** Left to the system's back gesture. */
const LEFT_EDGE_WIDTH = 24;

interface SwipeAreaProps {
  /** 1 for a swipe to the left, and -1 for a swipe to the right. */
  onSwipe: (direction: number) => void;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactNode {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .hitSlop({ left: -LEFT_EDGE_WIDTH })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
