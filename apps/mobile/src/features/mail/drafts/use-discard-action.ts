import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useConfirm, type SwipeAction } from "../../../components/ui";
import type { LocalDraft } from "./local-draft";
import { useLocalDraftStore } from "./use-local-drafts";

export function useDiscardAction(
  getDraft: () => LocalDraft,
  onDone?: () => void
): SwipeAction {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const store = useLocalDraftStore();

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("mail.discardTitle"),
      message: t("mail.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    store.queueDiscard(getDraft());
    onDone?.();
  }

  return {
    label: t("mail.discardDraft"),
    icon: Trash,
    tone: "danger",
    onPress: discardDraft
  };
}
