import {
  getAttachmentUrl,
  MAX_MESSAGE_VOICE_LEVELS,
  type MessageContent,
  type MessageMedia
} from "@chancery/shared";
import type { LocalFile } from "../adapters";
import { listLocalFiles, type FormFile } from "../files/file-references";

interface Dimensions {
  width: number;
  height: number;
}

/** A `file` with a `url` is already an attachment, and is not uploaded again. */
type OutgoingAttachment = { file: FormFile } & (
  | { kind: "file" }
  | ({ kind: "image" } & Dimensions)
  | ({
      kind: "video";
      durationMs: number;
      thumbnail: { file: LocalFile } | null;
    } & Dimensions)
  | { kind: "voice"; durationMs: number; levels: number[] }
);

export type OutgoingContent =
  | { kind: "text"; body: string; mentionIds?: string[] }
  | { kind: "card"; cardUserId: string }
  | OutgoingAttachment;

/** Keeps the peak of each of at most MAX_MESSAGE_VOICE_LEVELS equal intervals, to two decimals. */
function downsampleLevels(levels: number[]): number[] {
  const step = Math.max(1, Math.ceil(levels.length / MAX_MESSAGE_VOICE_LEVELS));
  return Array.from(
    { length: Math.ceil(levels.length / step) },
    (_value, index) => {
      const peak = Math.max(...levels.slice(index * step, (index + 1) * step));
      return Math.round(peak * 100) / 100;
    }
  );
}

function describeMedia(content: OutgoingAttachment): Partial<MessageMedia> {
  switch (content.kind) {
    case "file":
      return {};
    case "image":
      return { width: content.width, height: content.height };
    case "video": {
      const { width, height, durationMs, thumbnail } = content;
      return {
        width,
        height,
        durationMs,
        thumbnailUrl: thumbnail
          ? getAttachmentUrl(thumbnail.file.id)
          : undefined
      };
    }
    case "voice":
      return {
        durationMs: content.durationMs,
        levels: downsampleLevels(content.levels)
      };
  }
}

export function convertToMessageContent(
  content: OutgoingContent
): MessageContent {
  if (!("file" in content)) return { body: "", ...content };
  const { id, name, size, mime } = content.file;
  return {
    kind: content.kind === "video" ? "file" : content.kind,
    body: "",
    attachmentUrl: getAttachmentUrl(id),
    media: { name, size, mime, ...describeMedia(content) }
  };
}

export function listOutgoingFiles(content: OutgoingContent): LocalFile[] {
  if (!("file" in content)) return [];
  return content.kind === "video" && content.thumbnail
    ? [content.thumbnail.file, content.file]
    : listLocalFiles([content.file]);
}
