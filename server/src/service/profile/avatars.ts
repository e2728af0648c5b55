import {
  ApiError,
  createFieldError,
  getAttachmentId,
  MAX_AVATAR_BYTES
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import { lockCredentials } from "../../repository/accounts/accounts";
import { updateAvatarUrl } from "../../repository/profile/avatars";
import { replaceAttachments } from "../files/attachment_owners";
import { getAttachmentThumbnail } from "../files/attachment_previews";

/** Rendering the thumbnail proves that the bytes are a picture, and stores it for the first reader. */
async function assertDecodablePicture(
  context: ServerContext,
  actor: Actor,
  url: string
): Promise<void> {
  try {
    await getAttachmentThumbnail(context, actor, getAttachmentId(url), "small");
  } catch (error) {
    if (error instanceof ApiError && error.code.startsWith("preview_")) {
      throw createFieldError("avatarUrl", "avatar_unreadable");
    }
    throw error;
  }
}

function replaceAvatar(
  context: ServerContext,
  actor: Actor,
  url: string | null
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    // Without the row lock, two concurrent changes would each keep their attachment.
    await lockCredentials(transaction, actor.id);
    const [attachment] = await replaceAttachments(
      context,
      transaction,
      actor,
      { type: "avatar", id: actor.id },
      url ? [url] : [],
      { field: "avatarUrl", maxBytes: MAX_AVATAR_BYTES }
    );
    const avatarUrl = attachment?.url ?? null;
    await updateAvatarUrl(transaction, actor.id, avatarUrl);
    transaction.afterCommit(() => {
      context.hub.publishChange([actor.id], "accounts");
      // A change of the directory topic would make every app refetch the whole unit tree.
      context.hub.broadcastFrame({
        type: "user.update",
        data: { id: actor.id, avatarUrl }
      });
    });
  });
}

export async function setAvatar(
  context: ServerContext,
  actor: Actor,
  url: string
): Promise<void> {
  await assertDecodablePicture(context, actor, url);
  await replaceAvatar(context, actor, url);
}

export function removeAvatar(
  context: ServerContext,
  actor: Actor
): Promise<void> {
  return replaceAvatar(context, actor, null);
}
