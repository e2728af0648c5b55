import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, View } from "react-native";
import { Icon, Text } from "../../../components/ui";
import { useFormatters } from "../../../i18n";
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  spacing,
  type ColorName
} from "../../../styles";
import {
  countUnreadRecipients,
  getSecondaryColor,
  type BubbleProps
} from "./bubble-props";

const TIME_WIDTH = 40;
const ICON_SIZE = 14;

interface MessageTimeProps extends Pick<BubbleProps, "message" | "isOwn"> {
  isOverPicture: boolean;
}

/** The time and the delivery icon, in the bubble's bottom right corner. */
export function MessageTime({
  message,
  isOwn,
  isOverPicture
}: MessageTimeProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const color = isOverPicture ? "onAccent" : getSecondaryColor(isOwn);
  return (
    <View style={[styles.corner, isOverPicture && styles.overPicture]}>
      <Text
        variant="micro"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.time}
      >
        {formatTime(message.sentAt)}
      </Text>
      {isOwn && (
        <DeliveryIcon
          message={message}
          color={color}
          readColor={isOverPicture ? color : "ownBubbleAccent"}
        />
      )}
    </View>
  );
}

/** Ends a text, and keeps its last line clear of the `MessageTime`. */
export function MessageTimeSpacer({ isOwn }: { isOwn: boolean }): ReactNode {
  const fontScale = Math.min(PixelRatio.getFontScale(), COMPACT_FONT_SCALE);
  const width = TIME_WIDTH * fontScale + (isOwn ? ICON_SIZE + spacing.xxs : 0);
  return <View style={{ width, height: 1 }} />;
}

interface DeliveryIconProps extends Pick<BubbleProps, "message"> {
  color: ColorName;
  readColor: ColorName;
}

function DeliveryIcon({
  message,
  color,
  readColor
}: DeliveryIconProps): ReactNode {
  const { t } = useTranslation();
  const iconProps = { size: ICON_SIZE, color };
  if (message.state === "queued") {
    return (
      <Icon icon={Clock} label={t("common.queue.waiting")} {...iconProps} />
    );
  }
  if (message.state === "failed") {
    return (
      <Icon
        icon={CircleAlert}
        label={t("common.queue.failed")}
        {...iconProps}
      />
    );
  }
  const isRead =
    message.recipientCount > 0 && countUnreadRecipients(message) === 0;
  return (
    <Icon
      icon={isRead ? CheckCheck : Check}
      label={t("chatScreens.receipts.sent")}
      size={ICON_SIZE}
      color={isRead ? readColor : color}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  corner: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    pointerEvents: "none"
  },
  overPicture: {
    bottom: spacing.sm,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: colors.pictureScrim
  },
  time: { fontWeight: "400" }
}));
