import { tapButton, tapTab, type StopListFactory } from "../actions";

export const listRequestStops: StopListFactory = text => [
  {
    name: "my-requests",
    route: "ApprovalInbox",
    actions: [
      tapTab(text.common.tabs.Workbench),
      tapButton(text.approvals.title)
    ],
    stops: [
      {
        name: "request-type-sheet",
        actions: [tapButton(text.approvals.newRequest)]
      },
      {
        name: "correction-form",
        route: "RequestForm",
        actions: [
          tapButton(text.approvals.newRequest),
          tapButton(text.approvals.types.correction)
        ]
      },
      {
        name: "rejected-request",
        route: "RequestDetail",
        actions: [tapButton(/Provincial capital/)]
      }
    ]
  },
  {
    name: "leave-requests",
    route: "MyRequests",
    actions: [tapButton(text.approvals.typeGroups.leave)],
    stops: [
      {
        name: "leave-form",
        route: "RequestForm",
        actions: [tapButton(text.approvals.newRequest)]
      }
    ]
  },
  {
    name: "expense-claims",
    route: "MyRequests",
    actions: [tapButton(text.approvals.typeGroups.expense)],
    stops: [
      {
        name: "expense-form",
        route: "RequestForm",
        actions: [tapButton(text.approvals.newRequest)]
      }
    ]
  },
  {
    name: "trip-form",
    route: "RequestForm",
    actions: [
      tapButton(text.approvals.typeGroups.trip),
      tapButton(text.approvals.newRequest)
    ]
  },
  {
    name: "documents",
    route: "MyRequests",
    actions: [tapButton(text.approvals.typeGroups.document)],
    stops: [
      {
        name: "document-form",
        route: "RequestForm",
        actions: [tapButton(text.approvals.newRequest)]
      }
    ]
  }
];

export const listApproverStops: StopListFactory = text => [
  {
    name: "approver-workbench",
    route: "Workbench",
    actions: [tapTab(text.common.tabs.Workbench)]
  },
  {
    name: "approval-inbox",
    route: "ApprovalInbox",
    actions: [tapButton(text.approvals.title)],
    stops: [
      {
        name: "approval",
        route: "RequestDetail",
        actions: [tapButton(/Ben Carter/)]
      },
      {
        name: "leave-approval",
        route: "RequestDetail",
        actions: [tapButton(/Anna Novak/)]
      },
      {
        name: "deputy",
        route: "Deputy",
        actions: [tapButton(text.approvals.deputy.title)]
      }
    ]
  },
  {
    name: "attendance-report",
    route: "AttendanceReport",
    actions: [
      tapButton(text.attendance.title),
      tapButton(text.attendance.report.title)
    ],
    stops: [
      {
        name: "attendance-member",
        route: "AttendanceMember",
        actions: [tapButton(/Anna Novak/)]
      }
    ]
  },
  {
    name: "team-check-ins",
    route: "CheckIns",
    actions: [tapButton(text.checkIns.title), tapTab(text.checkIns.scopes.team)]
  },
  {
    name: "received-work-logs",
    route: "WorkLogs",
    actions: [
      tapButton(text.workLogs.title),
      tapTab(text.workLogs.scopes.received)
    ]
  }
];
