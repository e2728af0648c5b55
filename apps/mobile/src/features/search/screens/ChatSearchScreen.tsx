import Search from "lucide-react-native/icons/search";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen, SearchField } from "../../../components/ui";
import { useDebouncedValue } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { MessageResultList } from "../results/ResultLists";

export function ChatSearchScreen({
  navigation,
  route
}: StackScreenProps<"ChatSearch">): ReactNode {
  const { t } = useTranslation();
  const { conversationId, title } = route.params;
  const [text, setText] = useState("");
  const q = useDebouncedValue(text.trim());
  return (
    <Screen
      title={t("common.search")}
      subtitle={title}
      toolbar={
        <SearchField
          autoFocus
          label={t("search.inChat")}
          value={text}
          onChangeText={setText}
        />
      }
    >
      {q === "" ? (
        <EmptyState icon={Search} message={t("search.inChatHint")} />
      ) : (
        <MessageResultList
          q={q}
          conversationId={conversationId}
          onSearchEverywhere={() =>
            navigation.navigate("Search", { initialText: q })
          }
        />
      )}
    </Screen>
  );
}
