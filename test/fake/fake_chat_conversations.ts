import { createId } from "@chancery/client";
import {
  assertGroupSizeAllowed,
  assertIsGroup,
  assertIsGroupOwner,
  conversationStateSchema,
  resolveInitialMemberIds
} from "@chancery/shared";
import type { FakeChatState } from "./fake_chat_state";
import type { FakeRouteHandlers } from "./fake_context";
import { FakeConversation } from "./fake_conversation";
import { createFakePage } from "./fake_pagination";

function createGroupRoutes(state: FakeChatState): FakeRouteHandlers {
  function requireGroup(userId: string, id: string) {
    const conversation = state.requireConversation(userId, id);
    assertIsGroup(conversation.record);
    return conversation;
  }

  return {
    renameGroup({ actor, params, body }) {
      const group = requireGroup(actor.id, params.id);
      assertIsGroupOwner(group.record, actor.id);
      group.updateRecord(body);
      group.appendSystemLine(actor.id, { type: "group_renamed", ...body });
      return group.record;
    },
    addGroupMembers({ actor, params, body }) {
      const group = requireGroup(actor.id, params.id);
      const userIds = body.memberIds.filter(id => !group.memberships.has(id));
      if (userIds.length === 0) return group.record;
      assertGroupSizeAllowed(group.memberships.size + userIds.length);
      group.updateRecord({
        memberIds: [...group.record.memberIds, ...userIds]
      });
      group.appendSystemLine(actor.id, { type: "members_added", userIds });
      return group.record;
    },
    removeGroupMember({ actor, params: { id, userId } }) {
      const group = requireGroup(actor.id, id);
      if (userId !== actor.id) assertIsGroupOwner(group.record, actor.id);
      group.updateRecord({
        memberIds: group.record.memberIds.filter(
          memberId => memberId !== userId
        )
      });
      group.appendSystemLine(
        actor.id,
        userId === actor.id
          ? { type: "member_left" }
          : { type: "member_removed", userId }
      );
      const [successorId] = group.record.memberIds;
      if (userId !== group.record.ownerId || !successorId) return;
      group.updateRecord({ ownerId: successorId });
      group.appendSystemLine(successorId, { type: "owner_changed" });
    }
  };
}

export function createConversationRoutes(
  state: FakeChatState
): FakeRouteHandlers {
  const { context } = state;

  function listSummaries(userId: string) {
    return state
      .listConversations(userId)
      .map(conversation => conversation.getSummary(userId));
  }

  return {
    ...createGroupRoutes(state),
    listConversations: ({ actor, query }) => ({
      ...createFakePage(
        listSummaries(actor.id).filter(
          ({ id }) => query.ids?.includes(id) ?? true
        ),
        query
      ),
      people: state.listPeople()
    }),
    listConversationStates: ({ actor }) => ({
      items: listSummaries(actor.id).map(summary =>
        conversationStateSchema.parse(summary)
      )
    }),
    getConversation: ({ actor, params }) =>
      state.requireConversation(actor.id, params.id).record,
    listConversationMembers: ({ actor, params }) => ({
      items: state.listPeople(
        state.requireConversation(actor.id, params.id).record.memberIds
      )
    }),
    createConversation({ actor, body }) {
      const { id = createId(), type, name } = body;
      const memberIds = resolveInitialMemberIds(actor.id, body);
      const existing = state
        .listConversations(actor.id)
        .find(({ record }) =>
          type === "direct"
            ? record.type === type &&
              memberIds.every(memberId => record.memberIds.includes(memberId))
            : record.id === id
        );
      if (existing) return existing.record;
      const conversation = new FakeConversation(context, {
        id,
        type,
        name: name || null,
        memberIds,
        ownerId: actor.id,
        lastMessageAt: context.getTime().toISOString()
      });
      state.conversations.push(conversation);
      if (type === "group") {
        conversation.appendSystemLine(actor.id, { type: "group_created" });
      }
      return conversation.record;
    },
    updateConversationSettings({ actor, params, body }) {
      const conversation = state.requireConversation(actor.id, params.id);
      Object.assign(
        conversation.memberships.get(actor.id)!,
        body
      ).settingsRevision += 1;
      const data = conversationStateSchema.parse(
        conversation.getSummary(actor.id)
      );
      context.sendToUsers([actor.id], { type: "conversation.state", data });
      return data;
    }
  };
}
