import { createId } from "@chancery/client";
import type { WorkLogListQuery } from "@chancery/shared";
import CheckCheck from "lucide-react-native/icons/check-check";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  PagedList,
  Screen,
  SegmentedTabs
} from "../../../components/ui";
import { useApiMutation, useApiPages } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { spacing } from "../../../styles";
import { useDraftLogs, useQueuedLogs } from "../unsent-logs";
import { UnsentLogRows } from "../UnsentLogRows";
import { useUnreadWorkLogCount } from "../use-unread-work-log-count";
import { WorkLogCard } from "../WorkLogCard";

type Scope = WorkLogListQuery["scope"];

export function WorkLogsScreen({
  navigation
}: StackScreenProps<"WorkLogs">): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadWorkLogCount();
  const unsentCount = useDraftLogs().length + useQueuedLogs().length;
  const [scope, setScope] = useState<Scope>(
    unreadCount > 0 && unsentCount === 0 ? "received" : "own"
  );
  const query = useApiPages("listWorkLogs", { query: { scope } });
  const markAllRead = useApiMutation("markAllWorkLogsRead");
  const showsUnsentLogs = scope === "own" && unsentCount > 0;
  const canMarkAllRead = scope === "received" && unreadCount > 0;

  function openEditor(): void {
    setScope("own");
    navigation.navigate("WorkLogEditor", { workLogId: createId() });
  }

  return (
    <Screen
      title={t("workLogs.title")}
      actions={[
        canMarkAllRead && {
          icon: CheckCheck,
          label: t("workLogs.markAllRead"),
          onPress: () => markAllRead.mutate()
        }
      ]}
      toolbar={
        <SegmentedTabs
          tabs={[
            { value: "own", label: t("workLogs.scopes.own") },
            {
              value: "received",
              label: t("workLogs.scopes.received"),
              badgeCount: unreadCount
            }
          ]}
          value={scope}
          onChange={setScope}
        />
      }
      footer={
        <Button
          icon={NotebookPen}
          label={t("workLogs.write")}
          onPress={openEditor}
        />
      }
    >
      <PagedList
        key={scope}
        query={query}
        header={
          showsUnsentLogs && (
            <View style={styles.item}>
              <UnsentLogRows />
            </View>
          )
        }
        renderItem={workLog => (
          <View style={styles.item}>
            <WorkLogCard workLog={workLog} />
          </View>
        )}
        empty={
          showsUnsentLogs
            ? null
            : { icon: NotebookPen, message: t(`workLogs.empty.${scope}`) }
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md }
});
