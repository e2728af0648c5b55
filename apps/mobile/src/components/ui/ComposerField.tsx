import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePlatform, type ComposerTextInputProps } from "../../platform";
import { radius, sizes, spacing, typography, useTheme } from "../../styles";
import { useHandlerRunner } from "./toast-context";

interface ComposerFieldProps extends ComposerTextInputProps {
  /** The placeholder and the accessible name. */
  label: string;
  background: "surface" | "fill";
  /** Buttons inside the field, at its right edge. */
  children: ReactNode;
}

/** The rounded message field, which grows with its text. */
export function ComposerField({
  label,
  background,
  onSend,
  children,
  ...inputProps
}: ComposerFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { ComposerTextInput } = usePlatform().components;
  const runHandler = useHandlerRunner();
  return (
    <View style={[styles.field, { backgroundColor: colors[background] }]}>
      <ComposerTextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        onSend={() => void runHandler(onSend)}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "flex-end",
    borderRadius: radius.xl
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 3 * sizes.touchTarget,
    lineHeight: 22,
    paddingLeft: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    // The caret shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0
  }
});
