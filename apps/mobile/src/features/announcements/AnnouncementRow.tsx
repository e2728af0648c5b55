import type { AnnouncementPreview } from "@chancery/shared";
import BellRing from "lucide-react-native/icons/bell-ring";
import Paperclip from "lucide-react-native/icons/paperclip";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Divider,
  Icon,
  StatusPill,
  Text,
  Touchable,
  UnreadDot
} from "../../components/ui";
import { collapseWhitespace, useFormatters } from "../../i18n";
import { useAppNavigation } from "../../navigation";
import { sizes, spacing } from "../../styles";

export function AnnouncementRow({
  announcement
}: {
  announcement: AnnouncementPreview;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatListTime } = useFormatters();
  const { id, title, excerpt, author, publishedAt, isUnread } = announcement;
  return (
    <View>
      <Touchable
        style={styles.row}
        onPress={() =>
          navigation.navigate("Announcement", { announcementId: id })
        }
      >
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
          {isUnread && <UnreadDot label={t("announcements.unread")} />}
        </View>
        <Text
          variant="subhead"
          color={isUnread ? "text" : "textSecondary"}
          numberOfLines={2}
        >
          {collapseWhitespace(excerpt)}
        </Text>
        <View style={styles.line}>
          <Text
            variant="caption"
            color={isUnread ? "accent" : "textSecondary"}
            style={styles.fill}
          >
            {author.name} · {formatListTime(publishedAt)}
          </Text>
          {isUnread && announcement.remindedAt !== null && (
            <StatusPill
              tone="warning"
              icon={BellRing}
              label={t("announcements.reminder")}
            />
          )}
          {announcement.withdrawnAt !== null && (
            <StatusPill label={t("announcements.withdrawn")} />
          )}
          {announcement.hasAttachments && (
            <Icon
              icon={Paperclip}
              size={sizes.iconSmall}
              color="textSecondary"
              label={t("announcements.hasAttachments")}
            />
          )}
        </View>
      </Touchable>
      <Divider inset={spacing.gutter} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md
  },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 }
});
