import {
  chooseCsvFiles,
  disconnectNetwork,
  enterSearchText,
  tapButton,
  tapTab,
  waitForFrameContent,
  type StopListFactory
} from "../actions";
import type { Translation } from "@chancery/shared";

function openItemMenu(text: Translation) {
  return tapButton(
    text.drive.actions.menu.replace("{{name}}", "Spending forecast.xlsx")
  );
}

export const listMailStops: StopListFactory = text => [
  {
    name: "mail",
    route: "Mail",
    actions: [tapTab(text.common.tabs.Workbench), tapButton(text.mail.title)],
    stops: [
      {
        name: "mail-thread",
        route: "MailThread",
        actions: [tapButton(/Quarterly budget review/)]
      },
      {
        name: "mail-editor",
        route: "MailEditor",
        actions: [tapButton(text.mail.compose)]
      }
    ]
  }
];

export const listCalendarStops: StopListFactory = text => [
  {
    name: "calendar",
    route: "Calendar",
    actions: [
      tapTab(text.common.tabs.Workbench),
      tapButton(text.calendar.title)
    ],
    stops: [
      { name: "calendar-week", actions: [tapTab(text.calendar.views.week)] },
      { name: "calendar-month", actions: [tapTab(text.calendar.views.month)] },
      {
        name: "event",
        route: "EventDetail",
        actions: [tapButton(/Budget review/)],
        stops: [
          {
            name: "edit-event",
            route: "EditEvent",
            actions: [tapButton(text.calendar.editEvent)]
          }
        ]
      },
      {
        name: "new-event",
        route: "NewEvent",
        actions: [tapButton(new RegExp(`^${text.calendar.newEvent}$`))]
      }
    ]
  }
];

export const listDriveStops: StopListFactory = text => [
  {
    name: "drive",
    route: "Drive",
    actions: [tapTab(text.common.tabs.Workbench), tapButton(text.drive.title)],
    stops: [
      {
        name: "file-preview",
        route: "FilePreview",
        actions: [
          tapButton(/^Hearing briefing/),
          waitForFrameContent("img[src]")
        ]
      },
      { name: "file-sheet", actions: [openItemMenu(text)] },
      {
        name: "drive-item",
        route: "DriveItem",
        actions: [openItemMenu(text), tapButton(text.drive.actions.details)],
        stops: [
          {
            name: "drive-versions",
            actions: [tapTab(text.drive.versions.title)]
          },
          { name: "drive-history", actions: [tapTab(text.drive.history.title)] }
        ]
      },
      {
        name: "drive-sharing",
        route: "DriveSharing",
        actions: [openItemMenu(text), tapButton(text.drive.actions.share)]
      },
      {
        name: "drive-labels",
        route: "DriveLabels",
        actions: [openItemMenu(text), tapButton(text.drive.labels.title)],
        stops: [
          {
            name: "drive-categories",
            route: "DriveCategories",
            actions: [tapButton(text.drive.categories.edit)]
          }
        ]
      },
      {
        name: "drive-folder",
        route: "DriveFolder",
        actions: [tapButton("Site visits")],
        stops: [
          {
            name: "media-player",
            route: "MediaPlayer",
            actions: [tapButton(/^Crossing signal/)]
          }
        ]
      },
      {
        name: "drive-search",
        route: "DriveSearch",
        actions: [
          tapButton(text.drive.search.placeholder),
          enterSearchText("budget")
        ]
      },
      {
        name: "drive-trash",
        route: "DriveTrash",
        actions: [
          tapButton(text.common.more),
          tapButton(text.drive.trash.title)
        ]
      },
      {
        name: "drive-departments",
        actions: [tapTab(text.drive.tabs.department)]
      }
    ]
  }
];

export const listOfflineStops: StopListFactory = text => [
  {
    name: "offline-drive",
    route: "Drive",
    actions: [
      tapTab(text.common.tabs.Workbench),
      tapButton(text.drive.title),
      disconnectNetwork(),
      chooseCsvFiles(
        text.drive.actions.upload,
        ["Q1.csv", "Q2.csv", "Q3.csv", "Q4.csv"],
        "Programme,Spent"
      )
    ],
    stops: [
      {
        name: "drive-uploads",
        route: "DriveUploads",
        actions: [tapButton(text.drive.uploads.title)]
      }
    ]
  },
  {
    name: "unsent-items",
    route: "UnsentItems",
    actions: [tapTab(text.common.tabs.Me), tapButton(text.profile.unsent.title)]
  }
];
