import type { DocumentPicker } from "@chancery/mobile/platform";
import { importSources } from "@chancery/mobile/platform/common";
import type { BrowserFiles } from "./browser-files";
import { openFileChooser } from "./file-chooser";

export function createDocumentPicker(files: BrowserFiles): DocumentPicker {
  return {
    async pickDocuments({ allowMultiple = false, kind } = {}) {
      const documents = await openFileChooser("files", {
        multiple: allowMultiple,
        accept: kind === "spreadsheet" ? ".csv,.tsv,.txt,.xlsx" : ""
      });
      return importSources(files, documents, blob =>
        files.importBlob(blob, blob.name)
      );
    }
  };
}
