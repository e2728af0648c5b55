import { createNotFoundError } from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable } from "../../db/database";
import {
  selectAttachment,
  type AttachmentOwnerType,
  type AttachmentRecord
} from "../../repository/files/attachments";
import { canReadAnnouncement } from "../announcements/access";
import { canReadApprovalRequest } from "../approvals/access";
import { canReadAppIcon } from "../apps/access";
import { canReadMessage } from "../chat/access";
import { canReadMail } from "../mail/access";
import { canReadCheckIn } from "../check_ins/access";

type OwnerReadCheck = (
  database: Queryable,
  actor: Actor,
  ownerId: string
) => Promise<boolean>;

const allowAllStaff: OwnerReadCheck = () => Promise.resolve(true);

/** Whoever may read the owner may read its attachments. */
const OWNER_READ_CHECKS: Record<AttachmentOwnerType, OwnerReadCheck> = {
  announcement: canReadAnnouncement,
  app_icon: canReadAppIcon,
  approval_request: canReadApprovalRequest,
  avatar: allowAllStaff,
  check_in: canReadCheckIn,
  mail: canReadMail,
  message: canReadMessage
};

export async function canReadAttachment(
  database: Queryable,
  actor: Actor,
  { ownerType, ownerId, creatorId }: AttachmentRecord
): Promise<boolean> {
  if (ownerType === null || ownerId === null) return creatorId === actor.id;
  return OWNER_READ_CHECKS[ownerType](database, actor, ownerId);
}

/** Returns 404 for an attachment that is missing or hidden from `actor`. */
export async function requireReadableAttachment(
  database: Queryable,
  actor: Actor,
  id: string
): Promise<AttachmentRecord> {
  const record = await selectAttachment(database, id);
  if (!record || !(await canReadAttachment(database, actor, record))) {
    throw createNotFoundError("Attachment", id);
  }
  return record;
}
