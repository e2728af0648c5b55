import SearchX from "lucide-react-native/icons/search-x";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList, type EmptyStateProps } from "../../../components/ui";
import { useApiPages } from "../../../hooks";
import { useConversationList } from "../../chat";
import { DriveSearchHitRow } from "../../drive";
import { MailSearchHitRow } from "../../mail";
import type { ResultKind } from "../search-scopes";
import { useRefetchOnChange } from "../use-refetch-on-change";
import { ChatResultRow, MessageResultRow, PersonResultRow } from "./ResultRows";

const QUERY_OPTIONS = { keepsPreviousData: true };

interface ResultListProps {
  q: string;
  onSearchEverywhere: () => void;
}

function useEmptyState({
  q,
  onSearchEverywhere
}: ResultListProps): EmptyStateProps {
  const { t } = useTranslation();
  return {
    icon: SearchX,
    message: t("common.noMatches", { text: q }),
    action: { label: t("search.searchEverywhere"), onPress: onSearchEverywhere }
  };
}

function ChatResultList(props: ResultListProps): ReactNode {
  const { query, ids } = useConversationList(props.q);
  const empty = useEmptyState(props);
  return (
    <PagedList
      query={query}
      items={ids.map(id => ({ id }))}
      renderItem={({ id }) => <ChatResultRow conversationId={id} q={props.q} />}
      empty={empty}
    />
  );
}

function PersonResultList(props: ResultListProps): ReactNode {
  const { q } = props;
  const query = useApiPages("listUsers", { query: { q } }, QUERY_OPTIONS);
  const empty = useEmptyState(props);
  return (
    <PagedList
      query={query}
      renderItem={person => <PersonResultRow person={person} q={q} />}
      empty={empty}
    />
  );
}

export function MessageResultList(
  props: ResultListProps & { conversationId?: string }
): ReactNode {
  const { q, conversationId } = props;
  const query = useApiPages(
    "searchMessages",
    { query: { q, conversationId } },
    QUERY_OPTIONS
  );
  const empty = useEmptyState(props);
  useRefetchOnChange(query.refetch);
  return (
    <PagedList
      query={query}
      renderItem={message => (
        <MessageResultRow
          message={message}
          isWithinChat={conversationId !== undefined}
        />
      )}
      empty={empty}
    />
  );
}

function MailResultList(props: ResultListProps): ReactNode {
  const { q } = props;
  const query = useApiPages("searchMail", { query: { q } }, QUERY_OPTIONS);
  const empty = useEmptyState(props);
  return (
    <PagedList
      query={query}
      renderItem={hit => <MailSearchHitRow hit={hit} />}
      empty={empty}
    />
  );
}

function FileResultList(props: ResultListProps): ReactNode {
  const { q } = props;
  const query = useApiPages("searchDrive", { query: { q } }, QUERY_OPTIONS);
  const empty = useEmptyState(props);
  return (
    <PagedList
      query={query}
      keyExtractor={hit => hit.item.id}
      renderItem={hit => <DriveSearchHitRow hit={hit} />}
      empty={empty}
    />
  );
}

/** Each lists every match of one kind. */
export const resultListsByKind: Record<
  ResultKind,
  ComponentType<ResultListProps>
> = {
  chats: ChatResultList,
  people: PersonResultList,
  messages: MessageResultList,
  mail: MailResultList,
  files: FileResultList
};
