export const announcements = {
  text: {
    title: "Announcements",
    detailTitle: "Announcement",
    newTitle: "New announcement",
    scopes: { all: "All", unread: "Unread", own: "Mine" },
    empty: {
      all: "No announcements for your unit yet.",
      unread: "You have read every announcement.",
      own: "You have not published an announcement yet."
    },
    read: "Read",
    unread: "Unread",
    reminder: "Reminder",
    withdrawn: "Withdrawn",
    hasAttachments: "Has attachments",
    audience: "To: {{names}}",
    nameSeparator: ", ",
    fields: { units: "To", title: "Title", body: "Text", files: "Attachments" },
    unitsHint: "A unit includes every unit below it.",
    draftHint: "Your draft is kept on this phone until you publish it.",
    continueDraft: "Continue draft",
    publish: "Publish",
    publishTitle: "Publish this announcement?",
    publishMessage:
      "Everyone in the chosen units is notified. You can withdraw it later, but not edit it.",
    published: "Announcement published",
    withdraw: "Withdraw",
    withdrawTitle: "Withdraw this announcement?",
    withdrawMessage:
      "It disappears, with its attachments, for everyone but its author.",
    withdrawDone: "Announcement withdrawn",
    withdrawnNotice: "Withdrawn by {{name}}, {{time}}. Only you can see it.",
    republish: "Edit and publish again",
    receiptsTitle: "Readers",
    readCount: "Read by {{readCount, number}} of {{recipientCount, number}}",
    statusTab: "{{label}} ({{count, number}})",
    receiptsVisibility: "Only you can see who has read it",
    noRecipients: {
      read: "Nobody has read it yet.",
      unread: "Everyone has read it."
    },
    remind_one: "Remind 1 person",
    remind_other: "Remind {{count, number}} people",
    reminded_one: "1 person reminded",
    reminded_other: "{{count, number}} people reminded",
    nextReminder: "You can remind them again after {{time}}."
  },
  errors: {
    announcement_already_published:
      "An earlier version of this draft was already published. Publishing again adds a second announcement.",
    announcement_outside_scope: "Choose only your own unit or units below it.",
    announcement_withdrawn: "This announcement was withdrawn.",
    announcement_reminded_recently: "You can send one reminder an hour."
  },
  notifications: {
    announcement_published: {
      title: "Announcement from {{name}}",
      body: "{{title}}"
    },
    announcement_reminder: {
      title: "{{name}} asks you to read this",
      body: "{{title}}"
    }
  }
};
