import { getConversationTitle } from "@chancery/shared";
import BookUser from "lucide-react-native/icons/book-user";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import {
  Button,
  CheckboxRow,
  FullScreenPanel,
  PagedList,
  Row,
  SearchField,
  Text
} from "../../../components/ui";
import { useSession } from "../../../hooks";
import { describePosition, useDirectoryPicker } from "../../directory";
import { ConversationAvatar } from "../ConversationAvatar";
import { useConversationList } from "../list/use-conversation-list";
import { getPeerId } from "../use-chat-records";

interface ConversationPickerProps {
  title: string;
  onConfirm: (conversationIds: string[]) => void;
}

interface ConversationOption {
  id: string;
  title: string;
  subtitle: string;
}

/** Omits the chats that are read-only. */
function useConversationOptions(ids: string[]): ConversationOption[] {
  const { t } = useTranslation();
  const { chat } = useSession();
  const conversationsById = useStore(chat.conversationStore);
  const peopleById = useStore(chat.peopleStore);
  return ids.flatMap(id => {
    const conversation = conversationsById[id];
    if (!conversation) return [];
    const peerId = getPeerId(conversation);
    const peer = peerId ? peopleById[peerId] : undefined;
    if (peer?.status === "disabled") return [];
    return {
      id,
      title: getConversationTitle(conversation, peopleById),
      subtitle: peer
        ? describePosition(peer)
        : t("chatScreens.memberCount", { count: conversation.memberCount })
    };
  });
}

export function ConversationPicker({
  title,
  onConfirm
}: ConversationPickerProps): ReactNode {
  const { t } = useTranslation();
  const { chat, userId } = useSession();
  const pickPeople = useDirectoryPicker();
  const [searchText, setSearchText] = useState("");
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { query, ids } = useConversationList(searchText);
  const unlistedIds = searchText
    ? []
    : selectedIds.filter(id => !ids.includes(id));
  const options = useConversationOptions([...unlistedIds, ...ids]);
  const selectedOptions = useConversationOptions(selectedIds);
  const isEmpty = query.data !== undefined && options.length === 0;
  const directoryLabel = t("chatScreens.picker.fromDirectory");

  function setChatSelected(id: string, isSelected: boolean): void {
    setSelectedIds(currentIds => {
      const otherIds = currentIds.filter(otherId => otherId !== id);
      return isSelected ? [...otherIds, id] : otherIds;
    });
  }

  async function selectFromDirectory(): Promise<void> {
    const selection = await pickPeople({
      title: directoryLabel,
      excludedIds: [userId]
    });
    const person = selection?.people[0];
    if (!person) return;
    setChatSelected(await chat.openDirectChat(person.id), true);
    setSearchText("");
  }

  return (
    <FullScreenPanel
      title={title}
      toolbar={
        <SearchField
          label={t("chatScreens.list.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      footer={
        <PickerFooter selectedOptions={selectedOptions} onConfirm={onConfirm} />
      }
    >
      <PagedList
        query={query}
        items={options}
        empty={{
          icon: BookUser,
          message: searchText
            ? t("common.noMatches", { text: searchText })
            : t("chatScreens.list.empty"),
          action: { label: directoryLabel, onPress: selectFromDirectory }
        }}
        header={
          !isEmpty && (
            <Row
              icon={BookUser}
              title={directoryLabel}
              onPress={selectFromDirectory}
            />
          )
        }
        renderItem={({ id, ...texts }) => (
          <CheckboxRow
            {...texts}
            leading={<ConversationAvatar conversationId={id} />}
            isChecked={selectedIds.includes(id)}
            onChange={isChecked => setChatSelected(id, isChecked)}
          />
        )}
      />
    </FullScreenPanel>
  );
}

/** Names every recipient, because a selected row may be scrolled away or filtered out. */
function PickerFooter({
  selectedOptions,
  onConfirm
}: Pick<ConversationPickerProps, "onConfirm"> & {
  selectedOptions: ConversationOption[];
}): ReactNode {
  const { t } = useTranslation();
  const count = selectedOptions.length;
  const names = selectedOptions.map(({ title }) => title).join(" · ");
  return (
    <>
      {count > 0 && (
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {t("chatScreens.picker.recipients", { count, names })}
        </Text>
      )}
      <Button
        label={t("common.send")}
        isDisabled={count === 0}
        onPress={() => onConfirm(selectedOptions.map(({ id }) => id))}
      />
    </>
  );
}
