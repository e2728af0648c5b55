import { createId, enqueueRequest } from "@chancery/client";
import {
  WORK_LOG_SECTIONS,
  workLogContentSchema,
  type WorkLogContent
} from "@chancery/shared";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { useDraftForm, type DraftForm } from "../../components/form";
import { useToast } from "../../components/ui";
import {
  useApiQuery,
  useDraftStore,
  useIsOnline,
  useSession
} from "../../hooks";
import { toLocalDate } from "../../i18n";
import { useAppNavigation } from "../../navigation";
import { getDraftKey, useQueuedLogs } from "./unsent-logs";

function useBlankContent(): WorkLogContent {
  const overview = useApiQuery("getWorkLogOverview").data;
  const lastQueuedLog = useQueuedLogs()
    .filter(({ item }) => !item.failure)
    .at(-1);
  return {
    period: "day",
    date: toLocalDate(new Date()),
    done: "",
    planned: "",
    issues: "",
    recipientIds:
      lastQueuedLog?.content.recipientIds ?? overview?.defaultRecipientIds ?? []
  };
}

/** Deletes a draft without text when the editor closes. */
function useBlankDraftCleanup(draftKey: string): void {
  const draftStore = useDraftStore();
  useEffect(
    () => () => {
      const draft = draftStore.readDraft<WorkLogContent>(draftKey);
      if (draft && WORK_LOG_SECTIONS.every(section => !draft[section].trim())) {
        draftStore.deleteDraft(draftKey);
      }
    },
    [draftStore, draftKey]
  );
}

export function useWorkLogForm(
  workLogId: string,
  initialContent?: WorkLogContent
): DraftForm<z.input<typeof workLogContentSchema>, WorkLogContent> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sendQueue } = useSession();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const blankContent = useBlankContent();
  const draftKey = getDraftKey(workLogId);
  useBlankDraftCleanup(draftKey);

  return useDraftForm(draftKey, {
    schema: workLogContentSchema,
    defaultValues: initialContent ?? blankContent,
    onSubmit: content => {
      enqueueRequest(sendQueue, {
        id: workLogId,
        route: "saveWorkLog",
        input: {
          params: { id: workLogId },
          body: { ...content, revisionId: createId() }
        }
      });
      if (!isOnline) showToast(t("workLogs.queued"), { tone: "info" });
      navigation.goBack();
    }
  });
}
