export const chat = {
  text: {},
  errors: {
    direct_chat_member_count: "Choose one other person.",
    group_too_small: "Choose at least two other people for a group.",
    group_too_large: "A group can have at most 500 members.",
    not_a_group: "This is only possible in a group.",
    recall_window_passed: "A message can only be recalled within 2 minutes.",
    message_recalled: "This message was recalled.",
    history_anchor_conflict:
      "Give only one of before, after, around and aroundSeq."
  }
};
