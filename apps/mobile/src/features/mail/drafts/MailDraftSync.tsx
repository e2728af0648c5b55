import {
  isQueuedRequest,
  listLocalFiles,
  type SendFailure
} from "@chancery/client";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useHandlerRunner, useToast } from "../../../components/ui";
import { useIsOnline, useSession } from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import { isEditable, type LocalDraft } from "./local-draft";
import {
  useLocalDrafts,
  useLocalDraftStore,
  useQueueItem,
  useServerDrafts
} from "./use-local-drafts";

const AUTOSAVE_DELAY_MS = 1500;

interface DraftProps {
  draft: LocalDraft;
}

/** Synchronizes every local draft with the server, whether or not its editor is open. */
export function MailDraftSync(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { sendQueue } = useSession();
  useEffect(
    () =>
      sendQueue.events.subscribe("sent", item => {
        if (isQueuedRequest(item, "sendMail")) showToast(t("mail.mailSent"));
      }),
    [sendQueue, showToast, t]
  );
  return useLocalDrafts().map(draft => (
    <DraftSync key={draft.version.writerId} draft={draft} />
  ));
}

function DraftSync({ draft }: DraftProps): ReactNode {
  const queueItem = useQueueItem(draft);
  useAttachmentUploads(draft);
  useAutosave(draft);
  useFailureHandling(draft, queueItem?.failure);

  const hasUnqueuedChanges =
    draft.status === "edited" ||
    (draft.status === "saving" &&
      draft.savedAttachmentCount < draft.content.attachments.length);
  const isSynced = !hasUnqueuedChanges && !queueItem && !draft.failure;
  return isSynced && <SyncedDraftCleanup draft={draft} />;
}

/** Resumes a draft's uploads after a restart or a reconnect. The send queue uploads for a queued mail. */
function useAttachmentUploads(draft: LocalDraft): void {
  const { uploads } = useSession();
  const isOnline = useIsOnline();
  const startUploads = useEffectEvent(() => {
    if (!isEditable(draft)) return;
    // The editor shows each failure, from the upload's state.
    void Promise.allSettled([
      uploads.uploadFiles(listLocalFiles(draft.content.attachments))
    ]);
  });
  useEffect(() => {
    if (isOnline) startUploads();
  }, [isOnline]);
}

function useAutosave(draft: LocalDraft): void {
  const store = useLocalDraftStore();
  const runHandler = useHandlerRunner();
  const uploadedCount = useStore(
    useSession().uploads.store,
    () => store.listUploadedFiles(draft).length
  );
  const needsSave =
    draft.status === "edited" ||
    (draft.status === "saving" && uploadedCount > draft.savedAttachmentCount);
  useEffect(() => {
    if (!needsSave) return;
    const timer = setTimeout(
      () => void runHandler(() => store.queueSave(draft)),
      AUTOSAVE_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [needsSave, store, draft, runHandler]);
}

function useFailureHandling(
  draft: LocalDraft,
  queueFailure?: SendFailure | null
): void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const navigation = useAppNavigation();
  const store = useLocalDraftStore();
  const handleFailure = useEffectEvent((failure: SendFailure) => {
    store.handleFailure(draft, failure);
    if (draft.status !== "sending") return;
    showToast(t("mail.sendRefused"), {
      tone: "danger",
      action: {
        label: t("common.edit"),
        onPress: () => navigation.navigate("MailEditor", { draft })
      }
    });
  });
  useEffect(() => {
    if (queueFailure) handleFailure(queueFailure);
  }, [queueFailure]);
}

/** Keeps the local record until the cached Drafts list reflects it, so that the list is right offline. */
function SyncedDraftCleanup({ draft }: DraftProps): ReactNode {
  const store = useLocalDraftStore();
  const { isSuccess, isFetchedAfterMount, isFetching } = useServerDrafts();
  // A send that left the queue may have been discarded, so it must not stay listed in Sent while offline.
  const canDelete =
    isFetchedAfterMount &&
    !isFetching &&
    (isSuccess || draft.status === "sending");
  useEffect(() => {
    if (canDelete) store.deleteSyncedDraft(draft);
  }, [canDelete, store, draft]);
  return null;
}
