import MessageCircle from "lucide-react-native/icons/message-circle";
import SquarePen from "lucide-react-native/icons/square-pen";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList, Screen, SearchField } from "../../../components/ui";
import { ConversationRow } from "../list/ConversationRow";
import { useConversationList } from "../list/use-conversation-list";
import { useDayKey } from "../use-app-state";
import { useConnectionHint } from "../use-connection-hint";
import { useStartChat } from "../use-start-chat";

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const { query, ids } = useConversationList(searchText);
  const connectionHint = useConnectionHint();
  const dayKey = useDayKey();
  const startChat = useStartChat();
  const newChatAction = { label: t("chatScreens.newChat"), onPress: startChat };

  return (
    <Screen
      variant="tab"
      title={t("common.tabs.Messages")}
      subtitle={connectionHint}
      actions={[{ icon: SquarePen, ...newChatAction }]}
      toolbar={
        <SearchField
          label={t("chatScreens.list.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <PagedList
        key={dayKey}
        query={query}
        items={ids.map(id => ({ id }))}
        renderItem={({ id }) => <ConversationRow conversationId={id} />}
        empty={{
          icon: MessageCircle,
          message: searchText
            ? t("common.noMatches", { text: searchText })
            : t("chatScreens.list.empty"),
          action: newChatAction
        }}
      />
    </Screen>
  );
}
