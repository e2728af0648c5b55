import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { createStyles, radius, sizes, spacing } from "../../styles";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import type { PressHandler } from "./toast-context";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  icon?: IconComponent;
  /** Makes the chip a checkbox, as in a filter. */
  isSelected?: boolean;
  onPress?: PressHandler;
  /** Instead of `onPress`: shows a cross, and a press removes the chip. */
  onRemove?: PressHandler;
}

export function Chip({
  label,
  icon,
  isSelected,
  onPress,
  onRemove
}: ChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? "accent" : "text";
  const chip = (
    <View style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon icon={icon} size={sizes.iconSmall} color={color} />}
      <Text
        variant="subheadStrong"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {onRemove && (
        <Icon icon={X} size={sizes.iconSmall} color="textSecondary" />
      )}
    </View>
  );

  if (!onPress && !onRemove) return <View style={styles.target}>{chip}</View>;
  return (
    <Touchable
      feedback="scale"
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={onRemove ? t("common.removeNamed", { name: label }) : label}
      onPress={onRemove ?? onPress}
      style={styles.target}
    >
      {chip}
    </Touchable>
  );
}

interface ChipGroupProps {
  /** One horizontally scrolling line with the screen's gutters, instead of wrapping lines. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipGroup({
  isScrollable,
  children
}: ChipGroupProps): ReactNode {
  const styles = useStyles();
  if (!isScrollable) {
    return <View style={styles.wrappingGroup}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingGroup}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 250,
    justifyContent: "center"
  },
  chip: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
  wrappingGroup: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm
  },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollingGroup: { gap: spacing.sm, paddingHorizontal: spacing.gutter }
}));
