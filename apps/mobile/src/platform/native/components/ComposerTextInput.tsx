import type { ReactNode } from "react";
import { Platform, TextInput } from "react-native";
import { MAX_FONT_SCALE } from "../../../styles";
import type { ComposerTextInputProps } from "../../components";

export function ComposerTextInput({
  onSend,
  ...props
}: ComposerTextInputProps): ReactNode {
  // iOS measures the previous text when `value` is cleared, so the field would stay tall after a send.
  const isLimitedToOneLine = Platform.OS === "ios" && props.value === "";
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      multiline
      numberOfLines={isLimitedToOneLine ? 1 : undefined}
      submitBehavior="newline"
    />
  );
}
