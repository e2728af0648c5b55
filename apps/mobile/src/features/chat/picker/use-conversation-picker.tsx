import { useOverlay } from "../../../components/ui";
import { ConversationPicker } from "./ConversationPicker";

/** Returns a function that asks for one or more chats. It resolves with no ids if the user closes the picker. */
export function useConversationPicker(): (options: {
  title: string;
}) => Promise<string[]> {
  const openOverlay = useOverlay();
  return async ({ title }) => {
    const ids = await openOverlay<string[]>(close => (
      <ConversationPicker title={title} onConfirm={close} />
    ));
    return ids ?? [];
  };
}
