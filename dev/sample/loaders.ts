import { loadSampleAdministration } from "./admin";
import { loadSampleAnnouncements } from "./announcements";
import { loadSampleApprovals } from "./approvals";
import { loadSampleApps } from "./apps";
import { loadSampleAttendance, loadSampleWorkCalendar } from "./attendance";
import { loadSampleAvatars } from "./avatars";
import { loadSampleChats } from "./chats";
import { loadSampleCheckIns } from "./check_ins";
import { loadSampleContacts } from "./contacts";
import { loadSampleDrive } from "./drive";
import { loadSampleEvents } from "./events";
import { loadSampleMail } from "./mail";
import type { SampleOffice } from "./sample_office";
import { loadSampleWorkLogs } from "./work_logs";

/** In dependency order. Each loader starts with the clock at `office.now`. */
export const sampleLoaders: ((office: SampleOffice) => Promise<void>)[] = [
  loadSampleWorkCalendar,
  loadSampleAvatars,
  loadSampleContacts,
  loadSampleApps,
  loadSampleDrive,
  loadSampleChats,
  loadSampleMail,
  loadSampleApprovals,
  // After any approved leave, trip or correction.
  loadSampleAttendance,
  loadSampleCheckIns,
  loadSampleWorkLogs,
  loadSampleAnnouncements,
  loadSampleAdministration,
  loadSampleEvents
];
