import type { Mail } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../../components/ui";
import { useFormatters } from "../../../i18n";
import { createStyles, radius, spacing } from "../../../styles";
import { describePosition, useUsers } from "../../directory";
import { useFormatNames } from "../use-format-names";

/** The author's position, every recipient and the full date. */
export function MailDetails({ mail }: { mail: Mail }): ReactNode {
  const { from, toIds, ccIds, listedAt } = mail;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatFullDate, formatTime } = useFormatters();
  const formatNames = useFormatNames();
  const usersById = useUsers([from.id, ...toIds, ...ccIds]);
  const author = usersById.get(from.id);
  const formatIds = (ids: string[]): string =>
    formatNames(
      ids.flatMap(id => usersById.get(id) ?? []),
      ids.length
    );

  const lines = [
    ["from", author ? `${from.name} · ${describePosition(author)}` : from.name],
    ["to", formatIds(toIds)],
    ["cc", ccIds.length > 0 ? formatIds(ccIds) : ""],
    ["date", `${formatFullDate(listedAt)} ${formatTime(listedAt)}`],
    ["subject", mail.subject]
  ] as const;
  return (
    <View style={styles.details}>
      {lines
        .filter(([, value]) => value !== "")
        .map(([field, value]) => (
          <View key={field} style={styles.line}>
            <Text variant="caption" color="textSecondary" style={styles.label}>
              {t(`mail.fields.${field}`)}
            </Text>
            <Text selectable variant="caption" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  details: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.sm,
    backgroundColor: colors.fill
  },
  line: { flexDirection: "row", gap: spacing.sm },
  label: { minWidth: 52 },
  value: { flex: 1 }
}));
