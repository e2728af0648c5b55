import type { WorkLogPreview } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar, IconTile, Text, UnreadDot } from "../../components/ui";
import { useCurrentUser } from "../../hooks";
import { spacing } from "../../styles";
import { PERIOD_TILES, useFormatPeriod } from "./period-display";

export function WorkLogHeader({
  workLog
}: {
  workLog: WorkLogPreview;
}): ReactNode {
  const { t } = useTranslation();
  const formatPeriod = useFormatPeriod();
  const { author, period, isUnread } = workLog;
  const isOwn = useCurrentUser().id === author.id;
  const kind = t(`workLogs.kinds.${period}`);
  const dates = formatPeriod(workLog);
  return (
    <View style={styles.header}>
      {isOwn ? (
        <IconTile {...PERIOD_TILES[period]} />
      ) : (
        <Avatar size="small" name={author.name} url={author.avatarUrl} />
      )}
      <View style={styles.titles}>
        <Text variant="rowTitle">{isOwn ? dates : author.name}</Text>
        <Text variant="caption" color="textSecondary">
          {isOwn ? kind : `${kind} · ${dates}`}
        </Text>
      </View>
      {isUnread && <UnreadDot label={t("workLogs.unread")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 }
});
