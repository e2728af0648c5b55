import type { ScreenMap } from "../../navigation";
import { ChatDetailsScreen } from "./screens/ChatDetailsScreen";
import { ChatScreen } from "./screens/ChatScreen";
import { GroupMembersScreen } from "./screens/GroupMembersScreen";

export type ChatParamList = {
  /** Opens at `messageId` and highlights it. Otherwise it opens at the first unread message. */
  Chat: { conversationId: string; messageId?: string };
  ChatDetails: { conversationId: string };
  GroupMembers: { conversationId: string };
};

export const chatScreens: ScreenMap<ChatParamList> = {
  Chat: ChatScreen,
  ChatDetails: ChatDetailsScreen,
  GroupMembers: GroupMembersScreen
};
