import { createId, type LocalFile } from "@chancery/client";
import BlobUtil from "react-native-blob-util";
import { getErrorField } from "./native-errors";

const { fs } = BlobUtil;

export const FILES_DIRECTORY = `${fs.dirs.DocumentDir}/files`;
export const TEMPORARY_DIRECTORY = `${fs.dirs.CacheDir}/temporary`;

/** The path keeps only the name's extension, by which the system's players and the camera roll detect a format. */
export function getFilePath({
  id,
  name
}: Pick<LocalFile, "id" | "name">): string {
  if (!/^[\w-]+$/.test(id)) {
    throw new TypeError("file.id must hold only letters, digits, _ and -");
  }
  const [extension = ""] = /\.[a-z0-9]{1,8}$/.exec(name.toLowerCase()) ?? [];
  return `${FILES_DIRECTORY}/${id}${extension}`;
}

export function convertPathToUri(path: string): string {
  return `file://${path.split("/").map(encodeURIComponent).join("/")}`;
}

/** Libraries return a percent-encoded file URI or a bare path, depending on the platform. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith("file:")
    ? decodeURIComponent(uri.replace(/^file:\/*/, "/"))
    : uri;
}

export async function createDirectory(path: string): Promise<void> {
  await fs.mkdir(path).catch((error: unknown) => {
    if (getErrorField(error, "code") !== "EEXIST") throw error;
  });
}

/** Deletes a file or a directory tree, if it exists. */
export async function deletePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

export async function createTemporaryPath(): Promise<string> {
  await createDirectory(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${createId()}`;
}

/** Deletes whatever `action` leaves at the path, so that a failure leaves no partial file. */
export async function runWithTemporaryPath<Result>(
  action: (path: string) => Promise<Result>
): Promise<Result> {
  const path = await createTemporaryPath();
  try {
    return await action(path);
  } finally {
    await deletePath(path);
  }
}

/** Moves the file at `sourceUri` into private storage. A rename is atomic, so a stored file is always complete. */
export async function importFile(
  sourceUri: string,
  { id = createId(), name, mime }: { id?: string; name: string; mime: string }
): Promise<LocalFile> {
  const path = getFilePath({ id, name });
  await createDirectory(FILES_DIRECTORY);
  await deletePath(path);
  await fs.mv(convertUriToPath(sourceUri), path);
  const { size } = await fs.stat(path);
  return { id, name, size, mime };
}
