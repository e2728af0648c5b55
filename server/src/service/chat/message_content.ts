import {
  ApiError,
  assertMessageHasContent,
  getMessageContent,
  type MessageContent,
  type SendMessageInput
} from "@chancery/shared";
import type { Transaction } from "../../db/database";
import { selectActor } from "../../repository/accounts/sessions";
import type { SocketRequest } from "../../websocket/socket_connection";
import { requireActiveUsers } from "../directory/users";
import { attachFiles } from "../files/attachment_owners";
import { requireVisibleMessage } from "./access";

type SendRequest = SocketRequest<SendMessageInput> & { now: Date };

/** Gives the message its own attachment records, and completes `media` from the file. */
async function attachMedia(
  transaction: Transaction,
  { session, input, now }: SendRequest,
  { attachmentUrl, media }: Pick<SendMessageInput, "attachmentUrl" | "media">
): Promise<Pick<MessageContent, "attachmentUrl" | "media"> | undefined> {
  if (!attachmentUrl) return undefined;
  // A socket outlives changes of role and unit, which decide the files that its user may attach.
  const actor = await selectActor(transaction, session.sessionId, now);
  if (!actor) {
    throw new ApiError(401, "unauthorized", "The session was revoked");
  }

  const [file, thumbnail] = await attachFiles(
    transaction,
    actor,
    { type: "message", id: input.id },
    media?.thumbnailUrl ? [attachmentUrl, media.thumbnailUrl] : [attachmentUrl],
    { field: "attachmentUrl" }
  );
  return (
    file && {
      attachmentUrl: file.url,
      media: {
        ...media,
        name: file.name,
        size: file.size,
        mime: file.mime,
        thumbnailUrl: thumbnail?.url
      }
    }
  );
}

/** Checks the records that the message's content refers to, and returns the content to store. */
export async function resolveMessageContent(
  transaction: Transaction,
  request: SendRequest
): Promise<MessageContent> {
  const { session, input } = request;
  if (input.forwardedFromId) {
    const source = await requireVisibleMessage(
      transaction,
      session.userId,
      input.forwardedFromId
    );
    assertMessageHasContent(source);
    return {
      ...getMessageContent(source),
      ...(await attachMedia(transaction, request, source))
    };
  }
  if (input.cardUserId) {
    await requireActiveUsers(transaction, [input.cardUserId], "cardUserId");
  }
  return {
    kind: input.kind,
    body: input.body,
    cardUserId: input.cardUserId ?? undefined,
    ...(await attachMedia(transaction, request, input))
  };
}
