export const checkIns = {
  text: {
    title: "Check-in",
    create: "Check in",
    newTitle: "New check-in",
    scopes: {
      own: "Mine",
      team: "My team"
    },
    empty: {
      own: "No check-ins yet – record a field visit.",
      team: "Nobody in your team has checked in yet."
    },
    address: "Address",
    addressPlaceholder: "Street, building or site",
    note: "Note",
    notePlaceholder: "What did you do here?",
    photos: "Photos",
    visibility: "You, your unit's head and your admins can see this.",
    queued: "Saved. It will be sent when you are back online.",
    receivedAt: "Received {{time}}"
  },
  errors: {}
};
