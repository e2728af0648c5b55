import { useContext, useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import {
  createStyles,
  radius,
  sizes,
  spacing,
  type ColorName
} from "../../styles";
import { Icon, type IconComponent } from "./Icon";
import { IsCoveredContext } from "./overlay/overlay-store";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import type { LabeledAction } from "./toast-context";
import { Touchable } from "./Touchable";

const CONTENT_COLORS = {
  primary: "onAccent",
  secondary: "text",
  danger: "danger",
  text: "accent"
} satisfies Record<string, ColorName>;

export interface ButtonProps extends LabeledAction {
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconComponent;
  isCompact?: boolean;
  /** The button also shows its spinner while a promise returned by `onPress` is pending. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact,
  isLoading,
  isDisabled,
  style
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const [isPending, setIsPending] = useState(false);
  const isBusy = isLoading || isPending;
  const isCovered = useContext(IsCoveredContext);
  // Under a dialog or a picker, the pending promise is waiting for the user.
  const hasSpinner = isBusy && !isCovered;
  const color = CONTENT_COLORS[variant];

  function handlePress(): unknown {
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setIsPending(true);
    return result.finally(() => setIsPending(false));
  }

  return (
    <Touchable
      feedback="scale"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style
      ]}
    >
      <View style={[styles.content, hasSpinner && styles.hidden]}>
        {icon && <Icon icon={icon} color={color} />}
        <Text
          variant={isCompact || variant === "text" ? "bodyStrong" : "button"}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {hasSpinner && <Spinner color={color} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg
  },
  primary: { backgroundColor: colors.accentFill },
  secondary: {
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface
  },
  danger: { backgroundColor: colors.dangerTint },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  compact: { minHeight: sizes.touchTarget },
  disabled: { opacity: 0.45 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 }
}));
