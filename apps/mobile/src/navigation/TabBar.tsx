import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge, Icon, Text, Touchable } from "../components/ui";
import { COMPACT_FONT_SCALE, createStyles, sizes, spacing } from "../styles";
import { tabs, type TabDefinition } from "./tabs";

export function TabBar({
  state,
  navigation,
  insets
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) }
      ]}
    >
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onPress={() => {
            navigation.emit({
              type: "tabPress",
              target: state.routes[index]?.key,
              canPreventDefault: true
            });
            navigation.navigate(tab.name);
          }}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = tab.useBadgeCount?.() ?? 0;
  const label = t(`common.tabs.${tab.name}`);
  const color = isSelected ? "accent" : "textSecondary";
  return (
    <Touchable
      feedback="scale"
      role="tab"
      aria-selected={isSelected}
      aria-label={
        count > 0 ? t("common.labelWithBadge", { label, count }) : label
      }
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        icon={tab.icon}
        size={sizes.iconLarge}
        color={color}
        strokeWidth={isSelected ? 2.3 : 1.9}
      />
      <Text
        variant="micro"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
      <Badge variant="alert" count={count} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface
  },
  tab: {
    flex: 1,
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs
  },
  badge: { position: "absolute", top: 0, left: "50%", marginLeft: spacing.xs }
}));
