import { ChatCaller } from "@chancery/dev/server/chat_caller";
import type { RouteInput } from "@chancery/shared";
import type { TestServer, TestUser } from "./test_server";

/** Adds a socket and chat shortcuts to `user`. */
export async function connectChatUser(user: TestUser) {
  const socket = await user.openSocket();
  return {
    ...user,
    socket,
    chat: new ChatCaller(socket.socket),
    async listMessages(
      id: string,
      query: RouteInput<"listMessages">["query"] = {}
    ) {
      return (await user.call("listMessages", { params: { id }, query })).items;
    },
    async getMessage({
      id,
      conversationId
    }: {
      id: string;
      conversationId: string;
    }) {
      return (
        await this.listMessages(conversationId, { around: id, limit: 1 })
      )[0]!;
    },
    async getSummary(id: string) {
      return (await user.call("listConversations", { query: { ids: [id] } }))
        .items[0]!;
    },
    addMember(id: string, member: { id: string }) {
      return user.call("addGroupMembers", {
        params: { id },
        body: { memberIds: [member.id] }
      });
    },
    removeMember(id: string, member: { id: string }) {
      return user.call("removeGroupMember", {
        params: { id, userId: member.id }
      });
    }
  };
}

export async function createChatUser(server: TestServer) {
  return connectChatUser(await server.createUser());
}

/** A direct chat for two new users, or a group for more. The first user creates it. */
export async function createTestChat(server: TestServer, memberCount = 2) {
  const users = await Promise.all(
    Array.from({ length: memberCount }, () => createChatUser(server))
  );
  const { id } = await users[0]!.call("createConversation", {
    body: {
      type: memberCount === 2 ? "direct" : "group",
      memberIds: users.slice(1).map(user => user.id)
    }
  });
  await Promise.all(
    users.map(async ({ socket }) => {
      await socket.flushFrames();
      socket.frames.length = 0;
    })
  );
  return [id, ...users] as const;
}
