export const search = {
  text: {
    placeholder: "Search people, chats, mail, files",
    hint: "Find a colleague, a chat, or words in any message, mail or file.",
    scopes: {
      all: "All",
      chats: "Chats",
      people: "People",
      messages: "Messages",
      mail: "Mail",
      files: "Files"
    },
    seeAll: {
      chats: "See all chats",
      people: "See all people",
      messages: "See all messages",
      mail: "See all mail",
      files: "See all files"
    },
    searchEverywhere: "Search everywhere",
    recent: "Recent searches",
    inChat: "Search this chat",
    inChatHint: "Find words and file names in this chat's history."
  },
  errors: {}
};
