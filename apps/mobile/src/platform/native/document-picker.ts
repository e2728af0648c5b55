import type { LocalFile } from "@chancery/client";
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse
} from "@react-native-documents/picker";
import { importSources } from "../common/import-sources";
import { runDeviceCall } from "../device-error";
import {
  UNKNOWN_MIME,
  type DocumentPicker,
  type DocumentPickerOptions
} from "../files";
import { importFile } from "./file-system";
import { getErrorField } from "./native-errors";
import { privateFiles } from "./private-files";
import { trackSystemActivity } from "./system-activity";

const DEFAULT_NAME = "document";

async function importDocument({
  uri,
  name,
  type
}: DocumentPickerResponse): Promise<LocalFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: DEFAULT_NAME }],
    destination: "cachesDirectory"
  });
  if (copy.status !== "success") {
    throw new Error("keepLocalCopy failed", { cause: copy.copyError });
  }
  return importFile(copy.localUri, {
    name: name ?? DEFAULT_NAME,
    mime: type ?? UNKNOWN_MIME
  });
}

async function pickDocuments({
  allowMultiple = false,
  kind
}: DocumentPickerOptions = {}): Promise<LocalFile[]> {
  const documents = await trackSystemActivity(() =>
    pick({
      allowMultiSelection: allowMultiple,
      type:
        kind === "spreadsheet"
          ? [types.csv, types.plainText, types.xlsx].flat()
          : [types.allFiles]
    })
  );
  return importSources(privateFiles, documents, importDocument);
}

export const documentPicker: DocumentPicker = {
  pickDocuments: options =>
    runDeviceCall(
      "files",
      () => pickDocuments(options),
      error =>
        getErrorField(error, "code") === errorCodes.OPERATION_CANCELED
          ? "cancelled"
          : "unavailable"
    )
};
