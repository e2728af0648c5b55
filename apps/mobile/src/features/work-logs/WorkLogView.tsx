import { WORK_LOG_SECTIONS, type WorkLog } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, RowGroup, StatusPill, Text } from "../../components/ui";
import { useFormatters } from "../../i18n";
import { LinkedText } from "../chat";
import { PersonRow } from "../directory";
import { SharingPill } from "./WorkLogCard";
import { WorkLogHeader } from "./WorkLogHeader";

interface WorkLogViewProps {
  workLog: WorkLog;
  isOwn: boolean;
}

export function WorkLogView({ workLog, isOwn }: WorkLogViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { createdAt, editedAt } = workLog;
  return (
    <>
      <WorkLogHeader workLog={workLog} />
      {WORK_LOG_SECTIONS.filter(section => workLog[section]).map(section => (
        <Card key={section} title={t(`workLogs.sections.${section}`)}>
          <LinkedText text={workLog[section]} />
        </Card>
      ))}
      <RecipientList workLog={workLog} isOwn={isOwn} />
      <Text variant="caption" color="textSecondary" align="center">
        {t("workLogs.submittedAt", { time: formatDateTime(createdAt) })}
        {editedAt &&
          ` · ${t("workLogs.editedAt", { time: formatDateTime(editedAt) })}`}
      </Text>
    </>
  );
}

function RecipientList({ workLog, isOwn }: WorkLogViewProps): ReactNode {
  const { t } = useTranslation();
  if (workLog.recipients.length === 0) return <SharingPill workLog={workLog} />;
  return (
    <RowGroup title={t("workLogs.sharedWith")}>
      {workLog.recipients.map(person => {
        const hasRead = workLog.readBy.includes(person.id);
        return (
          <PersonRow
            key={person.id}
            person={person}
            trailing={
              isOwn && (
                <StatusPill
                  tone={hasRead ? "success" : "neutral"}
                  label={t(hasRead ? "workLogs.read" : "workLogs.unread")}
                />
              )
            }
          />
        );
      })}
    </RowGroup>
  );
}
