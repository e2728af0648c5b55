import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import {
  radius,
  sizes,
  spacing,
  tones,
  useTheme,
  type Tone
} from "../../styles";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import type { LabeledAction } from "./toast-context";
import { Touchable } from "./Touchable";

export const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: LabeledAction;
  /** Adds the screen's gutters, for a banner outside padded content. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = "info",
  icon = TONE_ICONS[tone],
  action,
  isInset,
  style
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: colors[background] },
        isInset && styles.inset,
        style
      ]}
    >
      <Icon icon={icon} size={18} color={foreground} />
      <Text variant="captionStrong" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          feedback="scale"
          onPress={action.onPress}
          style={styles.action}
        >
          <Text
            variant="captionStrong"
            color={foreground}
            align="right"
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.sm
  },
  inset: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "40%",
    justifyContent: "center"
  },
  actionLabel: { textDecorationLine: "underline" }
});
