import type { ComposerTextInputProps } from "@chancery/mobile/platform";
import type { KeyboardEvent, ReactNode } from "react";
import { TextInput } from "react-native";

/** Safari ends composition before the keydown that confirms it, and marks that event only with this key code. */
const IME_KEY_CODE = 229;

export function ComposerTextInput({
  onSend,
  ...props
}: ComposerTextInputProps): ReactNode {
  function handleKeyDown(event: KeyboardEvent): void {
    const isComposing =
      event.nativeEvent.isComposing || event.keyCode === IME_KEY_CODE;
    if (event.key !== "Enter" || event.shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  }

  return (
    <div className="composer" onKeyDownCapture={handleKeyDown}>
      <TextInput {...props} multiline />
    </div>
  );
}
