import type { chat as english } from "../en/chat";

export const chat: typeof english = {
  text: {},
  errors: {
    direct_chat_member_count: "请选择一位同事。",
    group_too_small: "发起群聊至少需要再选择两人。",
    group_too_large: "群成员最多 500 人。",
    not_a_group: "只能在群聊中进行此操作。",
    recall_window_passed: "只能撤回 2 分钟内发送的消息。",
    message_recalled: "该消息已被撤回。",
    history_anchor_conflict: "before、after、around 和 aroundSeq 只能指定一个。"
  }
};
