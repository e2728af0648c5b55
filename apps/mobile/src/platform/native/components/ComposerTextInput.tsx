import type { ReactNode } from "react";
import { TextInput } from "react-native";
import type { ComposerTextInputProps } from "../../components";

export function ComposerTextInput({
  onSend,
  ...props
}: ComposerTextInputProps): ReactNode {
  return <TextInput {...props} multiline submitBehavior="newline" />;
}
