import Search from "lucide-react-native/icons/search";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList, Screen, SearchField } from "../../../components/ui";
import type { StackScreenProps } from "../../../navigation";
import { MemberRow } from "../details/MemberRow";
import { matchesName } from "../../directory";
import { NotMemberState } from "../NotMemberState";
import { useConversation, useConversationMembers } from "../use-chat-records";

export function GroupMembersScreen({
  route
}: StackScreenProps<"GroupMembers">): ReactNode {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const group = useConversation(conversationId);
  const query = useConversationMembers(conversationId);
  if (!group) {
    return (
      <Screen title={t("chatScreens.details.members")}>
        <NotMemberState />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("chatScreens.memberCount", { count: group.memberCount })}
      toolbar={
        <SearchField
          label={t("chatScreens.details.searchMembers")}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <PagedList
        query={query}
        items={
          query.data?.items.filter(({ name }) =>
            matchesName(name, searchText)
          ) ?? []
        }
        renderItem={member => <MemberRow group={group} member={member} />}
        empty={{
          icon: Search,
          message: t("common.noMatches", { text: searchText }),
          action: {
            label: t("common.clearSearch"),
            onPress: () => setSearchText("")
          }
        }}
      />
    </Screen>
  );
}
