import {
  BYTES_PER_MEGABYTE,
  createFieldError,
  getAttachmentId,
  MAX_VOICE_CLIP_DURATION_MS
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { selectAttachment } from "../../repository/files/attachments";
import { runWithLocalCopy } from "../documents/worker_files";
import { requireAttachable } from "./attachment_owners";

const MAX_VOICE_CLIP_BYTES = 16 * BYTES_PER_MEGABYTE;
// The app stops the recorder once the limit has passed, so a full-length clip is slightly longer.
const STOP_LATENCY_TOLERANCE_MS = 2000;

/**
 * Refuses the attachment at `url` if it is too large, or plays for too long. Call it outside a
 * transaction, because it waits for a worker.
 */
export async function assertVoiceClipWithinLimits(
  context: ServerContext,
  actor: Actor,
  url: string,
  field: string
): Promise<void> {
  const { database, converter } = context;
  const { sha256 } = await requireAttachable(
    database,
    actor,
    await selectAttachment(database, getAttachmentId(url)),
    { field, maxBytes: MAX_VOICE_CLIP_BYTES }
  );
  const durationMs = await converter.renderPool.runWithWorker(worker =>
    runWithLocalCopy(context, { sha256, variant: "original" }, path =>
      worker.runTask("measureAudioDurationMs", path)
    )
  );
  if (durationMs > MAX_VOICE_CLIP_DURATION_MS + STOP_LATENCY_TOLERANCE_MS) {
    throw createFieldError(field, "voice_clip_too_long");
  }
}
