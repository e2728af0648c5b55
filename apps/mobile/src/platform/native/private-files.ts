import type { LocalFile } from "@chancery/client";
import BlobUtil from "react-native-blob-util";
import { runDeviceCall } from "../device-error";
import { UNKNOWN_MIME, type PrivateFiles, type StoredFile } from "../files";
import {
  convertPathToUri,
  createDirectory,
  deletePath,
  FILES_DIRECTORY,
  getFilePath,
  TEMPORARY_DIRECTORY
} from "./file-system";
import { downloadFile, uploadFile } from "./file-transfer";
import { hashFile } from "./hash-file";

const { fs } = BlobUtil;

async function getFileUri(file: LocalFile): Promise<string> {
  const path = getFilePath(file);
  if (!(await fs.exists(path))) {
    throw new Error(`Local file ${file.id} does not exist`);
  }
  return convertPathToUri(path);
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
  listFiles: () => runDeviceCall("files", listFiles)
};
