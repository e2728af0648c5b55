import MessageCircle from "lucide-react-native/icons/message-circle";
import SquarePen from "lucide-react-native/icons/square-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList, Screen, SearchButton } from "../../../components/ui";
import { useDayKey } from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import { SetupBanner } from "../../admin";
import { ConversationRow } from "../list/ConversationRow";
import { useConversationList } from "../list/use-conversation-list";
import { useConnectionHint } from "../use-connection-hint";
import { useStartChat } from "../use-start-chat";

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, ids } = useConversationList("");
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
        <SearchButton
          label={t("search.placeholder")}
          onPress={() => navigation.navigate("Search")}
        />
      }
    >
      <SetupBanner />
      <PagedList
        key={dayKey}
        query={query}
        items={ids.map(id => ({ id }))}
        renderItem={({ id }) => <ConversationRow conversationId={id} />}
        empty={{
          icon: MessageCircle,
          message: t("chatScreens.list.empty"),
          action: newChatAction
        }}
      />
    </Screen>
  );
}
