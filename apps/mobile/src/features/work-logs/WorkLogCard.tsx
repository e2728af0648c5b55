import { WORK_LOG_SECTIONS, type WorkLogPreview } from "@chancery/shared";
import CheckCheck from "lucide-react-native/icons/check-check";
import Lock from "lucide-react-native/icons/lock";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RowGroup, StatusPill, Text, Touchable } from "../../components/ui";
import { useCurrentUser } from "../../hooks";
import { collapseWhitespace } from "../../i18n";
import { useAppNavigation } from "../../navigation";
import { spacing } from "../../styles";
import { WorkLogHeader } from "./WorkLogHeader";

interface WorkLogProps {
  workLog: WorkLogPreview;
}

export function WorkLogCard({ workLog }: WorkLogProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwn = useCurrentUser().id === workLog.authorId;
  return (
    <RowGroup>
      <Touchable
        style={styles.card}
        onPress={() =>
          navigation.navigate("WorkLog", { workLogId: workLog.id })
        }
      >
        <WorkLogHeader workLog={workLog} />
        {WORK_LOG_SECTIONS.filter(section => workLog[section]).map(section => (
          <View key={section}>
            <Text variant="label" color="textSecondary">
              {t(`workLogs.sections.${section}`)}
            </Text>
            <Text variant="subhead" numberOfLines={2}>
              {collapseWhitespace(workLog[section])}
            </Text>
          </View>
        ))}
        {isOwn && <SharingPill workLog={workLog} />}
      </Touchable>
    </RowGroup>
  );
}

export function SharingPill({ workLog }: WorkLogProps): ReactNode {
  const { t } = useTranslation();
  const readCount = workLog.readBy.length;
  const recipientCount = workLog.recipientIds.length;
  if (recipientCount === 0) {
    return <StatusPill icon={Lock} label={t("workLogs.private")} />;
  }
  const isReadByAll = readCount === recipientCount;
  return (
    <StatusPill
      tone={isReadByAll ? "success" : "neutral"}
      icon={isReadByAll ? CheckCheck : Users}
      label={t("workLogs.readCount", { readCount, recipientCount })}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg }
});
