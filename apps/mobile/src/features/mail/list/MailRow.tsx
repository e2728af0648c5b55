import type { UserSummary } from "@chancery/shared";
import Paperclip from "lucide-react-native/icons/paperclip";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Avatar,
  Icon,
  SwipeableRow,
  Text,
  Touchable,
  UnreadDot,
  useActionSheet,
  type PressHandler,
  type SwipeAction
} from "../../../components/ui";
import { useFormatters } from "../../../i18n";
import { createStyles, sizes, spacing } from "../../../styles";
import { useFormatNames } from "../use-format-names";

interface MailRowProps {
  id: string;
  /** The author or the first recipients. */
  people: UserSummary[];
  /** Set if `people` are recipients. */
  recipientCount?: number;
  time: string;
  subject: ReactNode;
  preview: ReactNode;
  previewLineCount?: number;
  mailCount?: number;
  isUnread?: boolean;
  hasAttachments: boolean;
  /** A pill after the preview. */
  status?: ReactNode;
  /** Offered by a swipe and by a long press. */
  actions?: SwipeAction[];
  /** Defaults to the menu of `actions`. */
  onPress?: PressHandler;
}

export function MailRow(props: MailRowProps): ReactNode {
  const { id, people, actions, onPress } = props;
  const styles = useStyles();
  const showActionSheet = useActionSheet();
  const [person] = people;

  const showActions =
    actions &&
    ((): void =>
      showActionSheet({
        actions: actions.map(action => ({
          ...action,
          isDestructive: action.tone === "danger"
        }))
      }));
  const row = (
    <Touchable
      onPress={onPress ?? showActions}
      onLongPress={showActions}
      style={styles.row}
    >
      <View style={styles.avatar}>
        <Avatar
          name={person?.name ?? ""}
          url={person?.avatarUrl}
          isGroup={!person}
          size="large"
        />
      </View>
      <View style={styles.body}>
        <PeopleLine {...props} />
        <ContentLines {...props} />
      </View>
    </Touchable>
  );
  if (!actions) return row;
  return (
    <SwipeableRow itemId={id} actions={actions}>
      {row}
    </SwipeableRow>
  );
}

function PeopleLine({
  people,
  recipientCount,
  mailCount = 1,
  time,
  isUnread
}: MailRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatListTime } = useFormatters();
  const names = useFormatNames()(people, recipientCount ?? people.length);
  return (
    <View style={styles.line}>
      <Text variant="rowTitle" numberOfLines={1} style={styles.names}>
        {recipientCount ? t("mail.toNames", { names }) : names}
      </Text>
      {mailCount > 1 && (
        <View
          accessible
          role="img"
          aria-label={t("mail.mailCount", { count: mailCount })}
        >
          <Text variant="caption" color="textSecondary">
            {mailCount}
          </Text>
        </View>
      )}
      <Text
        variant="caption"
        color={isUnread ? "accent" : "textSecondary"}
        style={styles.time}
      >
        {formatListTime(time)}
      </Text>
    </View>
  );
}

function ContentLines({
  subject,
  preview,
  previewLineCount = 1,
  isUnread,
  hasAttachments,
  status
}: MailRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.line}>
        <Text
          variant={isUnread ? "subheadStrong" : "subhead"}
          numberOfLines={1}
          style={styles.fill}
        >
          {subject || t("mail.noSubject")}
        </Text>
        {hasAttachments && (
          <Icon
            icon={Paperclip}
            size={sizes.iconSmall}
            color="textSecondary"
            label={t("mail.hasAttachments")}
          />
        )}
      </View>
      <View style={styles.line}>
        <Text
          variant="subhead"
          color="textSecondary"
          numberOfLines={previewLineCount}
          style={styles.fill}
        >
          {preview}
        </Text>
        {status}
        {isUnread && <UnreadDot label={t("mail.unread")} />}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: spacing.md, paddingLeft: spacing.gutter },
  avatar: { paddingTop: spacing.md },
  body: {
    flex: 1,
    gap: spacing.xxs,
    paddingVertical: 10,
    paddingRight: spacing.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider
  },
  line: { minHeight: 20, flexDirection: "row", alignItems: "center", gap: 6 },
  names: { flexShrink: 1 },
  time: { marginLeft: "auto" },
  fill: { flex: 1 }
}));
