import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties
} from "react-native-reanimated";
import { durationsMs } from "../../styles";

const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };

const ANIMATIONS = {
  press: { animationName: FADE_IN, animationDuration: durationsMs.press },
  fadeIn: { animationName: FADE_IN, animationDuration: durationsMs.overlay },
  fadeOut: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
    animationDuration: durationsMs.overlay,
    animationFillMode: "forwards"
  },
  slideIn: {
    animationName: {
      from: { opacity: 0, transform: [{ translateY: 24 }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] }
    },
    animationDuration: durationsMs.overlay,
    animationTimingFunction: "ease-out"
  },
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
    animationDuration: 800,
    animationDirection: "alternate",
    animationIterationCount: "infinite"
  }
} satisfies Record<string, CSSAnimationProperties>;

interface MotionProps extends ViewProps {
  animation: keyof typeof ANIMATIONS;
}

/** A View that plays `animation` on the UI thread, unless the user prefers reduced motion. */
export function Motion({ animation, style, ...props }: MotionProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[style, !isMotionReduced && ANIMATIONS[animation]]}
      {...props}
    />
  );
}
