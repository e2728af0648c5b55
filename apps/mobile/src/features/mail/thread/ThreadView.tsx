import type { Mail, MailThread } from "@chancery/shared";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent
} from "react-native";
import { Button, Divider, StaleDataBanner, Text } from "../../../components/ui";
import type { ApiPages } from "../../../hooks";
import { spacing } from "../../../styles";
import { useLocalDrafts } from "../drafts/use-local-drafts";
import { LocalDraftRow } from "../list/LocalDraftRow";
import { ThreadMail } from "./ThreadMail";

/** A mail that starts above this offset is in view without scrolling the subject away. */
const MIN_SCROLL_OFFSET = 220;

interface ThreadViewProps {
  query: ApiPages<"getMailThread">;
  thread: MailThread;
  /** Oldest first. */
  mails: Mail[];
}

export function ThreadView({
  query,
  thread,
  mails
}: ThreadViewProps): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const [startId] = useState(
    () => (thread.mail.read ? thread.mail : mails.find(mail => !mail.read))?.id
  );
  const unsentReplies = useLocalDrafts(
    ({ id, status, failure, content }) =>
      (status === "sending" || failure !== null) &&
      thread.mailIds.includes(content.replyToId ?? "") &&
      !mails.some(mail => mail.id === id)
  );
  const oldestPagedId = thread.items.at(-1)?.id;
  const expandedIds = [thread.mail.id, mails.at(-1)?.id];

  function scrollToStart({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!hasScrolledRef.current && layout.y > MIN_SCROLL_OFFSET) {
      scrollViewRef.current?.scrollTo({ y: layout.y, animated: false });
    }
    hasScrolledRef.current = true;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
    >
      <StaleDataBanner query={query} isInset />
      <Text
        selectable
        role="heading"
        variant="sectionTitle"
        style={styles.subject}
      >
        {thread.mail.subject}
      </Text>
      <Divider />
      {mails.map(mail => (
        <View
          key={mail.id}
          onLayout={mail.id === startId ? scrollToStart : undefined}
        >
          {mail.id === oldestPagedId && query.hasNextPage && (
            <Button
              variant="text"
              label={t("mail.showEarlier")}
              onPress={() => query.fetchNextPage()}
            />
          )}
          <ThreadMail
            mail={mail}
            isInitiallyExpanded={expandedIds.includes(mail.id)}
          />
        </View>
      ))}
      {[...unsentReplies].reverse().map(draft => (
        <View
          key={draft.id}
          onLayout={() => scrollViewRef.current?.scrollToEnd()}
        >
          <LocalDraftRow draft={draft} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  subject: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md
  }
});
