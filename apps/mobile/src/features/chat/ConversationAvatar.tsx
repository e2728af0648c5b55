import type { ReactNode } from "react";
import { Avatar, type AvatarProps } from "../../components/ui";
import { useConversationTitle, useIsGroup, usePeer } from "./use-chat-records";

interface ConversationAvatarProps extends Pick<AvatarProps, "size"> {
  conversationId: string;
}

export function ConversationAvatar({
  conversationId,
  size
}: ConversationAvatarProps): ReactNode {
  const title = useConversationTitle(conversationId);
  const isGroup = useIsGroup(conversationId);
  const peer = usePeer(conversationId);
  return (
    <Avatar name={title} url={peer?.avatarUrl} isGroup={isGroup} size={size} />
  );
}
