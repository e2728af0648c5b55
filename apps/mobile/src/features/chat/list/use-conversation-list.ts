import { getConversationTitle } from "@chancery/shared";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { QueryState } from "../../../components/ui";
import { useSession } from "../../../hooks";
import { matchesName } from "../../directory";

interface ConversationList {
  /** The sync state, in the form that `PagedList` reads. */
  query: QueryState<unknown>;
  ids: string[];
}

/** The conversations whose title matches `searchText`, in list order. */
export function useConversationList(searchText: string): ConversationList {
  const { chat } = useSession();
  const { hasLoaded, error } = useStore(chat.syncStore);
  const allIds = useStore(chat.listStore, list => list.conversationIds);
  const peopleById = useStore(chat.peopleStore);
  const ids = useStore(
    chat.conversationStore,
    useShallow(records =>
      searchText === ""
        ? allIds
        : allIds.filter(
            id =>
              records[id] &&
              matchesName(
                getConversationTitle(records[id], peopleById),
                searchText
              )
          )
    )
  );
  return {
    ids,
    query: {
      data: hasLoaded || allIds.length > 0 ? allIds : undefined,
      error,
      refetch: () => chat.refreshConversations()
    }
  };
}
