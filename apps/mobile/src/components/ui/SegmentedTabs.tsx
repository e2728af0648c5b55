import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { createStyles, radius, sizes, spacing } from "../../styles";
import { Badge } from "./Badge";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedTab<Value> {
  value: Value;
  label: string;
  badgeCount?: number;
}

interface SegmentedTabsProps<Value> {
  tabs: readonly SegmentedTab<NoInfer<Value>>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** Underlined tabs that share the width, and scroll if their labels do not fit. */
export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange
}: SegmentedTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.list}
    >
      <View role="tablist" style={styles.list}>
        {tabs.map(tab => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={styles.tab}
            >
              <Text
                variant="subheadStrong"
                color={isSelected ? "accent" : "textSecondary"}
              >
                {tab.label}
              </Text>
              <Badge count={tab.badgeCount ?? 0} variant="alert" />
              {isSelected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider
  },
  list: { flexGrow: 1, flexDirection: "row" },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md
  },
  indicator: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 3,
    borderRadius: radius.full,
    backgroundColor: colors.accent
  }
}));
