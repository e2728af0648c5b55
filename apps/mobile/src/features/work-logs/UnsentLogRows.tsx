import { createId } from "@chancery/client";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueuedItemRow, Row, RowGroup, StatusPill } from "../../components/ui";
import { useDraftStore, useSession } from "../../hooks";
import { useAppNavigation } from "../../navigation";
import { PERIOD_TILES, useFormatPeriod } from "./period-display";
import {
  getDraftKey,
  useDraftLogs,
  useQueuedLogs,
  type QueuedLog
} from "./unsent-logs";

export function UnsentLogRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sendQueue } = useSession();
  const draftStore = useDraftStore();
  const formatPeriod = useFormatPeriod();
  const queuedLogs = useQueuedLogs();
  const draftLogs = useDraftLogs();

  function editQueuedLog({ item, workLogId, content }: QueuedLog): void {
    if (item.failure?.code !== "work_log_deleted") {
      navigation.navigate("WorkLogEditor", { workLogId, content });
      return;
    }
    // The server never accepts a deleted id again, so the text becomes a new draft.
    const newId = createId();
    draftStore.saveDraft(getDraftKey(newId), content);
    sendQueue.discardItem(item.id);
    navigation.navigate("WorkLogEditor", { workLogId: newId });
  }

  return (
    <RowGroup>
      {queuedLogs.map(log => (
        <QueuedItemRow
          key={log.workLogId}
          item={log.item}
          icon={PERIOD_TILES[log.content.period].icon}
          iconColor={PERIOD_TILES[log.content.period].color}
          title={formatPeriod(log.content)}
          subtitle={log.content.done}
          onEdit={() => editQueuedLog(log)}
        />
      ))}
      {draftLogs.map(({ workLogId, content }) => (
        <Row
          key={workLogId}
          icon={PERIOD_TILES[content.period].icon}
          iconColor={PERIOD_TILES[content.period].color}
          title={formatPeriod(content)}
          subtitle={content.done || content.planned || content.issues}
          trailing={<StatusPill tone="warning" label={t("workLogs.draft")} />}
          onPress={() =>
            navigation.navigate("WorkLogEditor", { workLogId, content })
          }
        />
      ))}
    </RowGroup>
  );
}
