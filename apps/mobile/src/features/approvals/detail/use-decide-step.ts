import {
  getAttachmentUrl,
  type ApprovalDecision,
  type ApprovalStep
} from "@chancery/shared";
import { useTranslation } from "react-i18next";
import { useToast } from "../../../components/ui";
import { useApiCall, useApiMutation, useSession } from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import type { VoiceClip } from "../../../platform";
import { useCacheRequest } from "../use-cache-request";

interface Opinion {
  decision: ApprovalDecision;
  comment: string;
  clip: VoiceClip | null;
}

/** Sends the decision, and then opens the next request that waits for the user. */
export function useDecideStep(
  step: ApprovalStep
): (opinion: Opinion) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { uploads } = useSession();
  const { showToast } = useToast();
  const callApi = useApiCall();
  const mutation = useApiMutation("decideApprovalRequest", {
    onSuccess: useCacheRequest()
  });

  async function findNextRequestId(): Promise<string | undefined> {
    // The decision is already saved, so a failure here must not be reported as its failure.
    const page = await callApi("listApprovalRequests", {
      query: { tab: "pending" }
    }).catch(() => null);
    const laterEntry = page?.items.find(
      entry => entry.listedAt >= (step.reachedAt ?? "")
    );
    return (laterEntry ?? page?.items[0])?.id;
  }

  return async ({ decision, comment, clip }) => {
    if (clip) await uploads.uploadFiles([clip.file]);
    await mutation.mutateAsync({
      params: { id: step.requestId },
      body: {
        decision,
        comment,
        stepId: step.id,
        voiceUrl: clip && getAttachmentUrl(clip.file.id),
        voiceDurationMs: clip?.durationMs,
        voiceLevels: clip?.levels
      }
    });
    const requestId = await findNextRequestId();
    const opensNext = requestId !== undefined && navigation.isFocused();
    showToast(
      t(`approvals.decision.${decision}.${opensNext ? "doneWithNext" : "done"}`)
    );
    if (opensNext) navigation.replace("RequestDetail", { requestId });
  };
}
