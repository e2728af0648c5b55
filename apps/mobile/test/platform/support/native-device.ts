// Import this module before the adapter under test, so that its mocks are registered first.
import { randomUUID } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { pathToFileURL } from "node:url";
import { Platform } from "react-native";
import { requestMultiple } from "react-native-permissions";
import {
  getFilePath,
  importFile
} from "../../../src/platform/native/file-system";
import { privateFiles } from "../../../src/platform/native/private-files";
import { deviceDirectory } from "./blob-util-mock";

jest.mock(
  "react-native-blob-util",
  () => jest.requireActual("./blob-util-mock").blobUtilMock
);
jest.mock("react-native-quick-crypto", () => jest.requireActual("node:crypto"));
jest.mock("react-native-quick-base64", () => ({
  toByteArray: base64 => Buffer.from(base64, "base64")
}));
jest.mock("react-native-permissions", () =>
  jest.requireActual("react-native-permissions/mock")
);

export const isAndroid = Platform.OS === "android";

export function setPermissionStatus(status: string) {
  jest
    .mocked(requestMultiple)
    .mockImplementation(async permissions =>
      Object.fromEntries(permissions.map(permission => [permission, status]))
    );
}

/** Returns the URI of a file outside private storage, as a picker or the camera would. */
export function createLibraryOutput(name: string, content = name) {
  const path = `${deviceDirectory}/${randomUUID()} ${name}`;
  writeFileSync(path, content);
  return pathToFileURL(path).href;
}

export function createPrivateFile(name = "notes.txt", text = "content") {
  return importFile(createLibraryOutput("source.txt", text), {
    name,
    mime: "text/plain"
  });
}

export function readPrivateFile(file: { id: string; name: string }) {
  return readFileSync(getFilePath(file), "utf8");
}

beforeEach(async () => {
  jest.clearAllMocks();
  setPermissionStatus("granted");
  await privateFiles.deleteAllFiles();
});
