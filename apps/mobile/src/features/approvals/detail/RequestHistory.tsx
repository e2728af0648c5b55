import type {
  ApprovalRequest,
  ApprovalStep,
  EarlyReturn
} from "@chancery/shared";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../../components/ui";
import { joinParts } from "../../../i18n";
import { createStyles, radius, spacing } from "../../../styles";
import { VoiceClipPlayer } from "../../files";
import { findRequestFile } from "../form/form-values";
import { RequestStatusPill } from "../RequestStatusPill";
import { Timeline, TimelineItem } from "../Timeline";
import { REQUEST_TYPE_VIEWS } from "../types";
import { useLocalizer } from "../types/request-type-view";

interface StepProps {
  request: ApprovalRequest;
  step: ApprovalStep;
  isLast: boolean;
}

function DecidedStep({ request, step, isLast }: StepProps): ReactNode {
  const styles = useStyles();
  const { t, formatDateTime } = useLocalizer();
  const { approver, deputy, decidedAt, comment, voiceUrl } = step;
  return (
    <TimelineItem
      person={deputy ?? approver}
      caption={joinParts(
        deputy !== null &&
          t("approvals.history.actedFor", { name: approver.name }),
        decidedAt !== null && formatDateTime(decidedAt)
      )}
      trailing={<RequestStatusPill status={step.decision} />}
      isLast={isLast}
    >
      {comment || voiceUrl ? (
        <View style={styles.opinion}>
          {comment ? <Text selectable>{comment}</Text> : null}
          {voiceUrl ? (
            <VoiceClipPlayer
              source={findRequestFile(request, voiceUrl)}
              durationMs={step.voiceDurationMs}
              levels={step.voiceLevels}
            />
          ) : null}
        </View>
      ) : null}
    </TimelineItem>
  );
}

function UndecidedStep({ request, step, isLast }: StepProps): ReactNode {
  const { t, formatDateTime } = useLocalizer();
  const { approver, deputy, reachedAt } = step;
  if (request.status !== "pending" || !reachedAt) {
    return (
      <TimelineItem
        person={approver}
        caption={t(
          request.status === "pending"
            ? "approvals.history.upcoming"
            : "approvals.history.notReached"
        )}
        isLast={isLast}
      />
    );
  }
  return (
    <TimelineItem
      person={approver}
      caption={joinParts(
        t("approvals.history.waitingSince", {
          time: formatDateTime(reachedAt)
        }),
        deputy !== null && t("approvals.history.deputy", { name: deputy.name })
      )}
      trailing={<RequestStatusPill status="pending" />}
      isLast={isLast}
    />
  );
}

function EarlyReturnItem({
  request,
  earlyReturn
}: {
  request: ApprovalRequest;
  earlyReturn: EarlyReturn;
}): ReactNode {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t, formatDateTime } = localizer;
  const { headline, caption } = REQUEST_TYPE_VIEWS[request.type].summarizeForm(
    earlyReturn.approvedFormData,
    localizer
  );
  return (
    <TimelineItem
      person={request.applicant}
      caption={t("approvals.history.shortened", {
        time: formatDateTime(earlyReturn.recordedAt)
      })}
      isLast={request.status === "approved"}
    >
      <View style={styles.opinion}>
        <Text>
          {t("approvals.history.approvedPeriod", {
            summary: joinParts(headline, caption)
          })}
        </Text>
      </View>
    </TimelineItem>
  );
}

export function RequestHistory({
  request
}: {
  request: ApprovalRequest;
}): ReactNode {
  const { t, formatDateTime } = useLocalizer();
  const { applicant, status, steps, createdAt, submittedAt, closedAt } =
    request;
  const { earlyReturn } = request;
  const isWithdrawn = status === "withdrawn";
  const shownSteps = isWithdrawn
    ? steps.filter(step => step.decision !== "pending")
    : steps;
  return (
    <Timeline title={t("approvals.history.title")}>
      <TimelineItem
        person={applicant}
        caption={t("approvals.history.submitted", {
          time: formatDateTime(submittedAt ?? createdAt)
        })}
        isLast={false}
      />
      {shownSteps.map(step => {
        const Step = step.decision === "pending" ? UndecidedStep : DecidedStep;
        return (
          <Step
            key={step.id}
            request={request}
            step={step}
            isLast={!isWithdrawn && !earlyReturn && step.order === steps.length}
          />
        );
      })}
      {earlyReturn && (
        <EarlyReturnItem request={request} earlyReturn={earlyReturn} />
      )}
      {isWithdrawn && closedAt !== null && (
        <TimelineItem
          person={applicant}
          caption={
            shownSteps.length > 0
              ? t("approvals.history.cancelled", {
                  time: formatDateTime(closedAt)
                })
              : formatDateTime(closedAt)
          }
          trailing={<RequestStatusPill status="withdrawn" />}
          isLast
        />
      )}
    </Timeline>
  );
}

const useStyles = createStyles(({ colors }) => ({
  opinion: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.fill
  }
}));
