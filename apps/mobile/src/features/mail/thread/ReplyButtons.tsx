import {
  addSubjectPrefix,
  listMailRecipientIds,
  type Mail
} from "@chancery/shared";
import Forward from "lucide-react-native/icons/forward";
import Reply from "lucide-react-native/icons/reply";
import ReplyAll from "lucide-react-native/icons/reply-all";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Icon,
  Text,
  Touchable,
  type IconComponent,
  type LabeledAction
} from "../../../components/ui";
import { useSession } from "../../../hooks";
import { useFormatters } from "../../../i18n";
import { sizes, spacing } from "../../../styles";
import { useComposeMail } from "../use-compose-mail";
import { buildReplyContent } from "./reply-content";

export function ReplyButtons({ mail }: { mail: Mail }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const composeMail = useComposeMail();
  const forwardMail = useForwardMail();
  const reply = buildReplyContent(mail, userId, "author");
  const replyToAll = buildReplyContent(mail, userId, "all");
  return (
    <View style={styles.buttons}>
      <ActionButton
        icon={Reply}
        label={t("mail.reply")}
        onPress={() => composeMail(reply)}
      />
      {listMailRecipientIds(replyToAll).length > reply.toIds.length && (
        <ActionButton
          icon={ReplyAll}
          label={t("mail.replyAll")}
          onPress={() => composeMail(replyToAll)}
        />
      )}
      <ActionButton
        icon={Forward}
        label={t("mail.forward")}
        onPress={() => forwardMail(mail)}
      />
    </View>
  );
}

/** A forward starts a new thread, and quotes only the forwarded mail. */
function useForwardMail(): (mail: Mail) => void {
  const { t } = useTranslation();
  const { formatFullDate, formatTime } = useFormatters();
  const composeMail = useComposeMail();
  const formatHeader = (
    field: "from" | "date" | "subject",
    value: string
  ): string =>
    t("mail.labeledValue", { label: t(`mail.fields.${field}`), value });

  return ({ from, listedAt, subject, body, attachments }) => {
    const headerLines = [
      t("mail.forwardedMail"),
      formatHeader("from", from.name),
      formatHeader(
        "date",
        `${formatFullDate(listedAt)} ${formatTime(listedAt)}`
      ),
      formatHeader("subject", subject)
    ];
    composeMail({
      subject: addSubjectPrefix("Fwd", subject),
      body: `\n\n${headerLines.join("\n")}\n\n${body}`,
      attachments
    });
  };
}

function ActionButton({
  icon,
  label,
  onPress
}: LabeledAction & { icon: IconComponent }): ReactNode {
  return (
    <Touchable feedback="scale" onPress={onPress} style={styles.button}>
      <Icon icon={icon} size={18} color="accent" />
      <Text variant="subheadStrong" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", columnGap: 20 },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs
  }
});
