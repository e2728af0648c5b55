import type { TestContext } from "node:test";
import { startClient, type createRealTarget } from "./contract_targets";
import { waitUntil } from "./wait_until";

type Target = ReturnType<typeof createRealTarget>;
type Client = Awaited<ReturnType<typeof startClient>>;

export async function waitForFirstLoad(client: Client) {
  await waitUntil(() => client.session.realtime.isReady);
  await client.session.chat.refreshConversations();
}

/** A client that has one conversation open. */
export function openChat(client: Client, id: string) {
  const startTimeline = () => {
    const newTimeline = client.session.chat.createTimeline(id);
    newTimeline.start();
    return newTimeline;
  };
  return {
    id,
    client,
    userId: client.userId,
    timeline: startTimeline(),
    get chat() {
      return client.session.chat;
    },
    get conversation() {
      return this.chat.conversationStore.getState()[id];
    },
    get messages() {
      return this.timeline.store.getState().messages;
    },
    setOnline: (isOnline: boolean) => client.device.network.setOnline(isOnline),
    getStoredText: () => [...client.device.storage.values.values()].join(),
    sendText(body: string) {
      return this.chat.sendMessage(id, { kind: "text", body });
    },
    waitForMessage(messageId: string, state = "sent") {
      return waitUntil(() =>
        this.messages.find(
          message => message.id === messageId && message.state === state
        )
      );
    },
    async restart() {
      await client.restart();
      this.timeline = startTimeline();
    }
  };
}

/** New users with a direct chat (two) or a group (more) open. The first user creates it. */
export async function startChatClients(
  context: TestContext,
  target: Target,
  memberCount = 2
) {
  const users = await Promise.all(
    Array.from({ length: memberCount }, () => target.createUser())
  );
  const clients = await Promise.all(
    users.map(user => startClient(context, target, user))
  );
  await Promise.all(clients.map(waitForFirstLoad));
  const { id } = await clients[0]!.session.api.call("createConversation", {
    body: {
      type: memberCount === 2 ? "direct" : "group",
      memberIds: users.slice(1).map(user => user.id)
    }
  });
  await Promise.all(clients.map(waitForFirstLoad));
  return clients.map((client, index) =>
    Object.assign(openChat(client, id), { user: users[index]! })
  );
}
