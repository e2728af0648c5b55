import Forward from "lucide-react-native/icons/forward";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { Icon, Text, Touchable } from "../../../components/ui";
import { createStyles, radius, spacing } from "../../../styles";
import { VoiceClipPlayer } from "../../files";
import { useChatScreen } from "../chat-screen-context";
import { getMessageAttachment, isPictureOrVideo } from "../message-attachments";
import { getSecondaryColor, type BubbleProps } from "./bubble-props";
import { MessageTime } from "./MessageTime";
import { PictureContent } from "./PictureContent";
import { Quote } from "./Quote";
import { TextContent } from "./TextContent";
import { CardContent, FileContent } from "./TileContent";

export function Bubble(props: BubbleProps): ReactNode {
  const { message, isOwn, onLongPress } = props;
  const { quote, body, isForwarded } = message;
  const styles = useStyles();
  const { controller } = useChatScreen();
  const isPictureOnly = isPictureOrVideo(message) && body === "";

  return (
    <Touchable
      // As one accessibility element, the bubble would hide the controls inside it.
      accessible={false}
      role={undefined}
      tabIndex={-1}
      onPress={() => Keyboard.dismiss()}
      onLongPress={onLongPress}
      style={[
        styles.bubble,
        isOwn && styles.own,
        isPictureOnly && styles.barePicture
      ]}
    >
      {isForwarded && <ForwardedLabel isOwn={isOwn} />}
      {quote?.status === "visible" ? (
        <Touchable
          feedback="scale"
          onPress={() => controller.highlightMessage({ seq: quote.seq })}
          onLongPress={onLongPress}
        >
          <Quote quote={quote} isOwn={isOwn} />
        </Touchable>
      ) : (
        quote && <Quote quote={quote} isOwn={isOwn} />
      )}
      {message.kind !== "text" && <NonTextContent {...props} />}
      {body !== "" && <TextContent {...props} />}
      <MessageTime
        message={message}
        isOwn={isOwn}
        isOverPicture={isPictureOnly}
      />
    </Touchable>
  );
}

function NonTextContent(props: BubbleProps): ReactNode {
  const { message, onLongPress } = props;
  const styles = useStyles();
  const attachment = getMessageAttachment(message);
  if (message.cardUserId) {
    return <CardContent {...props} userId={message.cardUserId} />;
  }
  if (!attachment) return null;
  if (isPictureOrVideo(message)) {
    return <PictureContent {...props} attachment={attachment} />;
  }
  if (message.kind !== "voice") {
    return <FileContent {...props} attachment={attachment} />;
  }
  return (
    <View style={styles.voice}>
      <VoiceClipPlayer
        source={attachment}
        durationMs={message.media?.durationMs}
        levels={message.media?.levels}
        onLongPress={onLongPress}
      />
    </View>
  );
}

function ForwardedLabel({ isOwn }: { isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = getSecondaryColor(isOwn);
  return (
    <View style={styles.forwarded}>
      <Icon icon={Forward} size={14} color={color} />
      <Text variant="footnote" color={color}>
        {t("chatScreens.forwarded")}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: "78%",
    gap: 3,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.xs,
    backgroundColor: colors.surface
  },
  own: { flexShrink: 0, backgroundColor: colors.ownBubble },
  barePicture: { paddingHorizontal: 3, paddingVertical: 3 },
  voice: { paddingBottom: spacing.xs },
  forwarded: { flexDirection: "row", alignItems: "center", gap: spacing.xs }
}));
