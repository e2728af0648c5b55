import {
  enterSearchText,
  longPressText,
  tapButton,
  tapTab,
  type StopListFactory
} from "../actions";

export const listMessageStops: StopListFactory = text => [
  {
    name: "messages",
    route: "Messages",
    actions: [tapTab(text.common.tabs.Messages)]
  },
  { name: "conversation-sheet", actions: [longPressText("Budget team")] },
  { name: "new-chat", actions: [tapButton(text.chatScreens.newChat)] },
  {
    name: "search",
    route: "Search",
    actions: [tapButton(text.search.placeholder)],
    stops: [{ name: "search-results", actions: [enterSearchText("budget")] }]
  },
  {
    name: "group-chat",
    route: "Chat",
    actions: [tapButton(/Budget team/)],
    stops: [
      {
        name: "message-sheet",
        actions: [longPressText("I have booked room 304")]
      },
      {
        name: "attachment-sheet",
        actions: [tapButton(text.chatScreens.attach.title)]
      },
      {
        name: "chat-details",
        route: "ChatDetails",
        actions: [tapButton(text.chatScreens.details.title)],
        stops: [
          {
            name: "chat-search",
            route: "ChatSearch",
            actions: [
              tapButton(text.search.inChat),
              enterSearchText("forecast")
            ]
          }
        ]
      }
    ]
  },
  {
    name: "chinese-chat",
    route: "Chat",
    actions: [tapButton(/财务处工作群/)],
    stops: [
      {
        name: "group-members",
        route: "GroupMembers",
        actions: [
          tapButton(text.chatScreens.details.title),
          tapButton(text.chatScreens.details.allMembers)
        ]
      }
    ]
  },
  {
    name: "direct-chat",
    route: "Chat",
    actions: [tapButton(/Shall we go through/)]
  },
  {
    name: "photo-chat",
    route: "Chat",
    actions: [tapButton(/Mill Road bridge repairs/)],
    stops: [
      {
        name: "picture-viewer",
        route: "PictureViewer",
        actions: [tapButton(text.chatScreens.kinds.image)]
      },
      {
        name: "screenshot",
        route: "Screenshot",
        actions: [tapButton(text.screenshot.title)]
      }
    ]
  }
];

export const listDirectoryStops: StopListFactory = text => [
  {
    name: "directory",
    route: "Directory",
    actions: [tapTab(text.common.tabs.Directory)]
  },
  { name: "my-unit", actions: [tapButton(text.directory.myUnit)] },
  {
    name: "person",
    route: "Person",
    actions: [tapButton(/Priya Raghunathan/)],
    stops: [
      {
        name: "unit",
        route: "Unit",
        actions: [tapButton(text.directory.fields.unit)]
      }
    ]
  }
];
