import { randomUUID } from "node:crypto";
import { REACTION_EMOJIS, type ClientEventType } from "@chancery/shared";
import { connectChatUser } from "../support/test_chat";
import { PRIVATE_MARKER, type AccessFixture } from "./access_fixture";
import {
  allowAllStaff,
  allowOwnData,
  allowParticipants,
  allowPublic,
  type AccessRule,
  type AccessRules
} from "./access_rule";

/** The owner's message in a new group of theirs. */
export async function sendPrivateMessage(fixture: AccessFixture) {
  const { owner, colleague, head } = fixture;
  const group = await owner.call("createConversation", {
    body: {
      type: "group",
      name: PRIVATE_MARKER,
      memberIds: [colleague.id, head.id]
    }
  });
  const { chat } = await connectChatUser(owner);
  const ack = await chat.sendMessage(group.id, PRIVATE_MARKER);
  chat.close();
  return ack;
}

async function createGroupRequest(fixture: AccessFixture) {
  return { params: { id: (await sendPrivateMessage(fixture)).conversationId } };
}

async function createMessageRequest(fixture: AccessFixture) {
  return { params: { id: (await sendPrivateMessage(fixture)).id } };
}

export const chatRules: AccessRules = {
  listConversations: allowOwnData(createGroupRequest),
  listConversationStates: allowOwnData(createGroupRequest),
  createConversation: allowAllStaff(({ server }) => ({
    body: { type: "direct", memberIds: [server.admin.id] }
  })),
  getConversation: allowParticipants(createGroupRequest),
  renameGroup: allowParticipants(async fixture => ({
    ...(await createGroupRequest(fixture)),
    body: { name: "Renamed" }
  })),
  listConversationMembers: allowParticipants(createGroupRequest),
  addGroupMembers: allowParticipants(async fixture => ({
    ...(await createGroupRequest(fixture)),
    body: { memberIds: [fixture.admin.id] }
  })),
  removeGroupMember: allowParticipants(async fixture => {
    const { params } = await createGroupRequest(fixture);
    return { params: { ...params, userId: fixture.colleague.id } };
  }),
  updateConversationSettings: allowParticipants(async fixture => ({
    ...(await createGroupRequest(fixture)),
    body: { isPinned: true }
  })),
  listMessages: allowParticipants(createGroupRequest),
  catchUpConversations: allowOwnData(async fixture => {
    const { conversationId: id } = await sendPrivateMessage(fixture);
    const readCounts = [{ seq: 2, count: 1 }];
    return { body: { cursors: [{ id, lastSeq: 1, revision: 0, readCounts }] } };
  }),
  searchMessages: allowOwnData(async fixture => {
    await sendPrivateMessage(fixture);
    return { query: { q: PRIVATE_MARKER } };
  }),
  listMessageRecipients: allowParticipants(createMessageRequest),
  setMessageReaction: allowParticipants(async fixture => ({
    ...(await createMessageRequest(fixture)),
    body: { emoji: REACTION_EMOJIS[0], isActive: true }
  }))
};

export const socketRules: Record<ClientEventType, AccessRule> = {
  "session.open": allowPublic(({ owner }) => ({
    body: { token: owner.getAccessToken() }
  })),
  "session.ping": allowAllStaff(() => ({ body: {} })),
  "message.send": allowParticipants(async fixture => {
    const { conversationId } = await sendPrivateMessage(fixture);
    return {
      body: {
        id: randomUUID(),
        conversationId,
        kind: "text",
        body: PRIVATE_MARKER
      }
    };
  }),
  "message.read": allowParticipants(async fixture => {
    const { id, conversationId } = await sendPrivateMessage(fixture);
    return {
      caller: fixture.colleague,
      body: { id: randomUUID(), conversationId, messageIds: [id] }
    };
  }),
  "message.recall": allowParticipants(async fixture => ({
    body: { id: (await sendPrivateMessage(fixture)).id }
  }))
};
