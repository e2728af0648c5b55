import type { UserSummary } from "@chancery/shared";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar, Card, Text } from "../../components/ui";
import { createStyles, radius, spacing } from "../../styles";

export function Timeline({
  title,
  children
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Card title={title} contentStyle={styles.timeline}>
      {children}
    </Card>
  );
}

interface TimelineItemProps {
  person: UserSummary;
  caption: string;
  trailing?: ReactNode;
  isLast: boolean;
  children?: ReactNode;
}

export function TimelineItem({
  person,
  caption,
  trailing,
  isLast,
  children
}: TimelineItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <View style={styles.rail}>
        <Avatar size="small" name={person.name} url={person.avatarUrl} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.body, !isLast && styles.bodySpacing]}>
        <View style={styles.heading}>
          <View style={styles.texts}>
            <Text variant="bodyStrong">{person.name}</Text>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          </View>
          {trailing}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  timeline: { gap: 0 },
  item: { flexDirection: "row", gap: spacing.md },
  rail: { alignItems: "center" },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.divider
  },
  body: { flex: 1, gap: spacing.sm },
  bodySpacing: { paddingBottom: spacing.xl },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1 }
}));
