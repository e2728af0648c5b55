import { createHash } from "node:crypto";
import {
  ApiError,
  createFieldError,
  createForbiddenError,
  createIdConflictError,
  type Announcement,
  type AnnouncementInput
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import {
  insertAnnouncement,
  lockAnnouncement,
  selectPublication,
  updateWithdrawal
} from "../../repository/announcements/announcements";
import {
  insertRecipients,
  selectUnreadUserIds
} from "../../repository/announcements/recipients";
import { selectUnit, type UnitRow } from "../../repository/directory/units";
import { isInAdminScope } from "../admin/scope";
import { attachFiles } from "../files/attachment_owners";
import { requireAnnouncement } from "./access";

function hashInput(input: AnnouncementInput): string {
  return createHash("sha256").update(JSON.stringify(input)).digest("hex");
}

/** Refuses with a field error, because a draft may name a unit that has since been moved or deleted. */
async function requireTargetUnits(
  transaction: Transaction,
  actor: Actor,
  unitIds: string[]
): Promise<UnitRow[]> {
  const units: UnitRow[] = [];
  for (const unitId of new Set(unitIds)) {
    const unit = await selectUnit(transaction, unitId);
    if (!unit) throw createFieldError("targetUnitIds", "unknown_unit");
    if (!isInAdminScope(actor, unit.pathIds)) {
      throw createFieldError(
        "targetUnitIds",
        "announcement_outside_scope",
        403
      );
    }
    units.push(unit);
  }
  return units;
}

async function createAnnouncement(
  { clock, hub }: ServerContext,
  transaction: Transaction,
  actor: Actor,
  input: AnnouncementInput
): Promise<void> {
  const { id, title, body } = input;
  const units = await requireTargetUnits(
    transaction,
    actor,
    input.targetUnitIds
  );
  await insertAnnouncement(transaction, {
    id,
    title,
    body,
    authorId: actor.id,
    targetUnitIds: units.map(unit => unit.id),
    targetUnitNames: units.map(unit => unit.name),
    inputHash: hashInput(input),
    publishedAt: clock.now().toISOString()
  });
  await attachFiles(
    transaction,
    actor,
    { type: "announcement", id },
    input.attachments,
    { field: "attachments" }
  );
  const recipientIds = await insertRecipients(transaction, id);
  transaction.afterCommit(() => {
    hub.publishChange([actor.id, ...recipientIds], "announcements");
    hub.showNotification(recipientIds, {
      target: { category: "announcement", recordId: id },
      template: "announcement_published",
      params: { name: actor.name, title }
    });
  });
}

export function publishAnnouncement(
  context: ServerContext,
  actor: Actor,
  input: AnnouncementInput
): Promise<Announcement> {
  const { id } = input;
  return runInTransaction(context.database, async transaction => {
    await lockAnnouncement(transaction, id);
    const stored = await selectPublication(transaction, id);
    if (!stored) {
      await createAnnouncement(context, transaction, actor, input);
    } else if (stored.authorId !== actor.id) {
      throw createIdConflictError(id);
    } else if (stored.inputHash !== hashInput(input)) {
      throw new ApiError(
        409,
        "announcement_already_published",
        `Announcement ${id} was published with different content`
      );
    }
    return requireAnnouncement(transaction, actor, id);
  });
}

export async function withdrawAnnouncement(
  { database, clock, hub }: ServerContext,
  actor: Actor,
  id: string
): Promise<void> {
  const { withdrawnAt, canWithdraw } = await requireAnnouncement(
    database,
    actor,
    id
  );
  if (withdrawnAt) return;
  if (!canWithdraw) {
    throw createForbiddenError(
      `The caller may not withdraw announcement ${id}`
    );
  }
  await updateWithdrawal(database, id, actor.id, clock.now());
  // Admins and members who joined later can read it without being recipients.
  hub.broadcastChange("announcements");
  hub.dismissNotification(await selectUnreadUserIds(database, id), {
    category: "announcement",
    recordId: id
  });
}
