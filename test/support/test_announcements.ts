import { randomUUID } from "node:crypto";
import type { AnnouncementInput } from "@chancery/shared";
import type { TestUser } from "./test_server";

/** Targets the admin's own unit by default. */
export function publishAnnouncement(
  admin: TestUser,
  fields: Partial<AnnouncementInput> = {}
) {
  return admin.call("publishAnnouncement", {
    body: {
      id: randomUUID(),
      title: "Fire drill",
      body: "Leave by the east stairs.",
      targetUnitIds: [admin.unitId],
      ...fields
    }
  });
}

export async function countUnreadAnnouncements(user: TestUser) {
  return (await user.call("countUnreadAnnouncements")).count;
}
