import type { Attachment } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Avatar,
  FileIcon,
  Text,
  Touchable,
  type PressHandler
} from "../../../components/ui";
import { useFormatters } from "../../../i18n";
import { useAppNavigation } from "../../../navigation";
import { spacing } from "../../../styles";
import { describePosition } from "../../directory";
import { useOpenAttachment } from "../../files";
import { usePerson } from "../use-chat-records";
import { getSecondaryColor, type BubbleProps } from "./bubble-props";
import { MessageTimeSpacer } from "./MessageTime";

interface TileProps extends BubbleProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Shares its line with the time. */
  footnote: string;
  onPress: PressHandler;
}

function Tile({
  leading,
  title,
  subtitle,
  footnote,
  isOwn,
  onPress,
  onLongPress
}: TileProps): ReactNode {
  const secondaryColor = getSecondaryColor(isOwn);
  return (
    <Touchable
      feedback="scale"
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.tile}
    >
      {leading}
      <View style={styles.texts}>
        <Text variant="subheadStrong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        <Text variant="footnote" color={secondaryColor}>
          {footnote}
          <MessageTimeSpacer isOwn={isOwn} />
        </Text>
      </View>
    </Touchable>
  );
}

export function FileContent({
  attachment,
  ...bubbleProps
}: BubbleProps & { attachment: Attachment }): ReactNode {
  const { formatFileSize } = useFormatters();
  const openAttachment = useOpenAttachment();
  return (
    <Tile
      {...bubbleProps}
      leading={<FileIcon name={attachment.name} />}
      title={attachment.name}
      footnote={formatFileSize(attachment.size)}
      onPress={() => openAttachment(attachment)}
    />
  );
}

export function CardContent({
  userId,
  ...bubbleProps
}: BubbleProps & { userId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const person = usePerson(userId);
  const name = person?.name ?? t("chatScreens.unknownPerson");
  return (
    <Tile
      {...bubbleProps}
      leading={<Avatar name={name} url={person?.avatarUrl} />}
      title={name}
      subtitle={person && describePosition(person)}
      footnote={t("chatScreens.kinds.card")}
      onPress={() => navigation.navigate("Person", { userId })}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 240,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs
  },
  texts: { flex: 1, gap: spacing.xxs }
});
