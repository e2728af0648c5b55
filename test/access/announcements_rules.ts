import { randomUUID } from "node:crypto";
import { publishAnnouncement } from "../support/test_announcements";
import { PRIVATE_MARKER, type AccessFixture } from "./access_fixture";
import {
  allowDepartment,
  allowOwnData,
  allowParticipants,
  type AccessRules
} from "./access_rule";

async function createReaderRequest({ admin }: AccessFixture) {
  const { id } = await publishAnnouncement(admin, { title: PRIVATE_MARKER });
  return { params: { id } };
}

async function createAuthorRequest(fixture: AccessFixture) {
  return { ...(await createReaderRequest(fixture)), caller: fixture.admin };
}

export const announcementsRules: AccessRules = {
  publishAnnouncement: allowDepartment(({ admin, team }) => ({
    caller: admin,
    body: {
      id: randomUUID(),
      title: PRIVATE_MARKER,
      body: PRIVATE_MARKER,
      targetUnitIds: [team.id]
    }
  })),
  listAnnouncements: allowOwnData(createReaderRequest),
  countUnreadAnnouncements: allowOwnData(createReaderRequest),
  getAnnouncement: allowDepartment(createReaderRequest),
  markAnnouncementRead: allowDepartment(createReaderRequest),
  withdrawAnnouncement: allowDepartment(createAuthorRequest),
  getAnnouncementReceipts: allowParticipants(createAuthorRequest),
  listAnnouncementRecipients: allowParticipants(async fixture => ({
    ...(await createAuthorRequest(fixture)),
    query: { status: "unread" }
  })),
  sendAnnouncementReminder: allowParticipants(createAuthorRequest)
};
