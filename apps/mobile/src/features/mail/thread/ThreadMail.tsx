import type { Mail } from "@chancery/shared";
import Info from "lucide-react-native/icons/info";
import Paperclip from "lucide-react-native/icons/paperclip";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Avatar,
  Divider,
  Icon,
  IconButton,
  Text,
  Touchable
} from "../../../components/ui";
import { useFormatters } from "../../../i18n";
import { sizes, spacing } from "../../../styles";
import { LinkedText } from "../../chat";
import { AttachmentList } from "../../files";
import { useFormatNames } from "../use-format-names";
import { MailDetails } from "./MailDetails";
import { ReplyButtons } from "./ReplyButtons";

interface ThreadMailProps {
  mail: Mail;
  isInitiallyExpanded: boolean;
}

export const ThreadMail = memo(function ThreadMail({
  mail,
  isInitiallyExpanded
}: ThreadMailProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [showsDetails, setShowsDetails] = useState(false);
  // The thread marks every unread mail as read, so none of them may be collapsed.
  if (!mail.read && !isExpanded) setIsExpanded(true);

  return (
    <>
      <View style={styles.headerRow}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.header}
        >
          <Avatar
            name={mail.from.name}
            url={mail.from.avatarUrl}
            size="medium"
          />
          <HeaderLines mail={mail} isExpanded={isExpanded} />
        </Touchable>
        {isExpanded && (
          <IconButton
            icon={Info}
            color={showsDetails ? "accent" : "textSecondary"}
            label={t(showsDetails ? "mail.hideDetails" : "mail.showDetails")}
            onPress={() => setShowsDetails(!showsDetails)}
          />
        )}
      </View>
      {isExpanded && (
        <View style={styles.content}>
          {showsDetails && <MailDetails mail={mail} />}
          {mail.body !== "" && <LinkedText text={mail.body} />}
          <AttachmentList files={mail.attachments} />
          <ReplyButtons mail={mail} />
        </View>
      )}
      <Divider />
    </>
  );
});

function HeaderLines({
  mail,
  isExpanded
}: {
  mail: Mail;
  isExpanded: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatListTime } = useFormatters();
  const names = useFormatNames()(mail.firstRecipients, mail.recipientCount);
  return (
    <View style={[styles.lines, !isExpanded && styles.collapsedLines]}>
      <View style={styles.nameLine}>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.lines}>
          {mail.from.name}
        </Text>
        {!isExpanded && mail.attachments.length > 0 && (
          <Icon
            icon={Paperclip}
            size={sizes.iconSmall}
            color="textSecondary"
            label={t("mail.hasAttachments")}
          />
        )}
        <Text variant="caption" color="textSecondary">
          {isExpanded
            ? formatDateTime(mail.listedAt)
            : formatListTime(mail.listedAt)}
        </Text>
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={isExpanded ? 2 : 1}
      >
        {isExpanded ? t("mail.toNames", { names }) : mail.preview}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headerRow: { flexDirection: "row", alignItems: "center" },
  header: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.md
  },
  lines: { flex: 1 },
  collapsedLines: { paddingRight: spacing.gutter },
  nameLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs
  }
});
