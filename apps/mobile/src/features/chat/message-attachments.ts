import {
  getAttachmentId,
  type Attachment,
  type Message
} from "@chancery/shared";

export function getMessageAttachment({
  attachmentUrl,
  media
}: Message): Attachment | undefined {
  if (!attachmentUrl || !media) return undefined;
  const { name, size, mime } = media;
  return {
    id: getAttachmentId(attachmentUrl),
    url: attachmentUrl,
    name,
    size,
    mime
  };
}

export function isVideoMessage({ kind, media }: Message): boolean {
  return kind === "file" && media?.width !== undefined;
}

export function isPictureOrVideo(message: Message): boolean {
  return message.kind === "image" || isVideoMessage(message);
}
