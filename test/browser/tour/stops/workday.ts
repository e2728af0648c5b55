import {
  tapButton,
  tapTab,
  waitForFrameContent,
  type StopListFactory
} from "../actions";

export const listWorkdayStops: StopListFactory = text => [
  {
    name: "workbench",
    route: "Workbench",
    actions: [tapTab(text.common.tabs.Workbench)]
  },
  {
    name: "attendance",
    route: "Attendance",
    actions: [tapButton(text.attendance.title)],
    stops: [
      { name: "attendance-month", actions: [tapTab(text.attendance.monthTab)] },
      {
        name: "attendance-days",
        route: "AttendanceDays",
        actions: [
          tapButton(new RegExp(`(^|\\s)${text.attendance.figures.present}`))
        ]
      }
    ]
  },
  {
    name: "check-ins",
    route: "CheckIns",
    actions: [tapButton(text.checkIns.title)],
    stops: [
      {
        name: "check-in-form",
        route: "CheckInForm",
        actions: [tapButton(text.checkIns.newTitle)]
      }
    ]
  },
  {
    name: "work-logs",
    route: "WorkLogs",
    actions: [tapButton(text.workLogs.title)],
    stops: [
      {
        name: "work-log",
        route: "WorkLog",
        actions: [tapButton(new RegExp(text.workLogs.kinds.week))]
      },
      {
        name: "work-log-editor",
        route: "WorkLogEditor",
        actions: [tapButton(text.workLogs.write)]
      }
    ]
  },
  {
    name: "announcements",
    route: "Announcements",
    actions: [tapButton(text.announcements.title)],
    stops: [
      {
        name: "announcement",
        route: "Announcement",
        actions: [tapButton(/Fire drill/)]
      }
    ]
  },
  {
    name: "third-party-app",
    route: "ThirdPartyApp",
    actions: [tapButton("Example app"), waitForFrameContent("h1")]
  }
];
