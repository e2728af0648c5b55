import type { Message } from "@chancery/shared";
import { resolveFileSource } from "../files/file-references";
import type { UserStores } from "../storage/user-stores";
import type { ChatOptions } from "./chat-services";

/** By attachment URL. A file's name is part of its path in private storage. */
type FileNames = Record<string, string>;

function getIndexKey(conversationId: string): string {
  return `chat/files/${conversationId}`;
}

export function getMessageFiles(messages: Message[]): FileNames {
  const fileNames: FileNames = {};
  for (const { attachmentUrl, media } of messages) {
    if (attachmentUrl) fileNames[attachmentUrl] = media?.name ?? "";
    if (media?.thumbnailUrl) fileNames[media.thumbnailUrl] = "poster.jpg";
  }
  return fileNames;
}

export async function evictFiles(
  { fileCache }: ChatOptions,
  fileNames: FileNames
): Promise<void> {
  for (const [url, name] of Object.entries(fileNames)) {
    await fileCache.evictAttachment(resolveFileSource(url, name));
  }
}

/** The message cache holds only the newest messages, so it cannot list every file that was downloaded. */
export function indexConversationFiles(
  stores: UserStores,
  conversationId: string,
  messages: Message[]
): void {
  const fileNames = getMessageFiles(messages);
  if (Object.keys(fileNames).length === 0) return;
  const key = getIndexKey(conversationId);
  stores.cache.writeValue(key, {
    ...stores.cache.readValue<FileNames>(key),
    ...fileNames
  });
}

export function evictConversationFiles(
  options: ChatOptions,
  conversationId: string
): Promise<void> {
  const key = getIndexKey(conversationId);
  const fileNames = options.stores.cache.readValue<FileNames>(key) ?? {};
  options.stores.cache.deleteValue(key);
  return evictFiles(options, fileNames);
}
