import { useTranslation } from "react-i18next";
import { useToast } from "../../../components/ui";
import { useSession } from "../../../hooks";
import { useConversationPicker } from "./use-conversation-picker";

/** May be async. */
type EnqueueMessage = (conversationId: string) => unknown;

/** Returns a function that calls `enqueueMessage` for each chat that the user picks. It resolves with false if there is none. */
export function useSendToChats(): (
  enqueueMessage: EnqueueMessage
) => Promise<boolean> {
  const { t } = useTranslation();
  const { realtime } = useSession();
  const { showToast } = useToast();
  const pickConversations = useConversationPicker();
  return async enqueueMessage => {
    const ids = await pickConversations({
      title: t("chatScreens.picker.title")
    });
    if (ids.length === 0) return false;
    for (const id of ids) await enqueueMessage(id);
    if (realtime.isReady) {
      showToast(t("chatScreens.picker.sending", { count: ids.length }));
    } else {
      showToast(t("chatScreens.picker.queued"), { tone: "info" });
    }
    return true;
  };
}
