import type { UserSession } from "@chancery/client";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../components/ui";
import { useConnection, useDraftStore, useSession } from "../../hooks";

function countUnsentItems(
  { sendQueue, chat }: UserSession,
  drafts: unknown[]
): number {
  const queuedIds: unknown[] = sendQueue.store
    .getState()
    .items.map(item => item.id);
  // A mail keeps its draft while it is queued under the draft's id, and counts once.
  const unqueuedDrafts = drafts.filter(
    draft => !queuedIds.includes((draft as { id?: unknown } | null)?.id)
  );
  const chatDraftCount = Object.keys(chat.draftStore.getState()).length;
  return queuedIds.length + unqueuedDrafts.length + chatDraftCount;
}

/** Returns a function that says what would be lost, and signs out if the user confirms. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const session = useSession();
  const draftStore = useDraftStore();
  const { sessionManager } = useConnection();
  const confirm = useConfirm();

  return async () => {
    const drafts = Object.values(draftStore.store.getState());
    const count = countUnsentItems(session, drafts);
    const isConfirmed = await confirm({
      title: t("profile.signOut.title"),
      message:
        count > 0
          ? t("profile.signOut.unsentWarning", { count })
          : t("profile.signOut.message"),
      confirmLabel: t(
        count > 0 ? "profile.signOut.eraseAndSignOut" : "profile.signOut.action"
      ),
      isDestructive: true
    });
    if (isConfirmed) await sessionManager.signOut();
  };
}
