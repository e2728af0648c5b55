import type { SampleUser } from "../fixtures";
import type { StopListFactory } from "../actions";
import { listMeStops, listSignedOutStops } from "./accounts";
import {
  listOrganizationStops,
  listPublishingStops,
  listRuleStops
} from "./admin";
import { listLaunchStops, listLockStops } from "./launch";
import { listDirectoryStops, listMessageStops } from "./messages";
import {
  listCalendarStops,
  listDriveStops,
  listMailStops,
  listOfflineStops
} from "./office";
import { listApproverStops, listRequestStops } from "./requests";
import { listWorkdayStops } from "./workday";

interface Tour {
  title: string;
  user: SampleUser;
  stopLists: StopListFactory[];
}

/** Each is one test, with its own sign-in. */
export const TOURS: Tour[] = [
  {
    title: "signed out",
    user: null,
    stopLists: [listSignedOutStops, listLaunchStops]
  },
  {
    title: "staff: messages, directory and settings",
    user: "staff",
    stopLists: [
      listMessageStops,
      listDirectoryStops,
      listMeStops,
      listLockStops
    ]
  },
  {
    title: "staff: working day and requests",
    user: "staff",
    stopLists: [listWorkdayStops, listRequestStops]
  },
  {
    title: "staff: mail, calendar and drive",
    user: "staff",
    stopLists: [listMailStops, listCalendarStops, listDriveStops]
  },
  { title: "staff: offline", user: "staff", stopLists: [listOfflineStops] },
  { title: "approver", user: "approver", stopLists: [listApproverStops] },
  {
    title: "admin",
    user: "admin",
    stopLists: [listOrganizationStops, listRuleStops, listPublishingStops]
  }
];
