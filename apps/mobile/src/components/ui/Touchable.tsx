import { createContext, useContext, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle
} from "react-native";
import { usePlatform } from "../../platform";
import { createStyles } from "../../styles";
import { Motion } from "./Motion";
import { useHandlerRunner, type PressHandler } from "./toast-context";

/** Disables every Touchable below its provider. */
export const TouchDisabledContext = createContext(false);

interface TouchableProps extends Omit<
  PressableProps,
  "children" | "style" | "onPress" | "onLongPress"
> {
  /** The pressed state: "highlight" for rows, "scale" for buttons. */
  feedback?: "highlight" | "scale";
  onPress?: PressHandler;
  onLongPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a pressed state, a haptic tap on long press, and error reporting. */
export function Touchable({
  feedback = "highlight",
  onPress,
  onLongPress,
  disabled,
  style,
  children,
  ...props
}: TouchableProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = usePlatform();
  const runHandler = useHandlerRunner();
  const isTouchDisabled = useContext(TouchDisabledContext);
  const isHighlighted = feedback === "highlight";

  function handleLongPress(handler: PressHandler): void {
    haptics.playEffect("impact");
    void runHandler(handler);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled || isTouchDisabled}
      onPress={onPress && (() => void runHandler(onPress))}
      onLongPress={onLongPress && (() => handleLongPress(onLongPress))}
      accessibilityActions={
        onLongPress && [{ name: "longpress", label: t("common.actions") }]
      }
      onAccessibilityAction={
        onLongPress && (() => handleLongPress(onLongPress))
      }
      style={({ pressed }) => [
        isHighlighted && styles.clipped,
        style,
        pressed && !isHighlighted && styles.scaled
      ]}
      {...props}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && isHighlighted && (
            <Motion animation="press" style={styles.highlight} />
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  clipped: { overflow: "hidden" },
  scaled: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  highlight: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.pressed,
    pointerEvents: "none"
  }
}));
