export const chatScreens = {
  text: {
    chat: "Chat",
    newChat: "New chat",
    startChat: "Start chat",
    messagePerson: "Message",
    connecting: "Connecting…",
    unknownPerson: "A colleague",
    forwarded: "Forwarded",
    labeledText: "{{label}} · {{text}}",
    memberCount_one: "1 member",
    memberCount_other: "{{count}} members",
    newMessageCount_one: "1 new message",
    newMessageCount_other: "{{count}} new messages",
    peerDisabled:
      "{{name}}'s account is disabled. You can read this chat, but not write in it.",
    notMember:
      "You are no longer a member of this group, so you cannot read or send its messages.",
    backToMessages: "Back to Messages",
    kinds: {
      image: "Photo",
      video: "Video",
      file: "File",
      voice: "Voice message",
      card: "Contact card"
    },
    list: {
      search: "Search chats",
      empty: "No chats yet – start one.",
      senderAndText: "{{name}}: {{text}}",
      draftMark: "Draft:",
      failedMark: "Not sent:",
      mentionMark: "@You",
      pin: "Pin",
      unpin: "Unpin",
      pinned: "Pinned",
      mute: "Mute",
      unmute: "Unmute",
      muted: "Muted",
      clearBadge: "Clear badge"
    },
    newGroup: {
      title: "New group",
      message: "{{count}} members, including you. The name is optional.",
      create: "Create"
    },
    picker: {
      title: "Send to",
      fromDirectory: "Choose from the directory",
      recipients_one: "To {{names}}",
      recipients_other: "To {{count}} chats: {{names}}",
      sending_one: "Sending to 1 chat",
      sending_other: "Sending to {{count}} chats",
      queued: "This will be sent when you are back online."
    },
    timeline: {
      label: "Chat history",
      empty: "No messages yet – write the first one below.",
      newMessages: "New messages",
      pageFailed: "Could not load more. Tap to retry.",
      jumpToLatest: "Go to the latest message",
      jumpToUnread: "Go to the first new message",
      jumpToMention: "Go to the message that mentions you"
    },
    system: {
      you: "you",
      nameSeparator: ", ",
      namesAndMore: "{{names}} and {{count}} more",
      own: {
        recalled: "Message recalled",
        group_created: "You created the group",
        group_renamed: "You renamed the group to “{{target}}”",
        members_added: "You added {{target}}",
        member_removed: "You removed {{target}}",
        member_left: "You left the group",
        owner_changed: "You are now the group's owner"
      },
      other: {
        recalled: "Message recalled by {{actor}}",
        group_created: "{{actor}} created the group",
        group_renamed: "{{actor}} renamed the group to “{{target}}”",
        members_added: "{{actor}} added {{target}}",
        member_removed: "{{actor}} removed {{target}}",
        member_left: "{{actor}} left the group",
        owner_changed: "{{actor}} is now the group's owner"
      }
    },
    quote: {
      recalled: "The quoted message was recalled.",
      hidden: "The quoted message is from before you joined."
    },
    receipts: {
      sent: "Sent",
      read: "read",
      unread: "unread",
      unreadCount: "{{count}} unread",
      title: "Read by {{count}}/{{total}}",
      hasLeft: "Left the group",
      tabs: { read: "Read ({{count}})", unread: "Unread ({{count}})" },
      empty: {
        read: "Nobody has read this yet.",
        unread: "Everyone has read this."
      }
    },
    reactions: {
      title: "Reactions",
      add: "React with {{emoji}}",
      remove: "Remove your {{emoji}}",
      count: "{{emoji}} {{count}}",
      countWithOwn: "{{emoji}} {{count}}, including you"
    },
    actions: {
      title: "Message actions",
      reply: "Reply",
      forward: "Forward",
      recall: "Recall"
    },
    unsent: { failed: "Not sent. {{reason}}", resend: "Resend" },
    composer: {
      label: "Message",
      mention: "Mention a member",
      cancelReply: "Cancel reply",
      replyingToEarlier: "Replying to an earlier message",
      tooLong:
        "This message has {{length, number}} characters. Shorten it to {{limit, number}}, or send it in parts."
    },
    attach: {
      title: "Attach",
      library: "Photos",
      camera: "Camera",
      video: "Record video",
      chooseCard: "Send a contact card"
    },
    details: {
      title: "Chat details",
      pin: "Pin to top",
      mute: "Mute notifications",
      rename: "Rename group",
      groupName: "Group name",
      members: "Members",
      owner: "Owner",
      addMembers: "Add members",
      allMembers: "See all {{count}} members",
      searchMembers: "Search members",
      historyHint: "New members do not see earlier messages.",
      removeTitle: "Remove {{name}}?",
      removeMessage: "They will lose access to this group and its messages.",
      leave: "Leave group",
      confirmLeave: "Leave",
      leaveTitle: "Leave this group?",
      leaveMessage: "You will lose access to its messages.",
      leaveAsOwnerMessage:
        "You will lose access to its messages, and the longest-standing member will become its owner."
    }
  }
};
