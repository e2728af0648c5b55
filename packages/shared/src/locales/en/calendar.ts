export const calendar = {
  text: {
    title: "Calendar",
    views: { day: "Day", week: "Week", month: "Month" },
    previous: {
      day: "Previous day",
      week: "Previous week",
      month: "Previous month"
    },
    next: { day: "Next day", week: "Next week", month: "Next month" },
    newEvent: "New event",
    newEventAt: "New event, {{time}}",
    editEvent: "Edit event",
    event: "Event",
    scheduleMeeting: "Schedule meeting",
    busy: "Busy",
    free: "Free",
    allDay: "All day",
    dayKinds: { holiday: "Holiday", extraWorkday: "Extra working day" },
    dayMarks: { holiday: "Off", extraWorkday: "Work" },
    eventCount_one: "{{count}} event",
    eventCount_other: "{{count}} events",
    summary: {
      title: "Today's events",
      noneLeft: "No more events today",
      seeOtherDays: "See other days"
    },
    emptyDay: "Nothing planned for this day.",
    fields: {
      title: "Title",
      location: "Location",
      start: "Start",
      end: "End",
      attendees: "Attendees",
      repeat: "Repeat",
      repeatUntil: "Repeat until",
      reminder: "Reminder",
      visibility: "Visibility"
    },
    addAttendees: "Invite people",
    noEndDate: "No end date",
    rules: {
      none: "Does not repeat",
      daily: "Daily",
      weekly: "Weekly on {{weekday}}",
      monthly: "Monthly"
    },
    ruleUntil: "{{rule}}, until {{date}}",
    shortMonthHint: "A shorter month uses its last day.",
    reminders: {
      none: "No reminder",
      atStart: "At the start",
      minutes_one: "{{count}} minute before",
      minutes_other: "{{count}} minutes before",
      hours_one: "{{count}} hour before",
      hours_other: "{{count}} hours before",
      days_one: "{{count}} day before",
      days_other: "{{count}} days before",
      notAllowed: "Reminders need permission to show notifications.",
      allow: "Allow"
    },
    visibilities: {
      private: "Private",
      "busy-only": "Busy only",
      unit: "Visible to the unit"
    },
    visibilityHints: {
      private: "Only attendees see it. To others the time looks free.",
      "busy-only": "Attendees see the details. Others see “Busy”.",
      unit: "Attendees and the organizer's unit see the details. Others see “Busy”."
    },
    availability: {
      you: "You",
      allFree: "Everyone is free at this time.",
      conflicts_one: "{{count}} person is busy at this time.",
      conflicts_other: "{{count}} people are busy at this time.",
      freeSlot: "Next free for all:\n{{time}}",
      useSlot: "Use",
      noSlot: "No time in working hours is free for all within two weeks.",
      failed: "Could not check who is free."
    },
    organizer: "Organizer",
    occurrenceMissing:
      "The event on {{date}} was changed or cancelled. This is another in its series.",
    shareFile: "Share as .ics",
    deleteEvent: "Delete event",
    deleteQuestion: "Delete this event?",
    attendeesNotified: "Attendees will be told.",
    scope: {
      save: "Change repeating event",
      delete: "Delete repeating event",
      occurrence: "This event only",
      series: "Whole series"
    },
    saved: "Saved for {{time}}",
    deleted: "Event deleted"
  },
  errors: {
    span_too_long: "The end can be at most {{limit}} day(s) after the start.",
    repeat_ends_before_start: "The series cannot end before its first event.",
    too_many_occurrences: "There are too many events in this period to show."
  },
  notifications: {
    event_invited: {
      title: "{{title}}",
      body: "{{name}} invited you: {{date}} {{time}}"
    },
    event_changed: {
      title: "{{title}}",
      body: "{{name}} changed this event: {{date}} {{time}}"
    },
    event_cancelled: {
      title: "{{title}}",
      body: "{{name}} cancelled this event: {{date}} {{time}}"
    },
    event_series_cancelled: {
      title: "{{title}}",
      body: "{{name}} cancelled the whole series."
    },
    event_uninvited: {
      title: "{{title}}",
      body: "{{name}} removed you from this event."
    }
  }
};
