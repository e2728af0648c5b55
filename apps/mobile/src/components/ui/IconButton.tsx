import type { ReactNode } from "react";
import { createStyles, radius, sizes, type ColorName } from "../../styles";
import { Icon, type IconComponent } from "./Icon";
import type { LabeledAction } from "./toast-context";
import { Touchable } from "./Touchable";

export interface IconButtonProps extends LabeledAction {
  icon: IconComponent;
  variant?: "plain" | "outlined" | "filled";
  color?: ColorName;
  isDisabled?: boolean;
}

/** `label` is the accessible name. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = variant === "filled" ? "onAccent" : "text",
  isDisabled
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      feedback={variant === "filled" ? "scale" : "highlight"}
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon icon={icon} size={sizes.iconLarge} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center"
  },
  plain: { borderRadius: radius.full },
  outlined: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider
  },
  filled: { borderRadius: radius.full, backgroundColor: colors.accentFill },
  disabled: { opacity: 0.45 }
}));
