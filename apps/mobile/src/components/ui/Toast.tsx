import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStyles, radius, spacing, tones } from "../../styles";
import { TONE_ICONS } from "./Banner";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Motion } from "./Motion";
import { Text } from "./Text";
import type { ToastOptions } from "./toast-context";

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 60;
const ACTION_DURATION_MS = 4000;
/** Clears the tab bar, a footer button and the chat composer. */
const BOTTOM_OFFSET = 88;

export interface ToastContent extends ToastOptions {
  message: string;
}

interface ToastProps {
  content: ToastContent;
  onHide: () => void;
}

export function Toast({ content, onHide }: ToastProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, tone = "success", action } = content;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(onHide, getDurationMs(content));
    return () => clearTimeout(timer);
  }, [content, onHide]);

  return (
    <KeyboardStickyView
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
      pointerEvents="box-none"
    >
      <Motion
        animation="slideIn"
        style={styles.toast}
        pointerEvents={action ? "auto" : "none"}
      >
        <Icon icon={TONE_ICONS[tone]} color={tones[tone].foreground} />
        <View
          role={tone === "danger" ? "alert" : "status"}
          style={styles.message}
        >
          <Text variant="subheadStrong">{message}</Text>
        </View>
        {action && (
          <Button
            variant="text"
            label={action.label}
            onPress={() => {
              onHide();
              return action.onPress();
            }}
          />
        )}
      </Motion>
    </KeyboardStickyView>
  );
}

function getDurationMs({ message, action }: ToastContent): number {
  return (
    BASE_DURATION_MS +
    message.length * DURATION_PER_CHARACTER_MS +
    (action ? ACTION_DURATION_MS : 0)
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: "center"
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.shadow}`
  },
  message: { flexShrink: 1, paddingVertical: spacing.md }
}));
