import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  Button,
  EmptyState,
  QueryView,
  RowGroup,
  Skeleton
} from "../../../components/ui";
import { useApiQuery } from "../../../hooks";
import { spacing } from "../../../styles";
import { useConversationList } from "../../chat";
import { DriveSearchHitRow } from "../../drive";
import { MailSearchHitRow } from "../../mail";
import type { ResultKind } from "../search-scopes";
import { useRefetchOnChange } from "../use-refetch-on-change";
import { ChatResultRow, MessageResultRow, PersonResultRow } from "./ResultRows";

const ROWS_PER_GROUP = 3;

interface GroupedResultsProps {
  q: string;
  onSeeAll: (kind: ResultKind) => void;
  onClear: () => void;
}

/** The first matches of every kind. Chats come from the phone's cache, so they appear first, and offline. */
export function GroupedResults({
  q,
  onSeeAll,
  onClear
}: GroupedResultsProps): ReactNode {
  const { t } = useTranslation();
  const conversationIds = useConversationList(q).ids;
  const query = useApiQuery(
    "searchWorkspace",
    // The extra row tells whether a group has more.
    { query: { q, limit: ROWS_PER_GROUP + 1 } },
    { keepsPreviousData: true }
  );
  useRefetchOnChange(query.refetch);

  const hasNoMatches =
    query.data !== undefined &&
    [conversationIds, ...Object.values(query.data)].every(
      matches => matches.length === 0
    );
  if (hasNoMatches && query.isPlaceholderData) return <Skeleton />;
  if (hasNoMatches) {
    return (
      <EmptyState
        icon={SearchX}
        message={t("common.noMatches", { text: q })}
        action={{ label: t("common.clearSearch"), onPress: onClear }}
      />
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <ResultGroup kind="chats" onSeeAll={onSeeAll}>
        {conversationIds.map(id => (
          <ChatResultRow key={id} conversationId={id} q={q} />
        ))}
      </ResultGroup>
      <QueryView query={query}>
        {({ people, messages, mail, files }) => (
          <>
            <ResultGroup kind="people" onSeeAll={onSeeAll}>
              {people.map(person => (
                <PersonResultRow key={person.id} person={person} q={q} />
              ))}
            </ResultGroup>
            <ResultGroup kind="messages" onSeeAll={onSeeAll}>
              {messages.map(message => (
                <MessageResultRow key={message.id} message={message} />
              ))}
            </ResultGroup>
            <ResultGroup kind="mail" onSeeAll={onSeeAll}>
              {mail.map(hit => (
                <MailSearchHitRow key={hit.id} hit={hit} />
              ))}
            </ResultGroup>
            <ResultGroup kind="files" onSeeAll={onSeeAll}>
              {files.map(hit => (
                <DriveSearchHitRow key={hit.item.id} hit={hit} />
              ))}
            </ResultGroup>
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}

interface ResultGroupProps extends Pick<GroupedResultsProps, "onSeeAll"> {
  kind: ResultKind;
  children: ReactElement[];
}

function ResultGroup({
  kind,
  onSeeAll,
  children: rows
}: ResultGroupProps): ReactNode {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  const title = t(`search.scopes.${kind}`);
  return (
    <View role="group" aria-label={title}>
      <RowGroup title={title}>
        {rows.slice(0, ROWS_PER_GROUP)}
        {rows.length > ROWS_PER_GROUP && (
          <Button
            variant="text"
            label={t(`search.seeAll.${kind}`)}
            onPress={() => onSeeAll(kind)}
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl
  }
});
