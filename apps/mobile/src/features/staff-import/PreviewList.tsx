import type { StaffImportResult } from "@chancery/shared";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Banner,
  Divider,
  PagedList,
  SegmentedTabs,
  Text,
  type QueryState
} from "../../components/ui";
import { useLanguage } from "../../i18n";
import { spacing } from "../../styles";
import {
  buildPreviewRows,
  listPreviewTabs,
  type PreviewRow,
  type PreviewTab
} from "./preview-rows";

interface PreviewListProps {
  query: QueryState<StaffImportResult>;
  header: ReactNode;
}

/** A dry run's errors, new members, changes and new units, one tab each. */
export function PreviewList({ query, header }: PreviewListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [chosenTab, setChosenTab] = useState<PreviewTab>();
  const result = query.data;
  const tabs = result ? listPreviewTabs(result) : [];
  const { value: tab, count = 0 } =
    tabs.find(({ value }) => value === chosenTab) ?? tabs[0] ?? {};
  const rows = useMemo(
    () => (result && tab ? buildPreviewRows(t, language, result, tab) : []),
    [t, language, result, tab]
  );
  return (
    <PagedList
      query={query}
      items={rows}
      empty={null}
      ItemSeparatorComponent={RowDivider}
      renderItem={row => (
        <PreviewRowView row={row} isError={tab === "errors"} />
      )}
      header={
        <>
          <View style={styles.header}>{header}</View>
          {tab && (
            <SegmentedTabs
              value={tab}
              onChange={setChosenTab}
              tabs={tabs.map(option => ({
                value: option.value,
                label: t(`staffImport.tabs.${option.value}`),
                badgeCount: option.value === "errors" ? option.count : 0
              }))}
            />
          )}
          {count > rows.length && (
            <Banner
              isInset
              tone="neutral"
              style={styles.notice}
              message={t("staffImport.truncated", {
                shown: rows.length,
                total: count
              })}
            />
          )}
        </>
      }
    />
  );
}

function RowDivider(): ReactNode {
  return <Divider inset={spacing.gutter} />;
}

function PreviewRowView({
  row,
  isError
}: {
  row: PreviewRow;
  isError: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <View style={styles.titleLine}>
        <Text variant="bodyStrong" style={styles.title}>
          {row.title}
        </Text>
        {row.rowNumber !== undefined && (
          <Text variant="captionStrong" color="textSecondary">
            {t("staffImport.rowNumber", { row: row.rowNumber })}
          </Text>
        )}
      </View>
      {row.lines.map(line => (
        <Text
          key={line}
          variant="caption"
          color={isError ? "danger" : "textSecondary"}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm
  },
  notice: { marginTop: spacing.sm },
  row: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md
  },
  titleLine: { flexDirection: "row", alignItems: "baseline", gap: spacing.md },
  title: { flex: 1 }
});
