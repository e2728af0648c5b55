import type { ChatConversation } from "@chancery/client";
import { getConversationTitle, type ChatPerson } from "@chancery/shared";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useApiQuery, useSession, type ApiQuery } from "../../hooks";
import { describePosition } from "../directory";

export type PeopleById = Record<string, ChatPerson>;

export function useConversation(id: string): ChatConversation | undefined {
  return useStore(useSession().chat.conversationStore, records => records[id]);
}

/** Re-renders the caller only when the selected fields change. */
export function useConversationFields<Fields>(
  id: string,
  selectFields: (conversation: ChatConversation) => Fields
): Fields | undefined {
  return useStore(
    useSession().chat.conversationStore,
    useShallow(records => records[id] && selectFields(records[id]))
  );
}

/** Re-renders the caller only when the selected value changes. */
export function usePeople<Value>(
  selectValue: (peopleById: PeopleById) => Value
): Value {
  return useStore(useSession().chat.peopleStore, useShallow(selectValue));
}

export function usePerson(id: string | undefined): ChatPerson | undefined {
  return usePeople(peopleById => (id ? peopleById[id] : undefined));
}

/** The other member of a direct chat. Undefined for a group. */
export function getPeerId({
  type,
  previewMemberIds
}: ChatConversation): string | undefined {
  return type === "direct" ? previewMemberIds[0] : undefined;
}

export function usePeer(conversationId: string): ChatPerson | undefined {
  return usePerson(useConversationFields(conversationId, getPeerId));
}

export function useIsGroup(conversationId: string): boolean {
  return useConversationFields(conversationId, ({ type }) => type) === "group";
}

/** Empty for an unknown conversation. */
export function useConversationTitle(id: string): string {
  const name = useConversationFields(id, record => record.name) ?? null;
  const previewMemberIds =
    useConversationFields(id, record => record.previewMemberIds) ?? [];
  return usePeople(peopleById =>
    getConversationTitle({ name, previewMemberIds }, peopleById)
  );
}

/** The other person's position, or the group's size. */
export function useConversationSubtitle(id: string): string {
  const { t } = useTranslation();
  const peer = usePeer(id);
  const count = useConversationFields(id, record => record.memberCount) ?? 0;
  return peer
    ? describePosition(peer)
    : t("chatScreens.memberCount", { count });
}

export function useUnreadMessageCount(): number {
  return useStore(useSession().chat.listStore, list => list.totalUnreadCount);
}

/** Refetches on mount and on each new revision, which covers every membership change. */
export function useConversationMembers(
  id: string,
  { isEnabled = true } = {}
): ApiQuery<"listConversationMembers"> {
  const revision = useConversationFields(id, record => record.revision);
  const shouldFetch = isEnabled && revision !== undefined;
  const query = useApiQuery(
    "listConversationMembers",
    shouldFetch ? { params: { id } } : null,
    {
      staleTime: Infinity
    }
  );
  const { refetch } = query;
  useEffect(() => {
    if (shouldFetch) void refetch();
  }, [shouldFetch, refetch, revision]);
  return query;
}
