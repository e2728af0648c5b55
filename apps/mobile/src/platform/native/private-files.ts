import type { LocalFile } from "@chancery/client";
import BlobUtil from "react-native-blob-util";
import { runDeviceCall } from "../device-error";
import {
  UNKNOWN_MIME,
  type PrivateFiles,
  type StoredFile,
  type TextFileContent
} from "../files";
import {
  convertPathToUri,
  createDirectory,
  deletePath,
  FILES_DIRECTORY,
  getFilePath,
  importFile,
  TEMPORARY_DIRECTORY,
  withTemporaryPath
} from "./file-system";
import { downloadFile, uploadFile } from "./file-transfer";
import { hashFile } from "./hash-file";

const { fs } = BlobUtil;

async function getFileUri(file: LocalFile): Promise<string> {
  const path = getFilePath(file);
  if (!(await fs.exists(path)))
    throw new Error(`Local file ${file.id} does not exist`);
  return convertPathToUri(path);
}

function writeTextFile({
  name,
  mime,
  text
}: TextFileContent): Promise<LocalFile> {
  return withTemporaryPath(async path => {
    await fs.writeFile(path, text, "utf8");
    return importFile(path, { name, mime });
  });
}

function copyFile(file: LocalFile): Promise<LocalFile> {
  return withTemporaryPath(async path => {
    await fs.cp(getFilePath(file), path);
    return importFile(path, { name: file.name, mime: file.mime });
  });
}

async function listFiles(): Promise<StoredFile[]> {
  await createDirectory(FILES_DIRECTORY);
  const entries = await fs.lstat(FILES_DIRECTORY);
  // Despite its types, `lstat` returns its numbers as strings.
  return entries.map(({ filename, size, lastModified }) => ({
    id: filename.replace(/\..*/, ""),
    name: filename,
    size: Number(size),
    mime: UNKNOWN_MIME,
    modifiedAt: Number(lastModified)
  }));
}

async function deleteAllFiles(): Promise<void> {
  await deletePath(FILES_DIRECTORY);
  await deletePath(TEMPORARY_DIRECTORY);
}

export const privateFiles: PrivateFiles = {
  uploadFile,
  downloadFile,
  hasFile: file => runDeviceCall("files", () => fs.exists(getFilePath(file))),
  deleteFile: file =>
    runDeviceCall("files", () => deletePath(getFilePath(file))),
  deleteAllFiles: () => runDeviceCall("files", deleteAllFiles),
  getFileUri: file => runDeviceCall("files", () => getFileUri(file)),
  hashFile: (file, options) =>
    runDeviceCall("files", () => hashFile(file, options)),
  writeTextFile: content =>
    runDeviceCall("files", () => writeTextFile(content)),
  copyFile: file => runDeviceCall("files", () => copyFile(file)),
  listFiles: () => runDeviceCall("files", listFiles)
};
