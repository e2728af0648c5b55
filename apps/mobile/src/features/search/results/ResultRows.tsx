import type { MessageSearchResult, User } from "@chancery/shared";
import type { ReactNode } from "react";
import { Avatar, HighlightedText, Row } from "../../../components/ui";
import { useFormatters } from "../../../i18n";
import { useAppNavigation } from "../../../navigation";
import {
  ConversationAvatar,
  useConversationSubtitle,
  useConversationTitle
} from "../../chat";
import { describePosition, PersonRow } from "../../directory";
import { highlightWords } from "../highlight-words";

function highlightRowTexts(
  title: string,
  subtitle: string,
  q: string
): { title: ReactNode; subtitle: ReactNode } {
  return {
    title: (
      <HighlightedText
        variant="bodyStrong"
        snippet={highlightWords(title, q)}
      />
    ),
    subtitle: (
      <HighlightedText
        variant="caption"
        color="textSecondary"
        snippet={highlightWords(subtitle, q)}
      />
    )
  };
}

export function PersonResultRow({
  person,
  q
}: {
  person: User;
  q: string;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <PersonRow
      person={person}
      {...highlightRowTexts(person.name, describePosition(person), q)}
      onPress={() => navigation.navigate("Person", { userId: person.id })}
    />
  );
}

export function ChatResultRow({
  conversationId,
  q
}: {
  conversationId: string;
  q: string;
}): ReactNode {
  const navigation = useAppNavigation();
  const title = useConversationTitle(conversationId);
  const subtitle = useConversationSubtitle(conversationId);
  return (
    <Row
      {...highlightRowTexts(title, subtitle, q)}
      leading={<ConversationAvatar conversationId={conversationId} />}
      hasChevron={false}
      onPress={() => navigation.navigate("Chat", { conversationId })}
    />
  );
}

interface MessageResultRowProps {
  message: MessageSearchResult;
  /** Shows the sender instead of the chat, for a search inside one chat. */
  isWithinChat?: boolean;
}

export function MessageResultRow({
  message,
  isWithinChat
}: MessageResultRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatListTime } = useFormatters();
  const { id, conversationId, sender } = message;
  const hasSenderPrefix = !isWithinChat && message.conversationType === "group";
  return (
    <Row
      title={isWithinChat ? sender.name : message.conversationTitle}
      subtitle={
        <>
          {hasSenderPrefix && `${sender.name}: `}
          <HighlightedText
            variant="caption"
            color="textSecondary"
            snippet={message.snippet}
          />
        </>
      }
      value={formatListTime(message.sentAt)}
      leading={
        isWithinChat ? (
          <Avatar name={sender.name} url={sender.avatarUrl} />
        ) : (
          <ConversationAvatar conversationId={conversationId} />
        )
      }
      hasChevron={false}
      onPress={() =>
        navigation.navigate("Chat", { conversationId, messageId: id })
      }
    />
  );
}
