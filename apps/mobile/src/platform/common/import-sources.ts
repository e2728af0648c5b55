import type { FileTransport, LocalFile } from "@chancery/client";
import type { LocalMedia } from "../media";

function listStoredFiles(item: LocalFile | LocalMedia): LocalFile[] {
  if (!("kind" in item)) return [item];
  return item.kind === "video" && item.thumbnail
    ? [item.file, item.thumbnail.file]
    : [item.file];
}

/** Imports one source at a time, which bounds memory. If one fails, those already imported are deleted. */
export async function importSources<
  Source,
  Item extends LocalFile | LocalMedia
>(
  files: FileTransport,
  sources: readonly Source[],
  importSource: (source: Source) => Promise<Item>
): Promise<Item[]> {
  const items: Item[] = [];
  try {
    for (const source of sources) items.push(await importSource(source));
    return items;
  } catch (error) {
    await Promise.all(
      items.flatMap(listStoredFiles).map(file => files.deleteFile(file))
    );
    throw error;
  }
}
