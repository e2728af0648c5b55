import type { Message } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../../components/ui";
import { useSession } from "../../../hooks";
import { useFormatters } from "../../../i18n";
import { createStyles, radius, spacing } from "../../../styles";
import { describeMessage } from "../message-descriptions";
import { usePeople } from "../use-chat-records";

export function DateLine({ sentAt }: { sentAt: string }): ReactNode {
  const styles = useStyles();
  const { formatRelativeDay } = useFormatters();
  return (
    <Text
      role="heading"
      variant="label"
      color="textSecondary"
      align="center"
      style={styles.date}
    >
      {formatRelativeDay(sentAt)}
    </Text>
  );
}

export function UnreadDivider(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.rule} />
      <View style={styles.pill}>
        <Text role="heading" variant="label" color="accent">
          {t("chatScreens.timeline.newMessages")}
        </Text>
      </View>
      <View style={styles.rule} />
    </View>
  );
}

export function NoticeLine({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={[styles.pill, styles.notice]}>
        <Text variant="footnote" color="textSecondary" align="center">
          {text}
        </Text>
      </View>
    </View>
  );
}

export function SystemLine({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const text = usePeople(peopleById =>
    describeMessage(t, message, peopleById, userId)
  );
  return <NoticeLine text={text} />;
}

const useStyles = createStyles(({ colors }) => ({
  date: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: 6
  },
  rule: { flex: 1, height: 1, opacity: 0.4, backgroundColor: colors.accent },
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.surface
  },
  notice: { backgroundColor: colors.fill }
}));
