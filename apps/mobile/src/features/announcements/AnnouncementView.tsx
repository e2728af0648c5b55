import type { Announcement } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar, Banner, Divider, Text } from "../../components/ui";
import { useCurrentUser } from "../../hooks";
import { useFormatters } from "../../i18n";
import { spacing } from "../../styles";
import { LinkedText } from "../chat";
import { AttachmentList } from "../files";
import { ReceiptsCard } from "./ReceiptsCard";

export function AnnouncementView({
  announcement
}: {
  announcement: Announcement;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { author, withdrawnAt, withdrawnBy, targetUnitNames } = announcement;
  const isOwn = useCurrentUser().id === author.id;
  const names = targetUnitNames.join(t("announcements.nameSeparator"));
  return (
    <>
      {withdrawnAt !== null && withdrawnBy && (
        <Banner
          tone="warning"
          message={t("announcements.withdrawnNotice", {
            name: withdrawnBy.name,
            time: formatDateTime(withdrawnAt)
          })}
        />
      )}
      <Text selectable role="heading" variant="headline">
        {announcement.title}
      </Text>
      <View style={styles.byline}>
        <Avatar name={author.name} url={author.avatarUrl} />
        <View style={styles.bylineTexts}>
          <Text variant="bodyStrong">{author.name}</Text>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(announcement.publishedAt)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t("announcements.audience", { names })}
          </Text>
        </View>
      </View>
      {isOwn ? <ReceiptsCard announcementId={announcement.id} /> : <Divider />}
      <LinkedText text={announcement.body} />
      <AttachmentList
        title={t("announcements.fields.files")}
        files={announcement.files}
      />
    </>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: "row", gap: spacing.md },
  bylineTexts: { flex: 1 }
});
