import { useState, type ReactNode, type Ref } from "react";
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle
} from "react-native";
import {
  createStyles,
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  typography,
  useTheme
} from "../../styles";
import { Icon, type IconComponent } from "./Icon";

const BORDER_WIDTH = 1.5;

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The accessible name. `TextField` also shows it. */
  label: string;
  icon?: IconComponent;
  /** A button or a unit at the right edge. */
  accessory?: ReactNode;
  isInvalid?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The grey text box. In a form, use `TextField`. */
export function Input({
  label,
  icon,
  accessory,
  isInvalid,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const styles = useInputStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        containerStyle
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} color={isFocused ? "accent" : "textSecondary"} />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

export const useInputStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.fill,
    backgroundColor: colors.fill
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  icon: { paddingLeft: spacing.md },
  accessory: { marginVertical: -BORDER_WIDTH },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    // The box draws the focus outline.
    outlineStyle: "solid",
    outlineWidth: 0
  },
  multiline: {
    minHeight: 104,
    maxHeight: 240,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: "top"
  }
}));
