import {
  chooseCsvFiles,
  enterSearchText,
  tapButton,
  tapTab,
  type StopListFactory
} from "../actions";

const STAFF_CSV = `Work ID,Name,E-mail,Unit,Title
0701,Ingrid Solberg,0701@lakeside.example,Legal,Head of Legal
0702,陈晓东,0702@lakeside.example,Legal,Legal Officer
0703,Mateo Ruiz,no address,Legal,Paralegal`;

export const listOrganizationStops: StopListFactory = text => [
  {
    name: "admin-workbench",
    route: "Workbench",
    actions: [tapTab(text.common.tabs.Workbench)]
  },
  {
    name: "admin-console",
    route: "AdminConsole",
    actions: [tapButton(text.admin.title)],
    stops: [
      {
        name: "admin-unit",
        route: "AdminUnit",
        actions: [tapButton(text.admin.unitsAndMembers)],
        stops: [
          {
            name: "unit-settings",
            route: "AdminUnitSettings",
            actions: [tapButton(text.admin.unit.settings)],
            stops: [
              {
                name: "unit-order",
                route: "AdminUnitOrder",
                actions: [tapButton(text.admin.unit.reorder)]
              }
            ]
          },
          {
            name: "member",
            route: "AdminMember",
            actions: [enterSearchText("Anna"), tapButton(/Anna Novak/)],
            stops: [
              {
                name: "edit-member",
                route: "AdminEditMember",
                actions: [tapButton(text.common.edit)]
              },
              {
                name: "member-allowances",
                route: "MemberAllowances",
                actions: [tapButton(text.approvals.allowances.title)]
              },
              {
                name: "member-requests",
                route: "MemberRequests",
                actions: [tapButton(text.approvals.memberRequests.title)]
              }
            ]
          },
          {
            name: "disable-member",
            route: "AdminDisableMember",
            actions: [
              enterSearchText("Grace"),
              tapButton(/Grace Liu/),
              tapButton(text.admin.member.disable)
            ]
          }
        ]
      },
      {
        name: "add-member",
        route: "AdminAddMember",
        actions: [tapButton(text.admin.addMember)]
      },
      {
        name: "staff-import",
        route: "StaffImport",
        actions: [tapButton(text.staffImport.title)],
        stops: [
          {
            name: "staff-import-preview",
            actions: [
              chooseCsvFiles(
                text.staffImport.chooseFile,
                ["staff.csv"],
                STAFF_CSV
              )
            ]
          }
        ]
      },
      {
        name: "audit-log",
        route: "AuditLog",
        actions: [tapButton(text.audit.title)]
      }
    ]
  }
];

export const listRuleStops: StopListFactory = text => [
  {
    name: "console-rules",
    route: "AdminConsole",
    actions: [tapTab(text.common.tabs.Workbench), tapButton(text.admin.title)],
    stops: [
      {
        name: "work-calendar",
        route: "WorkCalendar",
        actions: [tapButton(text.attendance.calendar.title)]
      },
      {
        name: "attendance-rule",
        route: "AttendanceRule",
        actions: [tapButton(text.attendance.rule.title)]
      },
      {
        name: "drive-roles",
        route: "DriveRoles",
        actions: [tapButton(text.drive.roles.title)]
      },
      {
        name: "approval-chains",
        route: "ApprovalChains",
        actions: [tapButton(text.approvals.chains.title)],
        stops: [
          {
            name: "approval-chain",
            route: "ApprovalChainEditor",
            actions: [tapButton(text.approvals.types.expense)]
          }
        ]
      },
      {
        name: "unit-allowances",
        route: "UnitAllowances",
        actions: [tapButton(text.approvals.allowances.title)]
      },
      {
        name: "apps",
        route: "AdminApps",
        actions: [tapButton(text.apps.title)],
        stops: [
          {
            name: "edit-app",
            route: "AdminEditApp",
            allowsUuid: true,
            actions: [tapButton(/Invoice archive/)]
          },
          {
            name: "register-app",
            route: "AdminRegisterApp",
            actions: [tapButton(text.apps.register)]
          }
        ]
      }
    ]
  }
];

export const listPublishingStops: StopListFactory = text => [
  {
    name: "admin-announcements",
    route: "Announcements",
    actions: [
      tapTab(text.common.tabs.Workbench),
      tapButton(text.announcements.title)
    ],
    stops: [
      {
        name: "own-announcement",
        route: "Announcement",
        actions: [tapButton(/Fire drill/)],
        stops: [
          {
            name: "announcement-readers",
            route: "AnnouncementReceipts",
            actions: [
              tapButton(new RegExp(text.announcements.receiptsVisibility))
            ]
          }
        ]
      },
      {
        name: "announcement-editor",
        route: "AnnouncementEditor",
        actions: [tapButton(text.announcements.newTitle)]
      }
    ]
  }
];
