import type { search as english } from "../en/search";

export const search: typeof english = {
  text: {
    placeholder: "搜索同事、聊天、邮件、文件",
    hint: "查找同事、聊天，或消息、邮件和文件中的内容。",
    scopes: {
      all: "全部",
      chats: "聊天",
      people: "同事",
      messages: "聊天记录",
      mail: "邮件",
      files: "文件"
    },
    seeAll: {
      chats: "查看全部聊天",
      people: "查看全部同事",
      messages: "查看全部聊天记录",
      mail: "查看全部邮件",
      files: "查看全部文件"
    },
    searchEverywhere: "搜索全部内容",
    recent: "最近搜索",
    inChat: "查找聊天记录",
    inChatHint: "在此聊天的历史记录中查找文字和文件名。"
  },
  errors: {}
};
