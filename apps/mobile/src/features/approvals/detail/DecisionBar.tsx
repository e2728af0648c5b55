import type {
  ApprovalDecision,
  ApprovalRequest,
  ApprovalStep
} from "@chancery/shared";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useDiscardGuard } from "../../../components/form";
import { Button, ButtonRow, Text, useConfirm } from "../../../components/ui";
import { useCurrentUser, useIsOnline } from "../../../hooks";
import { joinParts } from "../../../i18n";
import { usePlatform, type VoiceClip } from "../../../platform";
import { useIsRecording, useVoiceRecorder } from "../../files";
import { REQUEST_TYPE_VIEWS } from "../types";
import { useLocalizer } from "../types/request-type-view";
import { OpinionInput } from "./OpinionInput";
import { useDecideStep } from "./use-decide-step";

/** The recording is deleted from the phone once it is replaced, discarded or no longer shown. */
function useTemporaryClip(): [
  VoiceClip | null,
  (clip: VoiceClip | null) => void
] {
  const { files } = usePlatform();
  const [clip, setClip] = useState<VoiceClip | null>(null);
  useEffect(() => {
    if (clip) return () => void files.deleteFile(clip.file);
  }, [clip, files]);
  return [clip, setClip];
}

interface DecisionBarProps {
  request: ApprovalRequest;
  step: ApprovalStep;
}

export function DecisionBar({ request, step }: DecisionBarProps): ReactNode {
  const localizer = useLocalizer();
  const { t, formatDuration } = localizer;
  const isOnline = useIsOnline();
  const isDeputy = useCurrentUser().id !== step.approverId;
  const confirm = useConfirm();
  const decideStep = useDecideStep(step);
  const [comment, setComment] = useState("");
  const [clip, setClip] = useTemporaryClip();
  const [sendingDecision, setSendingDecision] = useState<ApprovalDecision>();
  const pendingSaveRef = useRef<Promise<boolean>>(null);
  const recorder = useVoiceRecorder(setClip);
  const isRecording = useIsRecording(recorder);
  useDiscardGuard(comment !== "" || clip !== null, pendingSaveRef);

  function confirmDecision(decision: ApprovalDecision): Promise<boolean> {
    const { headline } = REQUEST_TYPE_VIEWS[request.type].summarizeForm(
      request.formData,
      localizer
    );
    const lines = [
      joinParts(request.applicant.name, headline),
      isDeputy &&
        t("approvals.decision.actingFor", { name: step.approver.name }),
      clip &&
        t("approvals.decision.withVoice", {
          duration: formatDuration(clip.durationMs)
        })
    ];
    return confirm({
      title: t(`approvals.decision.${decision}.question`),
      message: lines.filter(Boolean).join("\n"),
      confirmLabel: t(`approvals.decision.${decision}.action`),
      isDestructive: decision === "rejected"
    });
  }

  async function sendDecision(decision: ApprovalDecision): Promise<void> {
    if (!(await confirmDecision(decision))) return;
    const decisionRequest = decideStep({ decision, comment, clip });
    pendingSaveRef.current = decisionRequest.then(
      () => true,
      () => false
    );
    setSendingDecision(decision);
    try {
      await decisionRequest;
    } finally {
      pendingSaveRef.current = null;
      setSendingDecision(undefined);
    }
  }

  return (
    <>
      {!isOnline && (
        <Text variant="caption" color="textSecondary" align="center">
          {t("approvals.decision.needsConnection")}
        </Text>
      )}
      <OpinionInput
        comment={comment}
        clip={clip}
        recorder={recorder}
        onChangeComment={setComment}
        onDiscardClip={() => setClip(null)}
      />
      <ButtonRow>
        {(["rejected", "approved"] as const).map(decision => (
          <Button
            key={decision}
            variant={decision === "rejected" ? "danger" : "primary"}
            label={t(`approvals.decision.${decision}.action`)}
            isDisabled={
              !isOnline ||
              isRecording ||
              (sendingDecision !== undefined && sendingDecision !== decision)
            }
            onPress={() => sendDecision(decision)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
