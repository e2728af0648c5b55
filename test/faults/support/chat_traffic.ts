import assert from "node:assert/strict";
import { MAX_PAGE_SIZE } from "@chancery/shared";
import { openChat, waitForFirstLoad } from "../../support/chat_clients";
import { startClient } from "../../support/contract_targets";
import { openNodeSocket } from "../../support/test_client";
import { waitUntil } from "../../support/wait_until";

const PAIR_COUNT = 20;
const MESSAGES_PER_SENDER = 250;
export const RECOVERY_TIMEOUT_MS = 180_000;

/** One new user for each of `serverUrls`, all with the same conversation open in the real client. */
export async function startConversation(
  context,
  cluster,
  serverUrls = cluster.nodes.map(node => node.url)
) {
  const clients = await Promise.all(
    serverUrls.map(async serverUrl =>
      startClient(
        context,
        { clientOptions: { serverUrl, openSocket: openNodeSocket } },
        await cluster.createUser()
      )
    )
  );
  const { id } = await clients[0].session.api.call("createConversation", {
    body: {
      type: clients.length === 2 ? "direct" : "group",
      memberIds: clients.slice(1).map(client => client.userId)
    }
  });
  await Promise.all(clients.map(waitForFirstLoad));
  return clients.map(client => openChat(client, id));
}

/** Sends the next message whenever the previous one leaves the queue. */
function startSender(member) {
  const sender = { member, sentIds: [], acknowledgedCount: 0 };
  const sendNextMessage = () =>
    sender.sentIds.push(member.sendText(`Message ${sender.sentIds.length}`));
  member.client.session.sendQueue.store.subscribe(({ items }, previous) => {
    if (items.length > 0 || previous.items.length === 0) return;
    sender.acknowledgedCount += 1;
    if (sender.sentIds.length < MESSAGES_PER_SENDER) {
      setImmediate(sendNextMessage);
    }
  });
  sendNextMessage();
  return sender;
}

async function fetchHistory({ client, id }) {
  const messages = [];
  for (;;) {
    const { items } = await client.session.api.call("listMessages", {
      params: { id },
      query: { limit: MAX_PAGE_SIZE, before: messages[0]?.id }
    });
    if (items.length === 0) return messages;
    messages.unshift(...items);
  }
}

/** The client must reach the newest message by itself. After a long gap it pages back for the rest, as a reader would. */
export async function assertClientMatchesServer(member) {
  const expectedIds = (await fetchHistory(member)).map(message => message.id);
  await waitUntil(
    () => member.messages.at(-1)?.id === expectedIds.at(-1),
    RECOVERY_TIMEOUT_MS
  );
  await waitUntil(async () => {
    await member.timeline.loadOlderPage();
    return !member.timeline.store.getState().hasOlder;
  });
  assert.deepEqual(
    member.messages.map(message => message.id),
    expectedIds
  );
}

/** Starts 10,000 messages between pairs that span both servers, and resolves once they are flowing. */
export async function startChatTraffic(context, cluster) {
  const pairs = await Promise.all(
    Array.from({ length: PAIR_COUNT }, () =>
      startConversation(context, cluster)
    )
  );
  const senders = pairs.flat().map(startSender);
  await waitUntil(
    () => senders.every(sender => sender.acknowledgedCount >= 10),
    RECOVERY_TIMEOUT_MS
  );

  return {
    async assertDeliveredOnceInOrder() {
      await waitUntil(
        () =>
          senders.every(
            sender => sender.acknowledgedCount === MESSAGES_PER_SENDER
          ),
        RECOVERY_TIMEOUT_MS
      );
      for (const { member, sentIds } of senders) {
        const storedMessages = (await fetchHistory(member)).filter(
          message => message.senderId === member.userId
        );
        assert.deepEqual(
          storedMessages.map(message => message.id),
          sentIds
        );
        await assertClientMatchesServer(member);
      }
    }
  };
}
