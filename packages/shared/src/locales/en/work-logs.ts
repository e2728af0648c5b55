export const workLogs = {
  text: {
    title: "Work logs",
    detailTitle: "Work log",
    write: "Write a log",
    newTitle: "New log",
    editTitle: "Edit log",
    scopes: { own: "Mine", received: "Received" },
    empty: {
      own: "No logs yet – record what you did today.",
      received: "Logs that colleagues share with you appear here."
    },
    periods: { day: "Day", week: "Week", month: "Month" },
    kinds: { day: "Daily log", week: "Weekly log", month: "Monthly log" },
    previous: {
      day: "Previous day",
      week: "Previous week",
      month: "Previous month"
    },
    next: { day: "Next day", week: "Next week", month: "Next month" },
    sections: { done: "Done", planned: "Planned", issues: "Issues" },
    placeholders: {
      done: "What did you finish?",
      planned: "What comes next? (optional)",
      issues: "Where do you need help? (optional)"
    },
    shareWith: "Share with",
    sharedWith: "Shared with",
    visibility:
      "Only you and the people you choose can see this log. Admins cannot.",
    private: "Only you",
    readCount: "Read by {{readCount}} of {{recipientCount}}",
    read: "Read",
    unread: "Unread",
    markAllRead: "Mark all as read",
    submittedAt: "Submitted {{time}}",
    editedAt: "Edited {{time}}",
    draft: "Draft",
    queued: "Saved. It will be sent when you are back online.",
    unsentEdit: "Your latest changes have not been sent yet.",
    deleteTitle: "Delete this log?",
    deleteMessage: "It is deleted for you and for everyone you shared it with.",
    deleted: "Log deleted"
  },
  errors: {
    work_log_deleted:
      "This log was deleted. Choose Edit to send it as a new log."
  },
  notifications: {
    work_log_received: { title: "Work log from {{name}}", body: "{{excerpt}}" }
  }
};
