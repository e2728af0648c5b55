import type { ReactNode } from "react";
import { TextInput } from "react-native";
import { MAX_FONT_SCALE } from "../../../styles";
import type { ComposerTextInputProps } from "../../components";

export function ComposerTextInput({
  onSend,
  ...props
}: ComposerTextInputProps): ReactNode {
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      multiline
      submitBehavior="newline"
    />
  );
}
