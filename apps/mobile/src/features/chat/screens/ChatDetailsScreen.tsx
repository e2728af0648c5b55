import type { ChatConversation } from "@chancery/client";
import BellOff from "lucide-react-native/icons/bell-off";
import IdCard from "lucide-react-native/icons/id-card";
import Pin from "lucide-react-native/icons/pin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  QueryView,
  Row,
  RowGroup,
  Screen,
  SwitchRow,
  Text
} from "../../../components/ui";
import { useSession, type ApiQuery } from "../../../hooks";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { spacing } from "../../../styles";
import { ConversationAvatar } from "../ConversationAvatar";
import { chatActions } from "../details/chat-actions";
import {
  LeaveGroupCard,
  MembersCard,
  RenameGroupRow
} from "../details/GroupSections";
import { NotMemberState } from "../NotMemberState";
import {
  getPeerId,
  useConversation,
  useConversationMembers,
  useConversationSubtitle,
  useConversationTitle
} from "../use-chat-records";

interface ConversationProps {
  conversation: ChatConversation;
}

export function ChatDetailsScreen({
  route
}: StackScreenProps<"ChatDetails">): ReactNode {
  const { t } = useTranslation();
  const conversation = useConversation(route.params.conversationId);
  return (
    <Screen isScrollable title={t("chatScreens.details.title")}>
      {conversation ? (
        <ChatDetails conversation={conversation} />
      ) : (
        <NotMemberState />
      )}
    </Screen>
  );
}

function ChatDetails({ conversation }: ConversationProps): ReactNode {
  const { id, type } = conversation;
  const title = useConversationTitle(id);
  const subtitle = useConversationSubtitle(id);
  const membersQuery = useConversationMembers(id);
  return (
    <>
      <View style={styles.header}>
        <ConversationAvatar conversationId={id} size="large" />
        <View style={styles.titles}>
          <Text role="heading" variant="sectionTitle">
            {title}
          </Text>
          <Text variant="subhead" color="textSecondary">
            {subtitle}
          </Text>
        </View>
      </View>
      <OptionsCard conversation={conversation} membersQuery={membersQuery} />
      {type === "group" && (
        <>
          <QueryView query={membersQuery}>
            {({ items }) => (
              <MembersCard group={conversation} members={items} />
            )}
          </QueryView>
          <LeaveGroupCard group={conversation} />
        </>
      )}
    </>
  );
}

function OptionsCard({
  conversation,
  membersQuery
}: ConversationProps & {
  membersQuery: ApiQuery<"listConversationMembers">;
}): ReactNode {
  const { id, type, ownerId, isPinned, isMuted } = conversation;
  const { t } = useTranslation();
  const { chat, userId } = useSession();
  const navigation = useAppNavigation();
  const title = useConversationTitle(id);
  const peerId = getPeerId(conversation);

  async function loadOtherMemberIds(): Promise<string[]> {
    const { data } = membersQuery.data
      ? membersQuery
      : await membersQuery.refetch({ throwOnError: true });
    return (data?.items ?? [])
      .filter(member => member.id !== userId && member.status === "active")
      .map(member => member.id);
  }

  return (
    <RowGroup>
      {peerId && (
        <Row
          icon={IdCard}
          iconColor="violet"
          title={t("chatScreens.kinds.card")}
          onPress={() => navigation.navigate("Person", { userId: peerId })}
        />
      )}
      {type === "group" && ownerId === userId && (
        <RenameGroupRow group={conversation} />
      )}
      {chatActions.map(({ labelKey, icon, color, onPress }) => (
        <Row
          key={labelKey}
          icon={icon}
          iconColor={color}
          title={t(labelKey)}
          onPress={async () =>
            onPress(navigation, {
              conversationId: id,
              title,
              memberIds: await loadOtherMemberIds()
            })
          }
        />
      ))}
      <SwitchRow
        icon={Pin}
        title={t("chatScreens.details.pin")}
        isOn={isPinned}
        onChange={isOn => chat.updateSettings(id, { isPinned: isOn })}
      />
      <SwitchRow
        icon={BellOff}
        iconColor="amber"
        title={t("chatScreens.details.mute")}
        isOn={isMuted}
        onChange={isOn => chat.updateSettings(id, { isMuted: isOn })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.sm
  },
  titles: { flex: 1 }
});
