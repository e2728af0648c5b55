export const attendance = {
  text: {
    title: "Attendance",
    monthTab: "Month",
    actions: {
      in: "Clock in",
      out: "Clock out"
    },
    otherActions: { in: "Clock in instead", out: "Clock out instead" },
    summary: {
      title: "Today's attendance",
      notClockedIn: "Not clocked in yet",
      notRequired: "No need to clock in"
    },
    punchTypes: {
      in: "Clocked in {{time}}",
      out: "Clocked out {{time}}"
    },
    shiftHours: "Shift {{shiftStart}}–{{shiftEnd}}",
    overnightShiftHours: "Shift {{shiftStart}}–{{shiftEnd}} next day",
    timesInZone: "Times are in {{timeZone}}.",
    noRule: "Your unit does not record attendance, so you need not clock in.",
    setRule: "Set an attendance rule",
    offline:
      "Clocking in or out needs a connection. Nothing is saved while you are offline.",
    location: {
      finding: "Finding your location…",
      inRange: "In range, {{distance}} from the office",
      outOfRange: "Out of range, {{distance}} from the office",
      found: "Location found, accurate to {{distance}}",
      mocked: "Your phone reports a simulated location. That will be recorded.",
      denied:
        "Chancery needs your location for this, and saves nothing without it. It never tracks you in the background.",
      unavailable:
        "Your location could not be found, so nothing was saved. Turn on location or move near a window.",
      refresh: "Refresh",
      meters: "{{value, number}}\u00A0m",
      kilometers: "{{value, number}}\u00A0km",
      fromOffice: "{{distance}} from the office"
    },
    reasonPrompt: {
      title: "You are out of range",
      message:
        "You are {{distance}} from the office, and the limit is {{radius}}. Give a reason to continue.",
      label: "Reason"
    },
    figures: {
      workingDays: "Working days",
      present: "Present",
      leave: "Leave",
      trip: "Trip",
      missing: "Missing",
      late: "Late",
      early: "Left early",
      noClockOut: "No clock-out",
      outOfRange: "Out of range",
      mocked: "Simulated location",
      restDaysWorked: "Rest day worked"
    },
    figureValue: "{{label}}\u00A0{{value, number}}",
    halves: {
      morning: "{{label}} (morning)",
      afternoon: "{{label}} (afternoon)"
    },
    normal: "Normal",
    holiday: "Holiday",
    restDay: "Rest day",
    noShift: "No shift",
    corrected: "Approved correction",
    notCounted: "Not counted",
    totals: "Totals, in days",
    noDays: "No days count towards this figure.",
    requestCorrection: "Request a correction",
    report: {
      title: "Attendance report",
      chooseUnit: "Choose a unit",
      export: "Export to Excel",
      search: "Search by name or work ID",
      empty: "Nobody was in this unit in this month.",
      noMatches: "Nobody matches.",
      showEveryone: "Show everyone",
      viewsLogged: "People can see that you opened their attendance.",
      outsideUnit: "Not in this unit on this day."
    },
    spreadsheet: {
      workId: "Work ID",
      name: "Name",
      unit: "Unit",
      details: "Details",
      date: "Date",
      status: "Status",
      days: "Days"
    },
    settings: {
      own: "Applies here and in the units below that have none of their own. Past days never change.",
      inherited:
        "Inherited from {{unit}}. Saving gives this unit its own. Past days never change.",
      saved: "Saved, and in force now"
    },
    rule: {
      title: "Attendance rule",
      none: "No rule applies here yet, so nobody needs to clock in.",
      createsCalendar:
        "Saving also creates a Monday to Friday work calendar in {{timeZone}}.",
      office: "Office location",
      useMyLocation: "Use my location",
      lat: "Latitude",
      lng: "Longitude",
      coordinatesHint:
        "Use GPS (WGS-84) coordinates. Those copied from maps of mainland China can be hundreds of metres off.",
      radius: "Radius",
      radiusUnit: "m",
      shift: "Shift",
      start: "Starts",
      end: "Ends",
      overnight: "This shift runs overnight and ends the next day.",
      remove: "Remove this unit's rule",
      removeMessage:
        "From now on the nearest rule above applies. If there is none, nobody here needs to clock in."
    },
    calendar: {
      title: "Work calendar",
      none: "No calendar is set yet. Until you save one, the hours are Monday to Friday, 09:00 to 18:00 UTC.",
      week: "Working week",
      timeZone: "Time zone",
      searchTimeZones: "Search by city, such as Shanghai",
      weekdays: "Working days",
      midday: "Midday",
      middayHint: "Divides morning leave from afternoon leave.",
      exceptions: "Holidays and extra working days",
      exceptionsHint:
        "Tap a working day to make it a holiday, or a rest day to make it a working day.",
      extraWorkday: "Extra working day",
      workingDay: "Working day",
      restDayMark: "Off",
      holidayMark: "Hol.",
      extraWorkdayMark: "Work",
      pastDate: "Past days cannot be changed.",
      remove: "Remove this unit's calendar",
      removeMessage: "From now on the nearest calendar above applies."
    }
  },
  errors: {
    unknown_time_zone: "Choose a time zone such as Asia/Shanghai.",
    midday_outside_hours: "Midday must be between the start and the end.",
    holiday_is_extra_workday:
      "A date cannot be both a holiday and an extra working day.",
    shift_has_no_length: "The shift cannot start and end at the same time.",
    no_attendance_rule: "Your unit does not record attendance.",
    punch_reason_required: "You are out of range, so a reason is required.",
    correction_in_future: "You can only correct a time that has passed.",
    correction_without_rule: "Your attendance was not recorded on this day."
  }
};
