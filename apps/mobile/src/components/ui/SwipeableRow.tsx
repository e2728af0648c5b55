import { useRecyclingState } from "@shopify/flash-list";
import { useContext, useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useSharedValue,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  COMPACT_FONT_SCALE,
  createStyles,
  durationsMs,
  spacing,
  tones,
  useTheme,
  type Tone
} from "../../styles";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import type { LabeledAction } from "./toast-context";
import { Touchable, TouchDisabledContext } from "./Touchable";

const ACTION_WIDTH = 80;
const ACTIVATION_DISTANCE = 12;
const TIMING = { duration: durationsMs.press };

export interface SwipeAction extends LabeledAction {
  icon: IconComponent;
  tone: Tone;
}

interface SwipeableRowProps {
  /** The row closes when a list recycles it for another item. */
  itemId: string;
  /** Offer the same actions on long press, for users who cannot swipe. */
  actions: SwipeAction[];
  children: ReactNode;
}

/** Reveals `actions` when the row is swiped to the left. */
export function SwipeableRow({
  itemId,
  actions,
  children
}: SwipeableRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId]);
  const isTouchDisabled = useContext(TouchDisabledContext);
  const translateX = useSharedValue(0);
  const openOffset = -actions.length * ACTION_WIDTH;

  useEffect(() => translateX.set(0), [itemId, translateX]);

  function animateOffset(offset: number): void {
    "worklet";
    translateX.set(
      withTiming(offset, TIMING, isFinished => {
        if (isFinished && offset === 0) scheduleOnRN(setIsRevealed, false);
      })
    );
  }

  const panGesture = Gesture.Pan()
    // A closed row ignores a swipe to the right, which is the back gesture on iOS.
    .activeOffsetX(
      isRevealed
        ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]
        : -ACTIVATION_DISTANCE
    )
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsRevealed, true))
    .onChange(({ changeX }) =>
      translateX.set(clamp(translateX.get() + changeX, openOffset, 0))
    )
    .onEnd(({ velocityX }) => {
      const projectedOffset = translateX.get() + velocityX / 10;
      animateOffset(projectedOffset < openOffset / 2 ? openOffset : 0);
    });

  return (
    <View style={styles.container}>
      {isRevealed && (
        <View style={styles.actions}>
          {actions.map(action => (
            <SwipeActionButton
              key={action.label}
              {...action}
              onPress={() => {
                animateOffset(0);
                return action.onPress();
              }}
            />
          ))}
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={[styles.row, { transform: [{ translateX }] }]}>
          <TouchDisabledContext value={isTouchDisabled || isRevealed}>
            {children}
          </TouchDisabledContext>
          {isRevealed && (
            <Pressable
              role="button"
              aria-label={t("common.close")}
              onPress={() => animateOffset(0)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

function SwipeActionButton({
  label,
  icon,
  tone,
  onPress
}: SwipeAction): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <Touchable
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} />
      <Text
        variant="label"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { overflow: "hidden" },
  row: { backgroundColor: colors.page },
  actions: {
    ...StyleSheet.absoluteFill,
    flexDirection: "row",
    justifyContent: "flex-end"
  },
  action: {
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs
  }
}));
