import type { Attachment, MessageMedia } from "@chancery/shared";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Icon, RemoteImage, Text, Touchable } from "../../../components/ui";
import { useFormatters } from "../../../i18n";
import { useAppNavigation } from "../../../navigation";
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  sizes,
  spacing
} from "../../../styles";
import { useChatScreen } from "../chat-screen-context";
import { getMessageAttachment } from "../message-attachments";
import type { BubbleProps } from "./bubble-props";

const MAX_EDGE = 250;
const MIN_EDGE = 120;

/** The frame has its final size before the picture loads, so the list does not shift. */
function computeFrameSize(media: MessageMedia | undefined): {
  width: number;
  height: number;
} {
  const aspectRatio =
    media?.width && media.height ? media.width / media.height : 4 / 3;
  return {
    width: Math.round(Math.max(MIN_EDGE, MAX_EDGE * Math.min(1, aspectRatio))),
    height: Math.round(Math.max(MIN_EDGE, MAX_EDGE / Math.max(1, aspectRatio)))
  };
}

/** A picture, or a video's poster. */
export function PictureContent({
  message,
  attachment,
  onLongPress
}: BubbleProps & { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatDuration } = useFormatters();
  const { timeline } = useChatScreen().controller;
  const { kind, media } = message;
  const isVideo = kind !== "image";
  const source = isVideo ? media?.thumbnailUrl : attachment;

  function openViewer(): void {
    Keyboard.dismiss();
    if (isVideo) {
      return navigation.navigate("MediaPlayer", { file: attachment });
    }
    const files = timeline.store
      .getState()
      .messages.filter(other => other.kind === "image")
      .flatMap(other => getMessageAttachment(other) ?? []);
    navigation.navigate("PictureViewer", {
      files,
      initialIndex: files.findIndex(({ id }) => id === attachment.id)
    });
  }

  return (
    <Touchable
      aria-label={t(`chatScreens.kinds.${isVideo ? "video" : "image"}`)}
      onPress={openViewer}
      onLongPress={onLongPress}
      style={[styles.frame, computeFrameSize(media)]}
    >
      {/* The key keeps a recycled row from showing the previous message's picture. */}
      {source && (
        <RemoteImage
          key={attachment.id}
          source={source}
          size="large"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isVideo && (
        <View style={styles.playButton}>
          <Icon icon={Play} color="onAccent" />
          <Text
            variant="captionStrong"
            color="onAccent"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatDuration(media?.durationMs ?? 0)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
    backgroundColor: colors.bubbleInset
  },
  playButton: {
    height: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.pictureScrim
  }
}));
