import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View, type AccessibilityProps } from "react-native";
import { createStyles, spacing, type TileColor } from "../../styles";
import { Icon, type IconComponent } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import type { PressHandler } from "./toast-context";
import { Touchable } from "./Touchable";

export interface RowProps extends AccessibilityProps {
  /** A string, or text elements such as `HighlightedText`. */
  title: ReactNode;
  subtitle?: ReactNode;
  /** Below the subtitle, such as a pill that is too wide for `trailing`. */
  footer?: ReactNode;
  /** Secondary text at the right. */
  value?: string;
  icon?: IconComponent;
  iconColor?: TileColor;
  /** Precedes the text, such as an avatar. */
  leading?: ReactNode;
  /** Follows the text, such as a badge. It must not be interactive. */
  trailing?: ReactNode;
  /** A control of its own at the right edge, outside the row's touch target. */
  accessory?: ReactNode;
  /** Defaults to true for a pressable row with nothing else at its right. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: PressHandler;
  onLongPress?: PressHandler;
}

/** A row of a flat list or a `RowGroup`. */
export function Row({
  title,
  subtitle,
  footer,
  value,
  icon,
  iconColor = "green",
  leading,
  trailing,
  accessory,
  isDestructive,
  isDisabled,
  onPress,
  onLongPress,
  hasChevron = Boolean(onPress) && !trailing && !accessory && !isDestructive,
  ...accessibilityProps
}: RowProps): ReactNode {
  const styles = useStyles();
  const style = [styles.main, isDisabled && styles.disabled];
  const content = (
    <>
      {leading}
      {icon && (
        <IconTile icon={icon} color={isDestructive ? "coral" : iconColor} />
      )}
      <View
        style={[styles.body, styles.divided, !accessory && styles.endPadding]}
      >
        <View style={styles.texts}>
          <Text
            variant="bodyStrong"
            color={isDestructive ? "danger" : "text"}
            numberOfLines={3}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary" numberOfLines={4}>
              {subtitle}
            </Text>
          ) : null}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
        {value ? (
          <Text
            variant="caption"
            color="textSecondary"
            align="right"
            numberOfLines={2}
            style={styles.value}
          >
            {value}
          </Text>
        ) : null}
        {trailing}
        {hasChevron && (
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        )}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress || onLongPress ? (
        <Touchable
          disabled={isDisabled}
          onPress={onPress}
          onLongPress={onLongPress}
          style={style}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={style} {...accessibilityProps}>
          {content}
        </View>
      )}
      {accessory ? (
        <View style={[styles.accessory, styles.divided]}>{accessory}</View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row" },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.gutter
  },
  body: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: 10
  },
  endPadding: { paddingRight: spacing.gutter },
  divided: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider
  },
  texts: { flex: 1, gap: spacing.xxs },
  footer: { flexDirection: "row", marginTop: spacing.xxs },
  value: { maxWidth: "50%" },
  accessory: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm
  },
  disabled: { opacity: 0.45 }
}));
